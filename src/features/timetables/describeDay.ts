import type { Holiday, SubstituteDay } from '../../domain/model';
import type { Localization } from '../../i18n/createLocalization';

type DayExceptions = { holiday?: Holiday | null; substituteDay?: SubstituteDay | null };

/** Returns "Follows Mon 13 Oct", a holiday's name, or null on an ordinary day. A substitute day takes precedence. */
export function describeDay({ t, format }: Localization, { holiday, substituteDay }: DayExceptions): string | null {
  if (substituteDay)
    return t('timetables.substituteDay.follows', { date: format.weekdayDate(substituteDay.sourceDate) });
  if (holiday) return holiday.name ?? t('timetables.holiday.unnamed');
  return null;
}
