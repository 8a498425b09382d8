import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { findActiveTimetable, listTimetableSummaries } from '../../database/timetables';
import type { Timetable, TimetableSummary } from '../../domain/model';

export function useActiveTimetable(): Timetable | null {
  return useDatabaseQuery(['activeTimetable'], findActiveTimetable);
}

/** Newest first. */
export function useTimetableSummaries(): TimetableSummary[] {
  return useDatabaseQuery(['timetableSummaries'], listTimetableSummaries);
}
