/** Reduces the meetings of one course to as few weekly patterns as possible. */
import { listGroups, listUnique, type NonEmptyList } from '../collections';
import { countDaysBetween, DAYS_PER_WEEK, getWeekday, type Weekday } from '../dates';
import { compareStrings } from '../text';
import { doTimeRangesOverlap, type TimeRange } from '../times';
import type { Meeting } from './types';

/** Becomes a weekly slot, or a one-date slot when it has one meeting. Its meetings have distinct dates. */
export type MeetingPattern = TimeRange & {
  weekday: Weekday;
  label: string;
  isExam: boolean;
  meetings: NonEmptyList<Meeting>;
};

/** A "test" that repeats more often than this on one weekday and time is an ordinary component. */
const MAX_EXAM_REPEAT_COUNT = 2;

export function isWeeklyPattern(pattern: MeetingPattern): boolean {
  return pattern.meetings.length > 1;
}

/** True when every gap between the meetings is an even number of weeks. */
export function isAlternateWeekPattern({ meetings }: MeetingPattern): boolean {
  const hasEvenGap = ({ date }: Meeting): boolean =>
    countDaysBetween(meetings[0].date, date) % (2 * DAYS_PER_WEEK) === 0;
  return meetings.length > 2 && meetings.every(hasEvenGap);
}

/** Meetings with the same title and times are one meeting, in the room of the first. A cancelled copy never hides a held one. */
export function mergeDuplicates(meetings: readonly Meeting[]): { meetings: Meeting[]; otherLocations: string[] } {
  const duplicates = listGroups(
    meetings,
    ({ title, date, startTime, endTime }) => `${date}${startTime}${endTime}${title}`,
  );
  const otherLocations = duplicates.flatMap(([first, ...others]) =>
    others.map((other) => other.location).filter((location) => location !== '' && location !== first.location),
  );
  return {
    meetings: duplicates.map((copies) => copies.find((copy) => !copy.isCancelled) ?? copies[0]),
    otherLocations: listUnique(otherLocations),
  };
}

function buildPattern(meetings: NonEmptyList<Meeting>): MeetingPattern {
  const { date, startTime, endTime, label, isExam } = meetings[0];
  return { weekday: getWeekday(date), startTime, endTime, label, isExam: isExam && meetings.length === 1, meetings };
}

/** Meetings that share a date cannot share a slot, so the nth meeting of each date goes to the nth pattern. */
function splitByDateRepeats(meetings: readonly Meeting[]): MeetingPattern[] {
  const rankedMeetings = listGroups(meetings, (meeting) => meeting.date).flatMap((sameDate) =>
    sameDate.map((meeting, rank) => ({ meeting, rank })),
  );
  return listGroups(rankedMeetings, ({ rank }) => rank).map(([first, ...others]) =>
    buildPattern([first.meeting, ...others.map(({ meeting }) => meeting)]),
  );
}

/** A single meeting that replaces a week of a pattern at an overlapping time is a change of time, not a new slot. */
function isTimeChange(single: MeetingPattern, weekly: MeetingPattern): boolean {
  const { date } = single.meetings[0];
  const isSameComponent = !single.isExam && single.weekday === weekly.weekday && single.label === weekly.label;
  return (
    isSameComponent && doTimeRangesOverlap(single, weekly) && weekly.meetings.every((meeting) => meeting.date !== date)
  );
}

/** `isStandalone` selects the meetings that must have a one-date slot. Weekly patterns come first, from Monday. */
export function inferPatterns(
  meetings: readonly Meeting[],
  isStandalone: (meeting: Meeting) => boolean = () => false,
): MeetingPattern[] {
  const sortedMeetings = [...meetings].sort((first, second) => compareStrings(first.date, second.date));
  const patterns = listGroups(
    sortedMeetings.filter((meeting) => !isStandalone(meeting)),
    ({ date, startTime, endTime, label }) => `${getWeekday(date)}${startTime}${endTime}${label}`,
  ).flatMap((group) =>
    group[0].isExam && group.length <= MAX_EXAM_REPEAT_COUNT
      ? group.map((meeting) => buildPattern([meeting]))
      : splitByDateRepeats(group),
  );
  const weeklyPatterns = patterns.filter(isWeeklyPattern);
  const singlePatterns = sortedMeetings.filter(isStandalone).map((meeting) => buildPattern([meeting]));
  for (const single of patterns.filter((pattern) => !isWeeklyPattern(pattern))) {
    const weekly = weeklyPatterns.find((candidate) => isTimeChange(single, candidate));
    if (weekly) weekly.meetings.push(single.meetings[0]);
    else singlePatterns.push(single);
  }
  const getSortKey = ({ weekday, startTime }: MeetingPattern): string => `${weekday || 7}${startTime}`;
  return [
    ...weeklyPatterns.sort((first, second) => compareStrings(getSortKey(first), getSortKey(second))),
    ...singlePatterns,
  ];
}
