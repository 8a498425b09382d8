import nodeIcal from 'node-ical';

import { buildAssignment, buildCourse, buildOverride, buildPlan, buildSlot, buildTimetable } from '../../test/builders';
import { importCalendar } from '../../test/importCalendar';
import { buildSemesterTimetable, readSemester, SEMESTER_NAMES } from '../../test/semesters';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import { exportCalendar } from '../domain/calendar-export/exportCalendar';
import { getSessionEnd, getSessionStart, listSessions } from '../domain/sessions';
import { toInstant } from '../domain/times';
import { upsertAssignments } from './assignments';
import { loadExportRecords } from './calendarImport';
import { upsertPlans } from './plans';
import { insertTimetable } from './timetables';

const NOW = toInstant('2025-05-12', '10:00');
const ALL_DATES = { from: '2024-01-01', to: '2028-12-31' };
const SPECIAL_TEXT = 'A, B; C:\\new 🧪👩‍🔬';
const SPECIAL_MEMO = `${SPECIAL_TEXT}\n\nEND:VEVENT\n<br> ${'長い🧪'.repeat(40)}`;

function buildRecords() {
  const lecture = buildSlot({ label: 'Lecture' });
  const exam = buildSlot({ isExam: true, room: 'Hall', recurrence: { kind: 'oneDate', date: '2025-08-01' } });
  const course = buildCourse({
    name: SPECIAL_TEXT,
    room: 'B201, east; 🚪',
    memo: SPECIAL_MEMO,
    slots: [lecture, exam],
  });
  const overrides = [
    buildOverride({ slotId: lecture.id, scheduledDate: '2025-04-14', isCancelled: true }),
    buildOverride({ slotId: lecture.id, scheduledDate: '2025-04-21', newDate: '2025-04-23', room: 'C12' }),
  ];
  return {
    timetable: buildTimetable({ term: { from: '2025-03-24', to: '2025-07-25' }, courses: [course], overrides }),
    assignments: [
      { ...buildAssignment({ title: `${SPECIAL_TEXT} [1]`, memo: SPECIAL_MEMO, courseId: course.id }), course },
    ],
    plans: [
      buildPlan({ title: SPECIAL_TEXT, location: SPECIAL_TEXT, memo: SPECIAL_MEMO }),
      buildPlan({ title: 'Rent due', timing: { kind: 'allDay', startDate: '2025-06-01', endDate: '2025-06-01' } }),
    ],
  };
}

async function exportAndImport(records) {
  const database = await createTestDatabase();
  importCalendar(database, exportCalendar(records, NOW));
  return loadExportRecords(database);
}

const summarizeSessions = ({ timetable }) =>
  listSessions(timetable, ALL_DATES).map(({ course, slot, date, startTime, endTime, room, isCancelled }) => [
    ...[course.name, course.memo, slot.label, slot.isExam],
    ...[date, startTime, endTime, room, isCancelled],
  ]);
const buildSemesterRecords = (name) => ({
  timetable: buildSemesterTimetable(readSemester(name)),
  assignments: [],
  plans: [],
});

describe('export, then import', () => {
  test.each(SEMESTER_NAMES)('reproduces every session of %s', async (name) => {
    const records = buildSemesterRecords(name);
    expect(summarizeSessions(await exportAndImport(records))).toEqual(summarizeSessions(records));
  });

  test('reproduces changed sessions and special characters', async () => {
    const records = buildRecords();
    expect(summarizeSessions(await exportAndImport(records))).toEqual(summarizeSessions(records));
  });

  test('reproduces assignments', async () => {
    const records = buildRecords();
    const [{ title, memo, kind, deadline }] = records.assignments;
    expect((await exportAndImport(records)).assignments).toMatchObject([
      { title, memo, kind, deadline, course: { name: SPECIAL_TEXT } },
    ]);
  });

  test('reproduces plans', async () => {
    const records = buildRecords();
    const expectedPlans = records.plans.map(({ title, memo, category, location, timing }) =>
      expect.objectContaining({ title, memo, category, location, timing }),
    );
    expect((await exportAndImport(records)).plans).toEqual(expect.arrayContaining(expectedPlans));
  });

  test('into the same planner changes nothing', async () => {
    const database = await createTestDatabase();
    const { timetable, assignments, plans } = buildRecords();
    insertTimetable(database, timetable);
    upsertAssignments(database, assignments);
    upsertPlans(database, plans);
    const records = loadExportRecords(database);

    importCalendar(database, exportCalendar(records, NOW));

    expect(loadExportRecords(database)).toEqual(records);
  });
});

describe('node-ical', () => {
  const readEvents = (records) =>
    Object.values(nodeIcal.sync.parseICS(exportCalendar(records, NOW))).filter(({ type }) => type === 'VEVENT');

  test.each(SEMESTER_NAMES)('reads the times of every session of %s', (name) => {
    const records = buildSemesterRecords(name);
    const expectedTimes = listSessions(records.timetable, ALL_DATES).map((session) => [
      getSessionStart(session),
      getSessionEnd(session),
    ]);
    expect(readEvents(records).map(({ start, end }) => [start.getTime(), end.getTime()])).toEqual(expectedTimes);
  });

  test('reads commas, semicolons, line breaks and emoji', () => {
    const memo = 'A, B; C\n🧪'.repeat(20);
    expect(readEvents({ timetable: null, assignments: [], plans: [buildPlan({ memo })] })[0].description).toBe(memo);
  });
});

test('no line of an export is longer than 75 octets', () => {
  const lineLengths = exportCalendar(buildRecords(), NOW)
    .split('\r\n')
    .map((line) => Buffer.byteLength(line));
  expect(Math.max(...lineLengths)).toBeLessThanOrEqual(75);
});

test('a timetable without term dates is exported for 26 weeks', () => {
  const text = exportCalendar(
    { timetable: buildTimetable({ courses: [buildCourse()] }), assignments: [], plans: [] },
    NOW,
  );
  expect(text.match(/^BEGIN:VEVENT/gm)).toHaveLength(26);
});
