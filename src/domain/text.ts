const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Orders by UTF-16 code unit, which is chronological for `LocalDate` and `TimeOfDay`. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Removes differences of case, accent and character width. Recomposition keeps Japanese voicing marks significant. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_DIACRITICS, '').normalize('NFC').toLowerCase();
}

export function buildSearchText(fields: readonly (string | null)[]): string {
  return normalizeSearchText(fields.filter((field) => field !== null).join('\n'));
}

/** A form trims text and stores a blank one as null, and neither counts as an edit of `storedText`. */
export function isSameText(storedText: string | null, inputText: string | null): boolean {
  return (storedText ?? '').trim() === (inputText ?? '');
}
