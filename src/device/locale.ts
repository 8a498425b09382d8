import { getCalendars, getLocales } from 'expo-localization';
import { MONDAY, toWeekday } from '../domain/dates';
import type { DeviceLocale, LocaleProvider } from '../services/locale';

function getLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    // expo-localization numbers Sunday as 1.
    firstWeekday: firstWeekday === null ? MONDAY : toWeekday(firstWeekday - 1),
    uses24HourClock: uses24hourClock ?? true,
  };
}

export const deviceLocale: LocaleProvider = { getLocale };
