export const search = {
  placeholder: 'Title, room, place or memo',
  courses: 'Classes',
  assignments: 'Assignments',
  plans: 'Plans',
  bestMatches: 'Best {{count}} matches',
  emptyTitle: 'Search everything',
  emptyMessage: 'Find your classes, assignments and plans, from this term or an earlier one.',
  noResultsTitle: 'No results',
  noResultsMessage: 'Nothing matches “{{query}}”. Check the spelling or try fewer words.',
} as const;
