import { listUnique } from '../collections';
import { countCodePoints, truncateCodePoints } from '../text';

const PUNCTUATION = /[\s!"$%&'()*,\-./:;<=>?@[\\\]^_`{|}~\u2010-\u2027\u3001\u3002\u3010\u3011]+/g;
const OUTER_SEPARATORS = /^[\s,;:./|\-–—]+|[\s,;:/|\-–—]+$/g;
const HTML_LINE_BREAK = /<(?:br\s*\/?|\/p|\/div|\/li|\/tr)>/gi;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const HTML_ENTITIES: Record<string, string> = { nbsp: ' ', amp: '&', lt: '<', gt: '>', quot: '"' };

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function trimSeparators(text: string): string {
  return text.replace(OUTER_SEPARATORS, '');
}

/** Ignores case, character width and punctuation, and separates digits from letters: "CS-101" equals "cs101". */
export function normalizeTitle(title: string): string {
  const normalizedTitle = title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\d+/g, ' $& ')
    .replace(PUNCTUATION, ' ')
    .trim();
  return normalizedTitle || title;
}

/** `maxLength` counts code points, and includes the ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, 2 * maxLength + 1);
  return countCodePoints(head) <= maxLength ? text : `${truncateCodePoints(head, maxLength - 1).trimEnd()}…`;
}

/** Shortens an over-long location to its first part, which usually names the room. Returns null for an empty one. */
export function shortenLocation(location: string, maxLength: number): string | null {
  const text = collapseWhitespace(location);
  if (shortenText(text, maxLength) === text) return text || null;
  const firstPart = /^.{3,}?(?=\n|\s\(|[,;]|\s[-–/]\s)/.exec(location)?.[0] ?? text;
  return shortenText(collapseWhitespace(firstPart), maxLength);
}

/** Converts an HTML description to plain text. Text without an HTML line break is returned unchanged. */
export function convertHtmlToText(description: string): string {
  const withLineBreaks = description.replace(HTML_LINE_BREAK, '\n');
  if (withLineBreaks === description) return description;
  return withLineBreaks
    .replace(HTML_TAG, '')
    .replace(/&(nbsp|amp|lt|gt|quot);/g, (entity, name: string) => HTML_ENTITIES[name] ?? entity)
    .trim();
}

export function listTextLines(description: string): string[] {
  return listUnique(
    convertHtmlToText(description)
      .split('\n')
      .map((line) => line.trim()),
  );
}
