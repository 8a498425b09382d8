import { getWeekday, type LocalDate } from '../../domain/dates';
import type { GridEntry } from '../../domain/timetables/gridWeek';
import type { Translate } from '../../i18n/catalog';
import type { Localization } from '../../i18n/createLocalization';

/** Returns the slot's periods, or null when the entry has a custom or overridden time. */
export function findEntryPeriods({ slot, session }: GridEntry): { periodFrom: number; periodTo: number } | null {
  return slot.time.kind === 'periods' && !session?.override?.time ? slot.time : null;
}

/** Returns null for a regular session. */
export function describeEntryStatus(t: Translate, { session, slot }: GridEntry): string | null {
  if (session === null) return t('grid.notThisWeek');
  if (session.isCancelled) return t('grid.cancelled');
  if (slot.isExam) return t('grid.exam');
  return session.date === session.scheduledDate ? null : t('grid.moved');
}

function describeEntryTime({ t, format }: Localization, entry: GridEntry): string {
  const periods = findEntryPeriods(entry);
  if (periods === null) return format.timeRange(entry);
  const { periodFrom, periodTo } = periods;
  return periodFrom === periodTo
    ? t('grid.period', { period: periodFrom })
    : t('grid.periodRange', { periodFrom, periodTo });
}

/** "Monday, period 2, Statistics, B201" */
export function describeEntry(localization: Localization, entry: GridEntry, date: LocalDate): string {
  const { t, format } = localization;
  const parts = [
    format.weekday(getWeekday(date), 'long'),
    describeEntryTime(localization, entry),
    entry.course.name,
    entry.slot.label,
    entry.room,
    describeEntryStatus(t, entry),
  ];
  return format.compactList(parts.filter((part) => part !== null));
}
