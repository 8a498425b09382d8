export const series = {
  repeat: 'Repeat',
  never: 'Never',
  weekly: 'Weekly',
  until: 'Until',
  saveTitle: 'This repeats. Which ones do you want to change?',
  deleteTitle: 'This repeats. Which ones do you want to delete?',
  single: 'This one',
  following: 'This and following',
} as const;
