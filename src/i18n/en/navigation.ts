export const navigation = {
  home: 'Home',
  timetable: 'Timetable',
  tasks: 'Tasks',
  plans: 'Plans',
  settings: 'Settings',
} as const;
