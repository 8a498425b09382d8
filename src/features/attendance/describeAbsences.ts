import type { Translate } from '../../i18n/catalog';

/** "1 absence left", for a row. */
export function describeRemainingAbsences(t: Translate, remainingCount: number): string {
  return remainingCount < 0
    ? t('attendance.overLimit', { count: -remainingCount })
    : t('attendance.remaining', { count: remainingCount });
}

/** "You can miss 4 more classes", for the summary. */
export function describeAbsenceAllowance(t: Translate, remainingCount: number): string {
  if (remainingCount < 0) return describeRemainingAbsences(t, remainingCount);
  return remainingCount === 0 ? t('attendance.noneLeft') : t('attendance.canMiss', { count: remainingCount });
}
