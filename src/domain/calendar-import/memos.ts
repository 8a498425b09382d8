/** Builds memos, which hold the descriptions and every text that was too long for its own field. */
import type { CalendarEvent } from '../calendar-file/types';
import { listUnique, rankByFrequency } from '../collections';
import { MAX_TEXT_LENGTH } from '../limits';
import { toLabel, toRoom } from './buildSlots';
import { listMeetings } from './findOverlaps';
import { mergeDuplicates } from './inferPatterns';
import { toCourseName, toRecordTitle } from './matchRecords';
import { collapseWhitespace, convertHtmlToText, listTextLines, shortenLocation, shortenText } from './text';
import type { ChosenGroup, ImportItem, ImportTexts } from './types';

/** With more distinct descriptions than this, the memo holds their distinct lines, the most frequent first. */
const MAX_VERBATIM_DESCRIPTION_COUNT = 3;

function joinParagraphs(paragraphs: readonly string[]): string {
  return listUnique(paragraphs).filter(Boolean).join('\n');
}

/** Joins the distinct, non-empty paragraphs. The last ones are cut first when the memo is over its limit. */
export function buildMemo(paragraphs: readonly string[]): string | null {
  return shortenText(joinParagraphs(paragraphs), MAX_TEXT_LENGTH.memo) || null;
}

/** Returns `fullText` when `storedText` lost part of it, and an empty string otherwise. */
function getOverflowText(fullText: string, storedText: string | null): string {
  return collapseWhitespace(fullText) === collapseWhitespace(storedText ?? '') ? '' : fullText;
}

/** An export holds plain text already. */
function getDescription({ description, metadata }: CalendarEvent): string {
  return metadata ? description : convertHtmlToText(description);
}

export function toPlanLocation(location: string): string | null {
  return shortenLocation(location, MAX_TEXT_LENGTH.planLocation);
}

export function listAssignmentParagraphs({ title, occurrence: { event } }: ImportItem): string[] {
  return [getOverflowText(title, toRecordTitle(title)), event.location, event.url, getDescription(event)];
}

export function listPlanParagraphs({ title, occurrence: { event } }: ImportItem): string[] {
  return [
    getOverflowText(title, toRecordTitle(title)),
    getOverflowText(event.location, toPlanLocation(event.location)),
    event.url,
    getDescription(event),
  ];
}

export function listCourseParagraphs(group: ChosenGroup, texts: ImportTexts): string[] {
  const meetings = listMeetings(group);
  const { otherLocations } = mergeDuplicates(meetings);
  const events = listUnique(group.items.map((item) => item.occurrence.event));
  const descriptions = listUnique(events.map(getDescription));
  const name = toCourseName(group.name);
  return [
    getOverflowText(group.name, name),
    group.code === name ? '' : (group.code ?? ''),
    ...listUnique(meetings.map(({ label }) => label)).map((label) => getOverflowText(label, toLabel(label))),
    ...listUnique(meetings.map(({ location }) => location)).map((location) =>
      getOverflowText(location, toRoom(location)),
    ),
    otherLocations.length > 0 ? `${texts.otherRooms} ${otherLocations.join('; ')}` : '',
    ...(descriptions.length > MAX_VERBATIM_DESCRIPTION_COUNT
      ? rankByFrequency(descriptions.flatMap(listTextLines))
      : descriptions),
    ...meetings.map(({ date, topic }) => topic && `${date} ${topic}`),
    ...events.map(({ url }) => url),
  ];
}

function isMemoCut(paragraphs: readonly string[]): boolean {
  const text = joinParagraphs(paragraphs);
  return shortenText(text, MAX_TEXT_LENGTH.memo) !== text;
}

/** Counts the records of `group` whose memo loses text to its limit. */
export function countCutMemos(group: ChosenGroup, texts: ImportTexts): number {
  if (group.kind === 'holiday') return 0;
  if (group.kind === 'course') return isMemoCut(listCourseParagraphs(group, texts)) ? 1 : 0;
  return group.items.map(group.kind === 'plan' ? listPlanParagraphs : listAssignmentParagraphs).filter(isMemoCut)
    .length;
}
