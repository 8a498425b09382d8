/**
 * React Native breaks a word that is wider than its line at any letter, and cannot measure text before drawing it.
 * These functions estimate widths, so that a long word is drawn smaller or ends in an ellipsis instead.
 */

const ELLIPSIS = '…';
const FONT_SIZE_STEP = 0.5;

/** A run without a line-break opportunity. Thai, Chinese, Japanese and Korean text can break between characters. */
const WORD_PATTERN = /[^\s\u0e00-\u0eff\u2e80-\uffff-]+-?/g;

/** Advance widths in em, close to those of the semibold system fonts. The first match applies. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[iíìîïjlI.,:;'!| ]/, 0.28],
  [/[ft()[\]/]/, 0.38],
  [/[r-]/, 0.43],
  [/[mwMW@%…жмшщюЖМШЩЮ]/, 0.92],
  [/s/, 0.55],
  [/[acekzvxy]/, 0.58],
  [/[BEFJLPRST]/, 0.66],
  [/[a-zà-ÿ]/, 0.62],
  [/\d/, 0.65],
  [/[\u2e80-\uffff]/, 1],
];
const DEFAULT_CHARACTER_WIDTH = 0.72;

export type FittedText = { text: string; fontSize: number; isShortened: boolean };

export function estimateWidthInEm(text: string): number {
  return Array.from(text).reduce(
    (total, character) =>
      total + (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH),
    0,
  );
}

function shortenWord(word: string, maxWidthInEm: number): string {
  if (estimateWidthInEm(word) <= maxWidthInEm) return word;
  const characters = Array.from(word);
  while (characters.length > 1 && estimateWidthInEm(characters.join('') + ELLIPSIS) > maxWidthInEm) characters.pop();
  return characters.join('') + ELLIPSIS;
}

/** Uses the largest size from `minFontSize` to `maxFontSize` at which every word fits in `width`, in points. */
export function fitText(text: string, width: number, minFontSize: number, maxFontSize: number): FittedText {
  const longestWordWidthInEm = Math.max(0, ...(text.match(WORD_PATTERN) ?? []).map(estimateWidthInEm));
  const fittingFontSize = Math.floor(width / longestWordWidthInEm / FONT_SIZE_STEP) * FONT_SIZE_STEP;
  if (fittingFontSize >= minFontSize) {
    return { text, fontSize: Math.min(fittingFontSize, maxFontSize), isShortened: false };
  }
  const shortenedText = text.replace(WORD_PATTERN, (word) => shortenWord(word, width / minFontSize));
  return { text: shortenedText, fontSize: minFontSize, isShortened: shortenedText !== text };
}
