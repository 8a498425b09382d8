import { buildAllDayEvent, buildCalendar, buildMeeting, buildWeeklyMeeting } from '../../test/calendars';
import {
  chooseKind,
  database,
  ESSAY,
  FAIR,
  GENETICS,
  getCourse,
  getTimetable,
  importEvents,
  MONDAY,
} from '../../test/importDatabase';
import { runToCompletion } from '../domain/calendar-file/batchedTask';
import { readCalendar } from '../domain/calendar-import/analyzeCalendar';
import { listAbsentRecords } from '../domain/calendar-import/earlierImport';
import { loadStoredRecords } from './calendarImport';

describe('what the first import left out', () => {
  const ECOLOGY = buildWeeklyMeeting('Ecology', '2026-09-08');
  const LAB = buildWeeklyMeeting('Genetics Lab', '2026-09-09');
  const choose = (groupId, choice) => ({ choices: new Map([[groupId, choice]]) });
  const listCourseNames = () => getTimetable().courses.map(({ name }) => name);
  const listLabels = () => getCourse().slots.map(({ label }) => label);

  test('an unticked class stays out', () => {
    importEvents([GENETICS, ECOLOGY], choose('course:ecology', { isSelected: false }));
    importEvents([GENETICS, ECOLOGY]);
    expect(listCourseNames()).toEqual(['Genetics']);
  });

  test('an unticked class can be ticked later', () => {
    importEvents([GENETICS, ECOLOGY], choose('course:ecology', { isSelected: false }));
    importEvents([GENETICS, ECOLOGY], choose('course:ecology', { isSelected: true }));
    expect(listCourseNames()).toEqual(['Genetics', 'Ecology']);
  });

  test('an unticked component stays out', () => {
    importEvents([GENETICS, LAB], choose('course:genetics', { excludedLabels: ['Lab'] }));
    importEvents([GENETICS, LAB]);
    expect(listLabels()).toEqual([null]);
  });

  test('an unticked plan is marked as an addition', () => {
    importEvents([GENETICS, FAIR], choose('event:Careers fair', { isSelected: false }));
    expect(importEvents([GENETICS, FAIR]).previews.map(({ isAddition }) => isAddition)).toEqual([false, true]);
  });

  test('a renamed component is imported', () => {
    importEvents([GENETICS, LAB]);
    importEvents([GENETICS, LAB.replace('Lab', 'Practical')]);
    expect(listLabels()).toEqual([null, 'Practical']);
  });

  test('a new exam is imported', () => {
    importEvents([GENETICS]);
    importEvents([GENETICS, buildMeeting('Genetics Exam', '2026-10-06')]);
    expect(listLabels()).toEqual([null, 'Exam']);
  });

  test('a timetable file that follows a feed of deadlines imports every class', () => {
    importEvents([ESSAY]);
    importEvents([GENETICS, ECOLOGY]);
    expect(listCourseNames()).toEqual(['Genetics', 'Ecology']);
  });
});

describe('records that the file does not have', () => {
  function listAbsentTitles(components) {
    const { analysis } = runToCompletion(readCalendar(buildCalendar(...components), MONDAY));
    const stored = loadStoredRecords(database, getTimetable().id, analysis.range);
    return listAbsentRecords(analysis, stored).map(({ title }) => title);
  }

  beforeEach(() => importEvents([GENETICS, buildWeeklyMeeting('Ecology', '2026-09-08'), ESSAY, FAIR]));

  test('are listed for a file that was imported before', () => {
    expect(listAbsentTitles([GENETICS])).toEqual(['Ecology', 'Essay', 'Careers fair']);
  });

  test('are not listed for an unrelated file', () => {
    expect(listAbsentTitles([buildMeeting('Concert', MONDAY)])).toEqual([]);
  });

  test('include a holiday that has moved', () => {
    importEvents([buildAllDayEvent('Open day', '2026-09-14')], chooseKind('event:Open day', 'holiday'));
    expect(listAbsentTitles([buildAllDayEvent('Open day', '2026-09-15')])).toEqual(['Open day']);
  });
});
