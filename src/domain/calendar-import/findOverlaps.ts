import { forEachInBatches, type BatchedTask } from '../calendar-file/batchedTask';
import { listGroups } from '../collections';
import { compareStrings } from '../text';
import type { CalendarAnalysis, ImportGroup, Meeting } from './types';

type GroupMeeting = { group: ImportGroup; meeting: Meeting };

/** Keeps the search linear for a feed with hundreds of simultaneous classes. */
const MAX_COMPARISON_COUNT = 20;

export function listMeetings({ items }: Pick<ImportGroup, 'items'>): Meeting[] {
  return items.flatMap(({ meeting }) => meeting ?? []);
}

export function* findOverlaps(groups: readonly ImportGroup[]): BatchedTask<CalendarAnalysis['overlaps']> {
  const overlaps: CalendarAnalysis['overlaps'] = new Map();
  function addOverlap(group: ImportGroup, otherGroup: ImportGroup): void {
    overlaps.set(group.id, (overlaps.get(group.id) ?? new Set<ImportGroup>()).add(otherGroup));
  }
  function compareDay(entries: GroupMeeting[]): void {
    entries.sort((first, second) => compareStrings(first.meeting.startTime, second.meeting.startTime));
    entries.forEach(({ group, meeting }, index) => {
      for (const later of entries.slice(index + 1, index + 1 + MAX_COMPARISON_COUNT)) {
        if (later.meeting.startTime >= meeting.endTime) break;
        const isDuplicate =
          later.meeting.title === meeting.title &&
          later.meeting.startTime === meeting.startTime &&
          later.meeting.endTime === meeting.endTime;
        if (isDuplicate) continue;
        addOverlap(group, later.group);
        addOverlap(later.group, group);
      }
    });
  }
  const entries = groups.flatMap((group) =>
    listMeetings(group)
      .filter((meeting) => !meeting.isCancelled)
      .map((meeting) => ({ group, meeting })),
  );
  yield* forEachInBatches(
    listGroups(entries, (entry) => entry.meeting.date),
    compareDay,
  );
  return overlaps;
}
