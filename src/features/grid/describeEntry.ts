import { getWeekday, type LocalDate } from '../../domain/dates';
import type { GridEntry } from '../../domain/timetables/gridWeek';
import type { Translate } from '../../i18n/catalog';
import type { Format } from '../../i18n/createFormat';

type Localization = { t: Translate; format: Format };

/** Returns the slot's periods, or null when the entry has a custom or overridden time. */
export function findEntryPeriods({ slot, session }: GridEntry): { periodFrom: number; periodTo: number } | null {
  return slot.time.kind === 'periods' && !session?.override?.time ? slot.time : null;
}

/** Returns null for a regular session. */
export function describeEntryStatus({ session, slot }: GridEntry, t: Translate): string | null {
  if (session === null) return t('grid.notThisWeek');
  if (session.isCancelled) return t('grid.cancelled');
  if (slot.isExam) return t('grid.exam');
  return session.date === session.scheduledDate ? null : t('grid.moved');
}

function describeEntryTime(entry: GridEntry, { t, format }: Localization): string {
  const periods = findEntryPeriods(entry);
  if (periods === null) return format.timeRange(entry);
  const { periodFrom, periodTo } = periods;
  return periodFrom === periodTo
    ? t('grid.period', { period: periodFrom })
    : t('grid.periodRange', { periodFrom, periodTo });
}

/** "Monday, period 2, Statistics, B201" */
export function describeEntry(entry: GridEntry, date: LocalDate, { t, format }: Localization): string {
  const parts = [
    format.weekday(getWeekday(date), 'long'),
    describeEntryTime(entry, { t, format }),
    entry.course.name,
    entry.slot.label,
    entry.room,
    describeEntryStatus(entry, t),
  ];
  return format.compactList(parts.filter((part) => part !== null));
}
