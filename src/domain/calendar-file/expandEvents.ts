import { fromDayNumber, MILLISECONDS_PER_DAY, toDayNumber, type DateRange } from '../dates';
import type { PlanTiming } from '../model';
import { toInstantRange, type Instant } from '../times';
import type { BatchedTask } from './batchedTask';
import { ZONE_MARGIN, type StartValue } from './eventStarts';
import { EMPTY_SERIES, indexSeries, listKeyedStarts } from './series';
import { MAX_OCCURRENCE_COUNT, type CalendarEvent, type Occurrence, type Refusal } from './types';

/** `outsideRangeCount` is the number of events with no occurrence in the range. */
export type ExpansionResult = { kind: 'expanded'; occurrences: Occurrence[]; outsideRangeCount: number } | Refusal;

const TOO_MANY_OCCURRENCES: Refusal = { kind: 'refused', cause: 'tooManyOccurrences' };

function buildTiming({ start, durationMilliseconds }: CalendarEvent, startValue: StartValue): PlanTiming {
  if (!start.isDate) return { kind: 'timed', start: startValue, end: startValue + durationMilliseconds };
  const dayNumber = startValue / MILLISECONDS_PER_DAY;
  const dayCount = Math.max(1, Math.ceil(durationMilliseconds / MILLISECONDS_PER_DAY));
  return { kind: 'allDay', startDate: fromDayNumber(dayNumber), endDate: fromDayNumber(dayNumber + dayCount - 1) };
}

/** Lists the occurrences that start inside `range`, in the device's zone, in the order of their events. */
export function* expandEvents(events: readonly CalendarEvent[], range: DateRange): BatchedTask<ExpansionResult> {
  const instantBounds = toInstantRange(range);
  const dateBounds: { start: Instant; end: Instant } = {
    start: toDayNumber(range.from) * MILLISECONDS_PER_DAY,
    end: (toDayNumber(range.to) + 1) * MILLISECONDS_PER_DAY,
  };
  const expansionWindow = {
    from: dateBounds.start - ZONE_MARGIN,
    to: dateBounds.end + ZONE_MARGIN,
    maxCount: MAX_OCCURRENCE_COUNT + 1,
  };
  const seriesByUid = indexSeries(events);
  const occurrences: Occurrence[] = [];
  let outsideRangeCount = 0;
  let completedCount = 0;

  for (const event of events) {
    const bounds = event.start.isDate ? dateBounds : instantBounds;
    const starts = listKeyedStarts(event, seriesByUid.get(event.uid) ?? EMPTY_SERIES, expansionWindow)?.filter(
      ({ value }) => value >= bounds.start && value < bounds.end,
    );
    if (!starts || occurrences.length + starts.length > MAX_OCCURRENCE_COUNT) return TOO_MANY_OCCURRENCES;
    if (starts.length === 0) outsideRangeCount += 1;
    for (const { key, value } of starts) occurrences.push({ key, event, timing: buildTiming(event, value) });
    completedCount += 1;
    yield completedCount / events.length;
  }
  return { kind: 'expanded', occurrences, outsideRangeCount };
}
