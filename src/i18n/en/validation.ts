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
} as const;
