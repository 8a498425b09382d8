/** Turns the patterns of one course into slots and overrides, reusing the stored slots that they match. */
import { rankByFrequency } from '../collections';
import { isDateInRange, type DateRange, type LocalDate } from '../dates';
import { MAX_TEXT_LENGTH } from '../limits';
import type { CourseSlot, SessionOverride, SlotRecurrence, Timetable } from '../model';
import { resolveSlotTime } from '../periods';
import { listTermWeekNumbers } from '../courses/slots';
import { findHoliday, getDateInTermWeek, getWeekNumber } from '../terms';
import { isWeeklyPattern, type MeetingPattern } from './inferPatterns';
import { toSlotTime } from './inferPeriods';
import { shortenLocation, shortenText } from './text';

export type SlotContext = Pick<Timetable, 'periods' | 'holidays'> & { term: DateRange; createId: () => string };

export type CourseSchedule = {
  room: string | null;
  slots: CourseSlot[];
  overrides: SessionOverride[];
  datesBySlotId: Map<string, Set<LocalDate>>;
};

export function toRoom(location: string): string | null {
  return shortenLocation(location, MAX_TEXT_LENGTH.room);
}

export function toLabel(label: string): string | null {
  return shortenText(label, MAX_TEXT_LENGTH.slotLabel) || null;
}

/** Returns null when any room is null, because a session without a room would otherwise inherit this one. */
function findDefaultRoom(rooms: readonly (string | null)[]): string | null {
  return rooms.includes(null) ? null : (rankByFrequency(rooms)[0] ?? null);
}

function buildRecurrence(pattern: MeetingPattern, { term, holidays }: SlotContext): SlotRecurrence {
  if (!isWeeklyPattern(pattern)) return { kind: 'oneDate', date: pattern.meetings[0].date };
  const weekNumbers = pattern.meetings
    .map(({ date }) => getWeekNumber(term, date))
    .sort((first, second) => first - second);
  const meetsEveryWeek = listTermWeekNumbers(term, 'every').every((week) => {
    if (weekNumbers.includes(week)) return true;
    const date = getDateInTermWeek(term, week, pattern.weekday);
    return !isDateInRange(date, term) || findHoliday(holidays, date) !== undefined;
  });
  return { kind: 'weekly', weekday: pattern.weekday, weekNumbers: meetsEveryWeek ? null : weekNumbers };
}

function isOnSameDay({ recurrence }: CourseSlot, pattern: MeetingPattern): boolean {
  if (recurrence.kind === 'oneDate') return pattern.meetings.some(({ date }) => date === recurrence.date);
  return recurrence.weekday === pattern.weekday;
}

/** Matches on weekday and time, then on weekday and label, so a class that moved to another hour keeps its attendance. */
function matchStoredSlots(
  patterns: readonly MeetingPattern[],
  storedSlots: readonly CourseSlot[],
  context: SlotContext,
): Map<MeetingPattern, CourseSlot> {
  const hasSameTime = (slot: CourseSlot, pattern: MeetingPattern): boolean => {
    const { startTime, endTime } = resolveSlotTime(slot.time, context.periods);
    return startTime === pattern.startTime && endTime === pattern.endTime;
  };
  const hasSameLabel = (slot: CourseSlot, pattern: MeetingPattern): boolean => slot.label === toLabel(pattern.label);
  const hasSameKind = (slot: CourseSlot, pattern: MeetingPattern): boolean =>
    (slot.recurrence.kind === 'weekly') === isWeeklyPattern(pattern);
  const slotsByPattern = new Map<MeetingPattern, CourseSlot>();
  const unmatchedSlots = new Set(storedSlots);
  for (const criteria of [[hasSameTime, hasSameLabel, hasSameKind], [hasSameTime], [hasSameLabel, hasSameKind]]) {
    for (const pattern of patterns.filter((candidate) => !slotsByPattern.has(candidate))) {
      const slot = [...unmatchedSlots].find(
        (candidate) => isOnSameDay(candidate, pattern) && criteria.every((isMet) => isMet(candidate, pattern)),
      );
      if (!slot) continue;
      slotsByPattern.set(pattern, slot);
      unmatchedSlots.delete(slot);
    }
  }
  return slotsByPattern;
}

function buildOverrides(pattern: MeetingPattern, slotId: string, slotRoom: string | null): SessionOverride[] {
  return pattern.meetings.flatMap(({ date, startTime, endTime, location, isCancelled }) => {
    const meetingRoom = toRoom(location);
    const room = meetingRoom === slotRoom ? null : meetingRoom;
    const time = startTime === pattern.startTime && endTime === pattern.endTime ? null : { startTime, endTime };
    return room || time || isCancelled ? { slotId, scheduledDate: date, isCancelled, newDate: null, room, time } : [];
  });
}

export function buildSchedule(
  patterns: readonly MeetingPattern[],
  storedSlots: readonly CourseSlot[],
  context: SlotContext,
): CourseSchedule {
  const slotsByPattern = matchStoredSlots(patterns, storedSlots, context);
  const entries = patterns.map((pattern) => {
    const storedSlot = slotsByPattern.get(pattern);
    const slotRoom = findDefaultRoom(pattern.meetings.map(({ location }) => toRoom(location)));
    return { pattern, slotRoom, id: storedSlot?.id ?? context.createId(), notify: storedSlot?.notify ?? true };
  });
  const room = findDefaultRoom(entries.map(({ slotRoom }) => slotRoom));
  return {
    room,
    slots: entries.map(({ pattern, slotRoom, id, notify }) => ({
      id,
      notify,
      label: toLabel(pattern.label),
      room: slotRoom === room ? null : slotRoom,
      isExam: pattern.isExam,
      effectiveFrom: null,
      effectiveUntil: null,
      time: toSlotTime(pattern, context.periods),
      recurrence: buildRecurrence(pattern, context),
    })),
    overrides: entries.flatMap(({ pattern, id, slotRoom }) => buildOverrides(pattern, id, slotRoom)),
    datesBySlotId: new Map(entries.map(({ pattern, id }) => [id, new Set(pattern.meetings.map(({ date }) => date))])),
  };
}
