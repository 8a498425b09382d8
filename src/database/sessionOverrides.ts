import { and, eq, getTableColumns } from 'drizzle-orm';

import type { SessionKey, SessionOverride } from '../domain/model';
import { isCourseInTimetable } from './courses';
import { definePreparedQuery, type Database } from './database';
import { courses, courseSlots, sessionOverrides } from './schema';
import { upsertRows } from './upsertRows';

const getOverridesQuery = definePreparedQuery((database) =>
  database
    .select(getTableColumns(sessionOverrides))
    .from(sessionOverrides)
    .innerJoin(courseSlots, eq(courseSlots.id, sessionOverrides.slotId))
    .innerJoin(courses, eq(courses.id, courseSlots.courseId))
    .where(isCourseInTimetable)
    .prepare(),
);

export function listSessionOverrides(database: Database, timetableId: string): SessionOverride[] {
  return getOverridesQuery(database)
    .all({ timetableId })
    .map(({ startTime, endTime, ...override }) => ({
      ...override,
      time: startTime === null || endTime === null ? null : { startTime, endTime },
    }));
}

export function upsertSessionOverrides(database: Database, overrides: readonly SessionOverride[]): void {
  const rows = overrides.map(({ time, ...override }) => ({
    ...override,
    startTime: time?.startTime ?? null,
    endTime: time?.endTime ?? null,
  }));
  upsertRows(database, sessionOverrides, rows);
}

export function deleteSessionOverride(database: Database, { slotId, scheduledDate }: SessionKey): void {
  database
    .delete(sessionOverrides)
    .where(and(eq(sessionOverrides.slotId, slotId), eq(sessionOverrides.scheduledDate, scheduledDate)))
    .run();
}
