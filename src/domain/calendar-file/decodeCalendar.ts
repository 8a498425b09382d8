const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const FOLD_PREFIXES: readonly (number | undefined)[] = [0x20, 0x09];
const CONTINUATION_BYTE_MASK = 0xc0;
const CONTINUATION_BYTE_PREFIX = 0x80;

function isFoldInsideCharacter(bytes: Uint8Array, lineFeedIndex: number): boolean {
  const nextByte = bytes[lineFeedIndex + 2] ?? 0;
  return (
    (nextByte & CONTINUATION_BYTE_MASK) === CONTINUATION_BYTE_PREFIX && FOLD_PREFIXES.includes(bytes[lineFeedIndex + 1])
  );
}

/** RFC 5545 folds lines by octets and requires a reader to restore a character that a fold has split. */
function joinSplitCharacters(bytes: Uint8Array): Uint8Array {
  const joinedBytes = new Uint8Array(bytes.length);
  let joinedLength = 0;
  let segmentStart = 0;
  function appendSegment(segmentEnd: number): void {
    joinedBytes.set(bytes.subarray(segmentStart, segmentEnd), joinedLength);
    joinedLength += segmentEnd - segmentStart;
  }
  for (let index = bytes.indexOf(LINE_FEED); index !== -1; index = bytes.indexOf(LINE_FEED, index + 1)) {
    if (!isFoldInsideCharacter(bytes, index)) continue;
    appendSegment(bytes[index - 1] === CARRIAGE_RETURN ? index - 1 : index);
    segmentStart = index + 2;
  }
  appendSegment(bytes.length);
  return joinedBytes.subarray(0, joinedLength);
}

/** Decodes UTF-8, the only encoding that RFC 5545 allows, and removes a BOM. An invalid byte becomes U+FFFD. */
export function decodeCalendar(bytes: Uint8Array): string {
  return new TextDecoder().decode(joinSplitCharacters(bytes));
}
