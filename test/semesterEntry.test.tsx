import { findActiveTimetable } from '../src/database/timetables';
import { groupBy } from '../src/domain/collections';
import type { Timetable } from '../src/domain/model';
import { DEFAULT_PERIOD_COUNT } from '../src/domain/periods';
import { listSessions } from '../src/domain/sessions';
import { renderApp, type TestApp } from './renderApp';
import { readExpectedSessions, readSemester, SEMESTER_NAMES, type Semester } from './semesters';

type SemesterCourse = Semester['courses'][number];
type SemesterSlot = SemesterCourse['slots'][number];

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'] as const;

async function enterPeriods(app: TestApp, { periodTimes }: Semester) {
  for (let periodCount = DEFAULT_PERIOD_COUNT; periodCount < periodTimes.length; periodCount += 1) {
    await app.press('Increase Periods a day');
  }
  for (const { period, start, end } of periodTimes) {
    await app.pickValue(`Period ${period} start`, start);
    await app.pickValue(`Period ${period} end`, end);
  }
}

async function enterTimetable(app: TestApp, semester: Semester) {
  await app.press('Set up timetable');
  await app.typeText('Timetable title', semester.title);
  await app.pickValue('Dates start', semester.termStart);
  await app.pickValue('Dates end', semester.termEnd);
  await enterPeriods(app, semester);
  await app.press(/^Holidays and day changes/);
  for (const [index, { startDate, endDate }] of semester.holidays.entries()) {
    await app.pickValue('Add holiday', startDate);
    if (endDate !== startDate) await app.pickValue(`Holiday ${index + 1} end`, endDate);
  }
  for (const [index, { date, sourceDate }] of semester.substituteDays.entries()) {
    await app.pickValue('Add day change', date);
    await app.pickValue(`Day change ${index + 1} follows`, sourceDate);
  }
  await app.press('Save');
}

/** `slots` differ only in their weekday. */
async function enterSlots(app: TestApp, slots: SemesterSlot[]) {
  const slot = slots[0] as SemesterSlot;
  await app.press(/^Add (a day and|another) time$/);
  for (const { weekday } of slots) await app.press(WEEKDAY_NAMES[weekday]);
  if ('periodFrom' in slot) {
    for (let period = slot.periodFrom; period <= slot.periodTo; period += 1) await app.press(`Period ${period}`);
  } else {
    await app.press('Own times');
    await app.pickValue('Time start', slot.startTime);
    await app.pickValue('Time end', slot.endTime);
  }
  if (slot.weekNumbers !== null) await app.press('Choose');
  for (const weekNumber of slot.weekNumbers ?? []) await app.press(`Week ${weekNumber}`);
  await app.press('Done');
}

async function enterCourse(app: TestApp, { name, room, slots }: SemesterCourse) {
  await app.press('Timetable menu');
  await app.press('Add class');
  await app.typeText('Class name', name);
  await app.typeText('Room', room);
  for (const group of groupBy(slots, (slot) => JSON.stringify({ ...slot, weekday: null })).values()) {
    await enterSlots(app, group);
  }
  await app.press('Save');
}

test.each(SEMESTER_NAMES)('the %s semester, entered through the screens, has the expected sessions', async (name) => {
  const semester = readSemester(name);
  const app = await renderApp({ now: `${semester.termStart}T07:00` });

  await enterTimetable(app, semester);
  await app.press('Timetable');
  for (const course of semester.courses) await enterCourse(app, course);

  const timetable = findActiveTimetable(app.database) as Timetable;
  const sessions = listSessions(timetable, { from: semester.termStart, to: semester.termEnd }).map((session) => ({
    title: session.course.name,
    start: `${session.date}T${session.startTime}`,
    end: `${session.date}T${session.endTime}`,
    location: session.room,
  }));
  expect(sessions).toEqual(readExpectedSessions(name));
});
