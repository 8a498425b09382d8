import fc from 'fast-check';

import { buildCourse, buildSlot, buildTimetable } from '../../../test/builders';
import { buildGridWeek } from '../../domain/timetables/gridWeek';
import type { Timetable } from '../../domain/model';
import { DEFAULT_PERIODS } from '../../domain/periods';
import { fromMinuteOfDay, type TimeOfDay } from '../../domain/times';
import { layOutGrid, type Frame } from './layOutGrid';

/** 630 points for the 630 minutes of the default day, so one point is one minute. */
const viewport = { width: 350, height: 630, fontScale: 1 };

function layOutWeek(overrides: Partial<Timetable>, height = viewport.height) {
  const timetable = buildTimetable(overrides);
  return layOutGrid(buildGridWeek(timetable, '2025-05-12', false).days, timetable.periods, { ...viewport, height });
}

function layOutMondayTimes(...times: [TimeOfDay, TimeOfDay][]) {
  const courses = times.map(([startTime, endTime]) =>
    buildCourse({ slots: [buildSlot({ time: { kind: 'customTime', startTime, endTime } })] }),
  );
  const { axis, columns } = layOutWeek({ courses });
  return { axis, columns, monday: columns[0]!, frames: columns[0]!.blocks.map(({ frame }) => frame) };
}

function doFramesOverlap(first: Frame, second: Frame) {
  const overlapWidth =
    Math.min(first.left + first.width, second.left + second.width) - Math.max(first.left, second.left);
  const overlapHeight =
    Math.min(first.top + first.height, second.top + second.height) - Math.max(first.top, second.top);
  return overlapWidth > 0.1 && overlapHeight > 0.1;
}

test('the default day fills the visible height exactly', () => {
  expect(layOutWeek({}, 590).axis.height).toBeCloseTo(590);
});

test('ten periods exceed the visible height instead of shrinking', () => {
  expect(layOutWeek({ periods: [...DEFAULT_PERIODS] }).axis.height).toBeGreaterThan(viewport.height);
});

test('periods are at their real times', () => {
  expect(layOutWeek({}).columns[0]?.cells.map(({ top }) => top)).toEqual([0, 100, 240, 340, 440, 540]);
});

test('a custom time is on the same axis as the periods', () => {
  expect(layOutMondayTimes(['11:00', '13:30']).frames).toEqual([{ top: 120, height: 150, left: 0, width: 70 }]);
});

test('the axis starts at a session that is earlier than the first period', () => {
  expect(layOutMondayTimes(['07:00', '08:00']).axis.startMinute).toBe(420);
});

test('only the cells that no entry overlaps are free', () => {
  expect(layOutMondayTimes(['11:00', '13:30']).monday.cells.map(({ isFree }) => isFree)).toEqual([
    true,
    false,
    false,
    true,
    true,
    true,
  ]);
});

test('a short session is tall enough to press', () => {
  expect(layOutMondayTimes(['11:00', '11:10']).frames[0]?.height).toBe(44);
});

test('overlapping sessions are side by side', () => {
  const { monday, frames } = layOutMondayTimes(['09:00', '10:30'], ['10:29', '12:00']);

  expect(frames.map(({ left }) => left)).toEqual([0, monday.width / 2]);
});

test('consecutive sessions each have the full width', () => {
  expect(layOutMondayTimes(['09:00', '10:30'], ['10:30', '12:00']).frames.map(({ width }) => width)).toEqual([70, 70]);
});

test('a week with overlaps is taller than the visible height', () => {
  expect(layOutMondayTimes(['09:00', '10:30'], ['09:00', '10:30']).axis.height).toBeGreaterThan(viewport.height);
});

test('a day with overlaps is wider than the others', () => {
  const { monday, columns } = layOutMondayTimes(['09:00', '10:30'], ['09:00', '10:30']);

  expect(monday.width).toBeGreaterThan(columns[1]!.width);
});

test('sessions beyond the lane capacity share the last block', () => {
  const { monday } = layOutMondayTimes(...Array<[TimeOfDay, TimeOfDay]>(6).fill(['09:00', '10:30']));

  expect(monday.blocks.map(({ entries }) => entries.length)).toEqual([1, 1, 4]);
});

describe('for random times', () => {
  const timesArbitrary = fc.array(
    fc
      .tuple(fc.integer({ min: 0, max: 1200 }), fc.integer({ min: 1, max: 239 }))
      .map(([start, length]): [TimeOfDay, TimeOfDay] => [fromMinuteOfDay(start), fromMinuteOfDay(start + length)]),
    { maxLength: 20, size: 'max' },
  );

  test('every session is in exactly one block', () => {
    const property = fc.property(timesArbitrary, (times) => {
      expect(layOutMondayTimes(...times).monday.blocks.flatMap(({ entries }) => entries)).toHaveLength(times.length);
    });

    fc.assert(property, { seed: 1 });
  });

  test('no block covers another', () => {
    const property = fc.property(timesArbitrary, (times) => {
      const { frames } = layOutMondayTimes(...times);

      expect(
        frames.filter((frame) => frames.some((other) => other !== frame && doFramesOverlap(frame, other))),
      ).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });
});
