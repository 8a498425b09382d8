/** A domain schema reports an issue as `key` or `key:argument`, with a key of this catalog. */
export const validation = {
  invalid: 'Check this entry',
  invalidDate: 'Choose a valid date',
  invalidTime: 'Choose a valid time',
  endNotAfterStart: 'The end must be later than the start',
  required: "This can't be empty",
  tooLong: 'Use {{argument}} characters or fewer',
  repeatEndsBeforeStart: 'Choose a date on or after the first one',
  repeatTooLong: 'It can repeat for up to one year',
  slotRequired: 'Add at least one day and time',
  slotWeekdayRequired: 'Choose at least one day',
  slotWeekRequired: 'Choose at least one week',
  weeksRequireTerm: 'Weeks are counted from the start of term. Set the term dates in the timetable first.',
  examHasAttendance: 'This class has an attendance mark, and exams take none. Clear the mark first.',
  planEndsBeforeStart: "The end can't be before the start",
  repeatWithoutWeekday: 'Choose at least one day',
} as const;
