export type TextSegment = { kind: 'text' | 'link'; text: string };

/** Only ASCII URL characters continue a link, because Japanese text follows one without a space. */
const LINK_PATTERN = /\bhttps?:\/\/[a-z\d][\w\-.~:/?#@!$&'()*+,;=%]*/gi;
const TRAILING_PUNCTUATION = ".,:;!?'*";

/** Removes sentence punctuation, and closing parentheses that have no opening one in `candidate`. */
function trimLink(candidate: string): string {
  let unmatchedCount = candidate.split(')').length - candidate.split('(').length;
  let end = candidate.length;
  for (; end > 0; end -= 1) {
    const character = candidate.charAt(end - 1);
    if (character === ')' && unmatchedCount > 0) {
      unmatchedCount -= 1;
    } else if (!TRAILING_PUNCTUATION.includes(character)) {
      break;
    }
  }
  return candidate.slice(0, end);
}

/** Only http and https URLs become links. The segments concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let textStart = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = trimLink(match[0]);
    segments.push({ kind: 'text', text: text.slice(textStart, match.index) }, { kind: 'link', text: link });
    textStart = match.index + link.length;
  }
  segments.push({ kind: 'text', text: text.slice(textStart) });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns each distinct link once, in order of appearance. */
export function listLinks(text: string): string[] {
  return [...new Set(splitLinks(text).flatMap((segment) => (segment.kind === 'link' ? [segment.text] : [])))];
}
