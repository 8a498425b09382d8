import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { useFormRecord, type FormRecord } from '../../commands/useFormRecord';
import { findActiveTimetable, findTimetable, listTimetableSummaries } from '../../database/timetables';
import type { Timetable, TimetableSummary } from '../../domain/model';

export function useActiveTimetable(): Timetable | null {
  return useDatabaseQuery(['activeTimetable'], findActiveTimetable);
}

/** Newest first. */
export function useTimetableSummaries(): TimetableSummary[] {
  return useDatabaseQuery(['timetableSummaries'], listTimetableSummaries);
}

/** The record is null for a null or unknown `timetableId`. */
export function useFormTimetable(timetableId: string | null): FormRecord<Timetable> {
  return useFormRecord((database) => (timetableId === null ? null : findTimetable(database, timetableId)));
}
