import type { DateRange, LocalDate } from '../../domain/dates';
import type { CourseSlot, SlotTime, Timetable } from '../../domain/model';
import { resolveSlotTime } from '../../domain/periods';
import { getWeekPattern, groupConsecutiveNumbers } from '../../domain/courses/slots';
import type { Localization } from '../../i18n/createLocalization';
import { joinDetails } from '../../i18n/joinDetails';

/** "Period 2" or "Periods 3–4"; null for a custom time. */
export function describePeriods({ t }: Localization, time: SlotTime): string | null {
  if (time.kind === 'customTime') return null;
  return time.periodFrom === time.periodTo
    ? t('courses.slot.period', { period: time.periodFrom })
    : t('courses.slot.periodRange', { from: time.periodFrom, to: time.periodTo });
}

/** "every week", "odd weeks" or "weeks 1–5, 7". */
export function describeWeeks(
  { t, format }: Localization,
  weekNumbers: number[] | null,
  term: DateRange | null,
): string {
  const pattern = getWeekPattern(weekNumbers, term);
  if (pattern !== 'chosen') return t(`courses.slot.weekDescriptions.${pattern}`);
  const runs = groupConsecutiveNumbers(weekNumbers ?? []).map((run) =>
    run.from === run.to ? String(run.from) : t('format.compactRange', run),
  );
  return t('courses.slot.chosenWeeks', { count: weekNumbers?.length ?? 0, weeks: format.compactList(runs) });
}

/** The slot's label, preceded by "Exam" for an exam whose label lacks that word. */
export function describeSlotKind({ t }: Localization, { label, isExam }: CourseSlot): string | null {
  const examLabel = t('courses.slot.exam');
  if (!isExam || label?.toLowerCase().includes(examLabel.toLowerCase())) return label;
  return joinDetails([examLabel, label]);
}

/** One line, such as "Mon · Period 2 · 10:40", "Lab · Tue · 13:15–15:00 · odd weeks" or "Exam · Fri 25 Jul · 9:00–11:00". */
export function describeSlot(
  localization: Localization,
  slot: CourseSlot,
  timetable: Pick<Timetable, 'periods' | 'term'>,
  today?: LocalDate,
): string {
  const { format } = localization;
  const { recurrence, time } = slot;
  const range = resolveSlotTime(time, timetable.periods);
  const isWeekly = recurrence.kind === 'weekly';
  return joinDetails([
    describeSlotKind(localization, slot),
    isWeekly ? format.weekday(recurrence.weekday, 'short') : format.weekdayDate(recurrence.date, today),
    describePeriods(localization, time),
    time.kind === 'periods' ? format.time(range.startTime) : format.timeRange(range),
    isWeekly && recurrence.weekNumbers !== null && describeWeeks(localization, recurrence.weekNumbers, timetable.term),
  ]);
}
