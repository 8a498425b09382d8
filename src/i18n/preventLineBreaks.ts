const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** The en dash, kanji and full-width punctuation, around which a line can break without a space. */
const BREAKABLE_CHARACTER_PATTERN = /[\u2013\u3000-\u9fff\uff00-\uffef]/;

/** Keeps a short text, such as a date in a list, on one line. */
export function preventLineBreaks(text: string): string {
  const joinedText = text.replaceAll(' ', NO_BREAK_SPACE);
  return BREAKABLE_CHARACTER_PATTERN.test(text) ? [...joinedText].join(WORD_JOINER) : joinedText;
}
