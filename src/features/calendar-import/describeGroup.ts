import { toRoom } from '../../domain/calendar-import/buildSlots';
import { listMeetings } from '../../domain/calendar-import/findOverlaps';
import {
  inferPatterns,
  isAlternateWeekPattern,
  isWeeklyPattern,
  mergeDuplicates,
} from '../../domain/calendar-import/inferPatterns';
import type { GroupKind, ImportGroup } from '../../domain/calendar-import/types';
import { listUnique, rankByFrequency } from '../../domain/collections';
import type { LocalDate } from '../../domain/dates';
import { getPlanDateRange } from '../../domain/plans/plans';
import type { Localization } from '../../i18n/createLocalization';
import { joinDetails } from '../../i18n/joinDetails';

type DescriptionContext = Pick<Localization, 't' | 'format'> & { today: LocalDate };

const MAX_LISTED_TIME_COUNT = 3;

/** "Mon 10:40, Fri 9:00 and 2 more" */
function abbreviateList(texts: readonly string[], maxCount: number, { t, format }: DescriptionContext): string {
  const text = format.compactList(texts.slice(0, maxCount));
  return texts.length > maxCount ? t('calendarImport.andMore', { text, count: texts.length - maxCount }) : text;
}

function describeMeetings(group: ImportGroup, context: DescriptionContext): string {
  const { t, format, today } = context;
  const { meetings } = mergeDuplicates(listMeetings(group));
  if (meetings.length === 0) return t('calendarImport.noClassTimes');
  const patterns = inferPatterns(meetings);
  const weeklyTimes = patterns
    .filter(isWeeklyPattern)
    .map(({ weekday, startTime }) => `${format.weekday(weekday, 'short')} ${format.time(startTime)}`);
  const times =
    weeklyTimes.length > 0
      ? weeklyTimes
      : patterns.map((pattern) => format.weekdayDate(pattern.meetings[0].date, today));
  const locations = listUnique(
    patterns.flatMap((pattern) => rankByFrequency(pattern.meetings.map(({ location }) => location))),
  );
  const rooms = listUnique(locations.flatMap((location) => toRoom(location) ?? []));
  const meetsInAlternateWeeks =
    weeklyTimes.length > 0 && patterns.filter(isWeeklyPattern).every(isAlternateWeekPattern);
  return joinDetails([
    abbreviateList(listUnique(times), MAX_LISTED_TIME_COUNT, context),
    meetsInAlternateWeeks && t('calendarImport.alternateWeeks'),
    abbreviateList(rooms, 1, context),
  ]);
}

function describeLinks({ items }: ImportGroup, { t }: DescriptionContext): string {
  const linkedCount = items.filter((item) => item.courseReference).length;
  if (linkedCount === items.length) return t('calendarImport.allLinked');
  return linkedCount === 0 ? t('calendarImport.noneLinked') : t('calendarImport.someLinked', { count: linkedCount });
}

function describeDates({ items }: ImportGroup, kind: GroupKind, context: DescriptionContext): string {
  const { t, format, today } = context;
  const text = items[0] ? format.dateRange(getPlanDateRange(items[0].occurrence.timing), today) : '';
  const dates = items.length > 1 ? t('calendarImport.andMore', { text, count: items.length - 1 }) : text;
  return joinDetails([t(`calendarImport.kinds.${kind}`), dates]);
}

export function describeGroup(group: ImportGroup, kind: GroupKind, context: DescriptionContext): string {
  if (kind === 'course') return describeMeetings(group, context);
  if (kind === 'assignment' && group.proposedKind === 'assignment') return describeLinks(group, context);
  return describeDates(group, kind, context);
}
