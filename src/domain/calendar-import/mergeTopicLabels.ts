import { groupBy, listGroups } from '../collections';
import { getWeekday } from '../dates';
import { findCommonPrefix } from './nameCourses';
import { isComponentOnly } from './splitComponent';
import type { MeetingItem } from './types';

const MIN_TOPIC_COUNT = 3;

/**
 * Labels that change every week, such as "Lecture 3: Enzymes", would give one slot for each date. Such meetings of one
 * weekday and time get the component that they share as their label, and keep their own text as the topic.
 */
export function mergeTopicLabels(items: readonly MeetingItem[]): MeetingItem[] {
  const itemsByLabel = groupBy(items, ({ meeting }) => meeting.label);
  const topicItems = items.filter(
    ({ meeting: { label, isExam } }) => label !== '' && !isExam && itemsByLabel.get(label)?.length === 1,
  );
  const sharedLabels = new Map<MeetingItem, string>();
  const weeklyGroups = listGroups(
    topicItems,
    ({ meeting: { date, startTime, endTime } }) => `${getWeekday(date)}${startTime}${endTime}`,
  );
  for (const group of weeklyGroups) {
    const dateCount = new Set(group.map(({ meeting }) => meeting.date)).size;
    if (dateCount < MIN_TOPIC_COUNT || dateCount < group.length) continue;
    const prefix = findCommonPrefix(group.map(({ meeting }) => meeting.label));
    for (const item of group) sharedLabels.set(item, isComponentOnly(prefix) ? prefix : '');
  }
  return items.map((item) => {
    const label = sharedLabels.get(item);
    return label === undefined ? item : { ...item, meeting: { ...item.meeting, label, topic: item.meeting.label } };
  });
}
