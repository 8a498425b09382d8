import {
  DAYS_PER_WEEK,
  fromDayNumber,
  getStartOfWeek,
  MILLISECONDS_PER_DAY,
  MONDAY,
  toDayNumber,
  type DateRange,
  type LocalDate,
} from '../dates';
import { MILLISECONDS_PER_MINUTE } from '../times';
import { forEachInBatches, type BatchedTask } from './batchedTask';
import { listRuleStarts, resolveStarts } from './eventStarts';
import type { CalendarEvent } from './types';

const RANGE_WEEK_COUNT = 52;
const RANGE_DAY_COUNT = RANGE_WEEK_COUNT * DAYS_PER_WEEK;
const RANGE_DURATION = RANGE_DAY_COUNT * MILLISECONDS_PER_DAY;
const MAX_SAMPLE_COUNT = 2 * RANGE_DAY_COUNT;

/** The range around today wins when it holds at least this share of the events of the fullest range. */
const MIN_CURRENT_SHARE = 0.8;

/** `firstDay` is the day number of a Monday. */
type Candidate = { firstDay: number; eventCount: number };

/** Samples a rule in its first 52 weeks and in the 52 weeks on each side of today, which bounds an endless rule. */
function sampleEventDays(event: CalendarEvent, todayNumber: number): number[] {
  const today = todayNumber * MILLISECONDS_PER_DAY;
  const firstWindow = {
    from: event.start.wallClock,
    to: event.start.wallClock + RANGE_DURATION,
    maxCount: MAX_SAMPLE_COUNT,
  };
  const currentWindow = {
    ...firstWindow,
    from: Math.max(firstWindow.to, today - RANGE_DURATION),
    to: today + RANGE_DURATION,
  };
  const windows = event.rule ? [firstWindow, currentWindow] : [firstWindow];
  return resolveStarts(
    event,
    windows.flatMap((expansionWindow) => listRuleStarts(event, expansionWindow)),
  ).map((start) => {
    const offset = event.start.isDate ? 0 : new Date(start).getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
    return Math.floor((start - offset) / MILLISECONDS_PER_DAY);
  });
}

function countRangeEvents(countsByMonday: Map<number, number>, firstDay: number): Candidate {
  let eventCount = 0;
  for (let day = firstDay; day < firstDay + RANGE_DAY_COUNT; day += DAYS_PER_WEEK) {
    eventCount += countsByMonday.get(day) ?? 0;
  }
  return { firstDay, eventCount };
}

/** A tie goes to the later range. */
function findFullest(candidates: Candidate[]): Candidate | undefined {
  return [...candidates].sort(
    (first, second) => second.eventCount - first.eventCount || second.firstDay - first.firstDay,
  )[0];
}

/** Returns the 52 weeks with the most events, preferring a range that contains `today` while the file has events ahead. */
export function* findDefaultRange(events: readonly CalendarEvent[], today: LocalDate): BatchedTask<DateRange> {
  const todayNumber = toDayNumber(today);
  const currentMonday = toDayNumber(getStartOfWeek(today, MONDAY));
  const countsByMonday = new Map<number, number>();
  yield* forEachInBatches(events, (event) => {
    for (const day of sampleEventDays(event, todayNumber)) {
      const monday = currentMonday + Math.floor((day - currentMonday) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
      countsByMonday.set(monday, (countsByMonday.get(monday) ?? 0) + 1);
    }
  });

  const upcoming = countRangeEvents(countsByMonday, currentMonday);
  const candidates = [...countsByMonday.keys()].map((monday) => countRangeEvents(countsByMonday, monday));
  const fullest = findFullest(candidates) ?? upcoming;
  const containsToday = ({ firstDay }: Candidate): boolean =>
    firstDay <= todayNumber && todayNumber < firstDay + RANGE_DAY_COUNT;
  const current = findFullest(candidates.filter(containsToday)) ?? fullest;
  const prefersCurrent = upcoming.eventCount > 0 && current.eventCount >= MIN_CURRENT_SHARE * fullest.eventCount;
  const { firstDay } = prefersCurrent ? current : fullest;
  return { from: fromDayNumber(firstDay), to: fromDayNumber(firstDay + RANGE_DAY_COUNT - 1) };
}
