import { DAYS_PER_WEEK } from '../../../domain/dates';
import type { MonthLayout } from '../../../domain/agenda/months';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';

const MAX_WEEK_COUNT = 6;

/** Every month has this height and its weeks share it, so a scroll offset maps to a month by division. */
export const MONTH_HEIGHT = MAX_WEEK_COUNT * MIN_TOUCH_SIZE;
export const DAY_CIRCLE_SIZE = 30;
export const DAY_PADDING_TOP = 3;

export type Point = { left: number; top: number };

/** Returns the centre of the number of `day` in a month that is `width` wide. */
export function getDayCenter({ firstColumn, weekCount }: MonthLayout, day: number, width: number): Point {
  const cellIndex = firstColumn + day - 1;
  return {
    left: ((cellIndex % DAYS_PER_WEEK) + 0.5) * (width / DAYS_PER_WEEK),
    top: Math.floor(cellIndex / DAYS_PER_WEEK) * (MONTH_HEIGHT / weekCount) + DAY_PADDING_TOP + DAY_CIRCLE_SIZE / 2,
  };
}
