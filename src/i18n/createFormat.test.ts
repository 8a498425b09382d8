import { toInstant } from '../domain/times';
import { createLocalization } from './createLocalization';

const MONDAY = '2025-05-12';

function buildFormat(languageTag, { uses24HourClock = true, regionCode = languageTag.slice(-2) } = {}) {
  return createLocalization({ languageTag, regionCode, uses24HourClock }).format;
}

describe('times', () => {
  test.each([
    ['en-GB', '09:00', '9:00'],
    ['en-US', '13:05', '13:05'],
    ['ja-JP', '00:10', '0:10'],
  ])('on a 24-hour clock, %s formats %s as %s', (languageTag, time, expected) => {
    expect(buildFormat(languageTag).time(time)).toBe(expected);
  });

  test.each([
    ['en-US', '00:10', '12:10 AM'],
    ['en-US', '12:00', '12:00 PM'],
    ['en-GB', '13:05', '1:05 PM'],
    ['ja-JP', '13:05', '午後1:05'],
  ])('on a 12-hour clock, %s formats %s as %s', (languageTag, time, expected) => {
    expect(buildFormat(languageTag, { uses24HourClock: false }).time(time)).toBe(expected);
  });

  test('a time range joins both ends', () => {
    expect(buildFormat('en-GB').timeRange({ startTime: '09:00', endTime: '10:30' })).toBe('9:00–10:30');
  });

  test('an instant is formatted in the local time zone', () => {
    expect(buildFormat('en-US').dateTime(toInstant(MONDAY, '00:30'))).toBe('Mon, May 12 at 0:30');
  });
});

describe('dates', () => {
  // ICU versions differ on the comma after an en-GB weekday.
  test.each([
    ['en-GB', /^Monday,? 12 May$/],
    ['en-US', /^Monday, May 12$/],
    ['ja-JP', /^5月12日 月曜日$/],
  ])('a long date follows the order of %s', (languageTag, expected) => {
    expect(buildFormat(languageTag).longDate(MONDAY)).toMatch(expected);
  });

  test('a date in the year of today omits the year', () => {
    expect(buildFormat('en-GB').shortDate(MONDAY, '2025-12-31')).toBe('12 May');
  });

  test('a date in another year includes the year', () => {
    expect(buildFormat('en-GB').shortDate(MONDAY, '2026-01-01')).toBe('12 May 2025');
  });

  test('an unsupported language gets English names in the order of its region', () => {
    expect(buildFormat('de-DE').shortDate(MONDAY)).toMatch(/^12\.? May$/);
  });

  test('a region with another default calendar gets Gregorian years', () => {
    expect(buildFormat('th-TH').year(MONDAY)).toBe('2025');
  });

  test('a phone without a region gets the default order of its language', () => {
    expect(buildFormat('en', { regionCode: null }).shortDate(MONDAY)).toBe('May 12');
  });

  test.each([
    ['en-GB', 'May 2025'],
    ['ja-JP', '2025年5月'],
  ])('%s formats a month as %s', (languageTag, expected) => {
    expect(buildFormat(languageTag).monthYear(MONDAY)).toBe(expected);
  });

  test.each([
    ['en-GB', 0, 'long', 'Sunday'],
    ['en-GB', 6, 'short', 'Sat'],
    ['en-US', 1, 'narrow', 'M'],
    ['ja-JP', 1, 'short', '月'],
  ])('%s formats weekday %d at %s width as %s', (languageTag, weekday, width, expected) => {
    expect(buildFormat(languageTag).weekday(weekday, width)).toBe(expected);
  });

  test.each([
    ['2025-05-10', 'Sat, May 10'],
    ['2025-05-11', 'Yesterday'],
    ['2025-05-12', 'Today'],
    ['2025-05-13', 'Tomorrow'],
    ['2025-05-14', 'Wed, May 14'],
  ])('relative to 12 May, %s is %s', (date, expected) => {
    expect(buildFormat('en-US').relativeDay(date, MONDAY)).toBe(expected);
  });
});

describe('date ranges', () => {
  test.each([
    ['en-GB', '12–16 May'],
    ['en-US', 'May 12–16'],
    ['ja-JP', '5月12〜16日'],
  ])('within one month, %s names the month once', (languageTag, expected) => {
    expect(buildFormat(languageTag).dateRange({ from: MONDAY, to: '2025-05-16' })).toBe(expected);
  });

  test('a range across months names both', () => {
    expect(buildFormat('en-GB').dateRange({ from: '2025-04-07', to: '2025-07-25' })).toBe('7 Apr – 25 Jul');
  });

  test('a range of one day is a date', () => {
    expect(buildFormat('en-GB').dateRange({ from: MONDAY, to: MONDAY })).toBe('12 May');
  });

  test('a range into another year includes that year', () => {
    expect(buildFormat('en-GB').dateRange({ from: '2025-12-22', to: '2026-01-03' }, MONDAY)).toBe(
      '22 Dec – 3 Jan 2026',
    );
  });
});

describe('durations', () => {
  test.each([
    ['en-GB', 59, '59 min'],
    ['en-GB', 60, '1 hour'],
    ['en-GB', 90, '1 h 30 min'],
    ['en-GB', 180, '3 hours'],
    ['en-GB', 1440, '1 day'],
    ['ja-JP', 90, '1時間30分'],
  ])('%s formats %d minutes as %s', (languageTag, minutes, expected) => {
    expect(buildFormat(languageTag).duration(minutes)).toBe(expected);
  });

  test.each([
    ['en-GB', 'in 8 min'],
    ['ja-JP', 'あと8分'],
  ])('%s counts down with "%s"', (languageTag, expected) => {
    expect(buildFormat(languageTag).countdown(8)).toBe(expected);
  });

  test.each([
    [0, 'At start'],
    [10, '10 min before'],
  ])('a reminder offset of %d is "%s"', (offsetMinutes, expected) => {
    expect(buildFormat('en-GB').offsetBefore(offsetMinutes)).toBe(expected);
  });
});

test.each([
  ['en-GB', [], ''],
  ['en-GB', ['Mon'], 'Mon'],
  ['en-GB', ['Mon', 'Wed'], 'Mon and Wed'],
  ['en-GB', ['Mon', 'Wed', 'Fri'], 'Mon, Wed and Fri'],
  ['ja-JP', ['月', '水', '金'], '月、水、金'],
])('%s joins %j as "%s"', (languageTag, items, expected) => {
  expect(buildFormat(languageTag).list(items)).toBe(expected);
});
