/** The patterns of `createFormat`. `time12Hour` and `time24Hour` are dayjs format strings. */
export const format = {
  time12Hour: 'h:mm A',
  time24Hour: 'H:mm',
  compactRange: '{{from}}–{{to}}',
  range: '{{from}} – {{to}}',
  dateTime: '{{date}} at {{time}}',
  minutes: '{{count}} min',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  countdown: 'in {{duration}}',
  atStart: 'At start',
  before: '{{duration}} before',
  listSeparator: ', ',
  listEnd: '{{leadingItems}} and {{lastItem}}',
} as const;
