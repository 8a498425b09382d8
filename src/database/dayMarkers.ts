import { and, gte, lt, lte, or, sql } from 'drizzle-orm';

import { listCalendarSessions } from '../domain/agenda/agenda';
import { buildMarkers, type MarkersByMonth } from '../domain/agenda/dayMarkers';
import { getMonthsDateRange, type MonthNumber } from '../domain/agenda/months';
import { toSingleDateRange } from '../domain/dates';
import { getPlanDateRange } from '../domain/plans/plans';
import { toInstantRange, toLocalDate } from '../domain/times';
import { listCalendarTimetables } from './agenda';
import { definePreparedQuery, type Database } from './database';
import { toPlanTiming } from './plans';
import { assignments, plans } from './schema';

const getQueries = definePreparedQuery((database) => {
  const start = sql.placeholder('start');
  const end = sql.placeholder('end');
  const { id, startAt, endAt, startDate, endDate } = plans;
  return {
    deadlines: database
      .selectDistinct({ deadline: assignments.deadline })
      .from(assignments)
      .where(and(gte(assignments.deadline, start), lt(assignments.deadline, end)))
      .prepare(),
    planTimings: database
      .select({ id, startAt, endAt, startDate, endDate })
      .from(plans)
      .where(
        or(
          and(gte(endAt, start), lt(startAt, end)),
          and(gte(endDate, sql.placeholder('from')), lte(startDate, sql.placeholder('to'))),
        ),
      )
      .prepare(),
  };
});

/** `firstMonth` and `lastMonth` are inclusive. A cancelled session sets no marker. */
export function loadMarkers(database: Database, firstMonth: MonthNumber, lastMonth: MonthNumber): MarkersByMonth {
  const range = getMonthsDateRange(firstMonth, lastMonth);
  const instantRange = toInstantRange(range);
  const { deadlines, planTimings } = getQueries(database);
  const timetables = listCalendarTimetables(database, range);

  return buildMarkers(firstMonth, lastMonth, {
    session: listCalendarSessions(timetables, range)
      .filter((session) => !session.isCancelled)
      .map(({ date }) => toSingleDateRange(date)),
    deadline: deadlines.all(instantRange).map(({ deadline }) => toSingleDateRange(toLocalDate(deadline))),
    plan: planTimings.all({ ...range, ...instantRange }).map((row) => getPlanDateRange(toPlanTiming(row))),
    holiday: timetables
      .flatMap(({ holidays }) => holidays)
      .map(({ startDate, endDate }) => ({ from: startDate, to: endDate })),
    substituteDay: timetables
      .flatMap(({ substituteDays }) => substituteDays)
      .map(({ date }) => toSingleDateRange(date)),
  });
}
