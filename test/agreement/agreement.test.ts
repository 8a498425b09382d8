/** Each view reads a stored random timetable through its own path, and must match Home's sessions day by day. */
import fc from 'fast-check';

import { loadAgenda } from '../../src/database/agenda';
import { loadMarkers } from '../../src/database/dayMarkers';
import { deleteAllData } from '../../src/database/deleteAllData';
import { loadReminderSources } from '../../src/database/reminders';
import { findActiveTimetable, insertTimetable } from '../../src/database/timetables';
import { addDays, getDateParts, getWeekday, listDates, MONDAY } from '../../src/domain/dates';
import { hasMarker } from '../../src/domain/agenda/dayMarkers';
import { buildGridWeek } from '../../src/domain/timetables/gridWeek';
import { toMonthNumber } from '../../src/domain/agenda/months';
import { selectReminders } from '../../src/domain/reminders/selectReminders';
import { listSessionHistory } from '../../src/domain/attendance/sessionHistory';
import { listSessions, selectCourse } from '../../src/domain/sessions';
import { toInstant } from '../../src/domain/times';
import { listNextDaySessions } from '../../src/domain/upcomingSessions';
import { createTestDatabase } from '../sqlite/createTestDatabase';
import { GENERATED_RANGE, timetableArbitrary } from './timetableArbitrary';

const DATES = listDates(GENERATED_RANGE);

function serializeSessions(sessions) {
  return sessions
    .map(({ slotId, scheduledDate, date, startTime, endTime, room, isCancelled }) =>
      [date, startTime, endTime, room, isCancelled, slotId, scheduledDate].join(),
    )
    .sort();
}

async function checkProperty(assertAgreement) {
  const database = await createTestDatabase();
  const property = fc.property(timetableArbitrary, (generatedTimetable) => {
    deleteAllData(database);
    insertTimetable(database, generatedTimetable);
    const timetable = findActiveTimetable(database);
    const homeSessions = DATES.flatMap((date) => listSessions(timetable, { from: date, to: date }));
    const uncancelledSessions = homeSessions.filter((session) => !session.isCancelled);
    assertAgreement({ database, timetable, homeSessions, uncancelledSessions });
  });
  fc.assert(property, { seed: 20261012, numRuns: 100 });
}

test('the grid agrees with Home', () =>
  checkProperty(({ timetable, homeSessions }) => {
    const weeks = DATES.filter((date) => getWeekday(date) === MONDAY).map((monday) =>
      buildGridWeek(timetable, monday, false),
    );
    const sessions = weeks.flatMap((week) =>
      week.days.flatMap((day) => day.entries.flatMap((entry) => entry.session ?? [])),
    );

    expect(serializeSessions(sessions)).toEqual(serializeSessions(homeSessions));
  }));

test("the calendar's lists agree with Home", () =>
  checkProperty(({ database, homeSessions }) => {
    expect(serializeSessions(loadAgenda(database, GENERATED_RANGE).sessions)).toEqual(serializeSessions(homeSessions));
  }));

test("the calendar's dots agree with Home", () =>
  checkProperty(({ database, uncancelledSessions }) => {
    const markers = loadMarkers(database, toMonthNumber(GENERATED_RANGE.from), toMonthNumber(GENERATED_RANGE.to));
    const markedDates = DATES.filter((date) =>
      hasMarker(markers[toMonthNumber(date)][getDateParts(date).day - 1], 'session'),
    );

    expect(markedDates).toEqual([...new Set(uncancelledSessions.map((session) => session.date))]);
  }));

test('the session history agrees with Home', () =>
  checkProperty(({ timetable, homeSessions }) => {
    const sessions = timetable.courses.flatMap((course) =>
      listSessionHistory(selectCourse(timetable, course.id), GENERATED_RANGE.to),
    );

    expect(serializeSessions(sessions)).toEqual(serializeSessions(homeSessions));
  }));

test('the reminders agree with Home', () =>
  checkProperty(({ database, uncancelledSessions }) => {
    const now = toInstant(addDays(GENERATED_RANGE.from, -1), '12:00');
    const { reminders } = selectReminders(loadReminderSources(database, now), now);

    expect(serializeSessions(reminders.map((reminder) => reminder.session))).toEqual(
      serializeSessions(uncancelledSessions),
    );
  }));

test("Home's next class day agrees with that day's own list", () =>
  checkProperty(({ timetable, uncancelledSessions }) => {
    const firstDaySessions = uncancelledSessions.filter((session) => session.date === uncancelledSessions[0].date);

    expect(serializeSessions(listNextDaySessions(timetable, GENERATED_RANGE.from))).toEqual(
      serializeSessions(firstDaySessions),
    );
  }));
