export const search = {
  placeholder: 'Title, room, place or memo',
  courses: 'Classes',
  assignments: 'Assignments',
  plans: 'Plans',
  bestMatches: 'Best {{count}} matches',
  emptyTitle: 'Search everything',
  emptyMessage: 'Find a class, assignment or plan from any term.',
  noResultsTitle: 'No results',
  noResultsMessage: 'Nothing matches “{{query}}”. Check the spelling or try fewer words.',
} as const;
