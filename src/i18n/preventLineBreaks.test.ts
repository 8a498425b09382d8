import { preventLineBreaks } from './preventLineBreaks';

test('a space becomes a no-break space', () => {
  expect(preventLineBreaks('12 May')).toBe('12\u00a0May');
});

test('the characters of a Japanese date are joined', () => {
  expect(preventLineBreaks('5月2日')).toBe('5\u2060月\u20602\u2060日');
});

test('the dash of a range is joined to its ends', () => {
  expect(preventLineBreaks('1–2')).toBe('1\u2060–\u20602');
});
