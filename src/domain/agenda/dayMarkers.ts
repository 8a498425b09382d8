import { toDayNumber, type DateRange, type LocalDate } from '../dates';
import { countDaysInMonth, getDateInMonth, getMonthsDateRange, listMonths, type MonthNumber } from './months';

export const MARKER_KINDS = ['session', 'deadline', 'plan', 'holiday', 'substituteDay'] as const;

export type MarkerKind = (typeof MARKER_KINDS)[number];

/** The marker kinds of one day as a bit mask. It is a number, so that a memoized day cell compares it by value. */
export type MarkerMask = number;

/** Each month's masks, with day 1 at index 0. */
export type MarkersByMonth = Readonly<Record<MonthNumber, readonly MarkerMask[]>>;

export const MARKER_BITS: Readonly<Record<MarkerKind, MarkerMask>> = {
  session: 0b1,
  deadline: 0b10,
  plan: 0b100,
  holiday: 0b1000,
  substituteDay: 0b10000,
};

export function hasMarker(mask: MarkerMask, kind: MarkerKind): boolean {
  return (mask & MARKER_BITS[kind]) !== 0;
}

/** Marks every date of every range that lies between `firstMonth` and `lastMonth`, inclusive. */
export function buildMarkers(
  firstMonth: MonthNumber,
  lastMonth: MonthNumber,
  rangesByKind: Record<MarkerKind, readonly DateRange[]>,
): MarkersByMonth {
  const blockRange = getMonthsDateRange(firstMonth, lastMonth);
  const firstDayNumber = toDayNumber(blockRange.from);
  const toIndex = (date: LocalDate): number => toDayNumber(date) - firstDayNumber;
  const masks = new Array<MarkerMask>(toIndex(blockRange.to) + 1).fill(0);

  for (const kind of MARKER_KINDS) {
    for (const { from, to } of rangesByKind[kind]) {
      const lastIndex = Math.min(toIndex(to), masks.length - 1);
      for (let index = Math.max(toIndex(from), 0); index <= lastIndex; index += 1) {
        masks[index] = (masks[index] ?? 0) | MARKER_BITS[kind];
      }
    }
  }

  return Object.fromEntries(
    listMonths(firstMonth, lastMonth).map((month) => {
      const startIndex = toIndex(getDateInMonth(month, 1));
      return [month, masks.slice(startIndex, startIndex + countDaysInMonth(month))];
    }),
  );
}
