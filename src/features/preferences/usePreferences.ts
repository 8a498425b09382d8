import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { getPreferences } from '../../database/preferences';
import type { Weekday } from '../../domain/dates';
import type { Preferences } from '../../domain/model';
import { useServices } from '../../services/ServicesProvider';

export function usePreferences(): Preferences {
  return useDatabaseQuery(['preferences'], getPreferences);
}

/** The student's choice, otherwise the first weekday of the phone's region. */
export function useWeekStart(): Weekday {
  const { locale } = useServices();
  return usePreferences().weekStart ?? locale.getLocale().firstWeekday;
}
