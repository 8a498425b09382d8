import { layOutBlockText } from './layOutBlockText';

const defaultCell = { width: 67, height: 84 };
const sevenDayCell = { width: 47, height: 107 };

test('a common name is whole and horizontal in a seven-day week', () => {
  expect(layOutBlockText('Statistics', [], sevenDayCell, 1)).toMatchObject({
    title: { text: 'Statistics' },
    isTitleRotated: false,
  });
});

test('a long word in a narrow block is rotated instead of shortened', () => {
  expect(layOutBlockText('Thermodynamics', ['B201'], sevenDayCell, 1)).toMatchObject({
    title: { text: 'Thermodynamics' },
    isTitleRotated: true,
  });
});

test('a long word in a default cell stays horizontal', () => {
  expect(layOutBlockText('Thermodynamics', [], defaultCell, 1).isTitleRotated).toBe(false);
});

test('a short block keeps only the last detail', () => {
  expect(layOutBlockText('Art', ['9:15', 'Lab', 'B201'], { width: 67, height: 44 }, 1).details).toEqual([
    { text: 'B201', lineCount: 1 },
  ]);
});

test('a tall block keeps every detail', () => {
  expect(layOutBlockText('Art', ['9:15', 'Lab', 'B201'], { width: 67, height: 170 }, 1).details).toHaveLength(3);
});

test('the font scale enlarges a title that has room', () => {
  expect(layOutBlockText('Art', [], defaultCell, 1.2).title.fontSize).toBeCloseTo(13.8);
});

test('a detail that does not fit below a rotated title is omitted', () => {
  expect(layOutBlockText('Thermodynamics', ['Science Centre 104'], sevenDayCell, 1).details).toEqual([]);
});

test('a long room takes a second line before another detail is shown', () => {
  expect(layOutBlockText('Art', ['9:15', 'Frami A350.3'], defaultCell, 1).details).toEqual([
    { text: 'Frami A350.3', lineCount: 2 },
  ]);
});
