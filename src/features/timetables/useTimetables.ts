import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { findActiveTimetable, findTimetable, listTimetableSummaries } from '../../database/timetables';
import type { Timetable, TimetableSummary } from '../../domain/model';

export function useActiveTimetable(): Timetable | null {
  return useDatabaseQuery(['activeTimetable'], findActiveTimetable);
}

/** Newest first. */
export function useTimetableSummaries(): TimetableSummary[] {
  return useDatabaseQuery(['timetableSummaries'], listTimetableSummaries);
}

/** Returns null for a null or unknown `timetableId`. */
export function useTimetable(timetableId: string | null): Timetable | null {
  return useDatabaseQuery(['timetable', timetableId], (database) =>
    timetableId === null ? null : findTimetable(database, timetableId),
  );
}
