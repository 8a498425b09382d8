import fc from 'fast-check';
import { listLinks, splitLinks } from './splitLinks';

test('a link is separated from the text around it', () => {
  expect(splitLinks('See https://example.edu/a?b=1#c today')).toEqual([
    { kind: 'text', text: 'See ' },
    { kind: 'link', text: 'https://example.edu/a?b=1#c' },
    { kind: 'text', text: ' today' },
  ]);
});

test.each(['http://example.edu', 'HTTPS://EXAMPLE.EDU'])('%s is a link', (url) => {
  expect(listLinks(url)).toEqual([url]);
});

test.each(['javascript:alert(1)', 'file:///notes.txt', 'tel:123', 'xhttps://example.edu', 'https://', 'example.edu'])(
  '%s is not a link',
  (text) => {
    expect(listLinks(text)).toEqual([]);
  },
);

test('sentence punctuation after a link is text', () => {
  expect(listLinks('Read this (https://example.edu/notes).')).toEqual(['https://example.edu/notes']);
});

test('balanced parentheses stay in a link', () => {
  expect(listLinks('https://example.edu/Set_(mathematics)')).toEqual(['https://example.edu/Set_(mathematics)']);
});

test('Japanese text directly after a link is text', () => {
  expect(listLinks('資料はhttps://example.ac.jp/aを参照。')).toEqual(['https://example.ac.jp/a']);
});

test('a repeated link is listed once', () => {
  expect(listLinks('https://example.edu https://example.edu')).toEqual(['https://example.edu']);
});

test('the segments concatenate to the input', () => {
  const texts = fc.array(fc.oneof(fc.string(), fc.webUrl())).map((parts) => parts.join(''));

  fc.assert(
    fc.property(texts, (text) => {
      expect(
        splitLinks(text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
