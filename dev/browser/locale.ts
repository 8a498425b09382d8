import { MONDAY, toWeekday } from '../../src/domain/dates';
import type { DeviceLocale } from '../../src/services/locale';

/** Firefox lacks `getWeekInfo`. Its `firstDay` is 1 for Monday and 7 for Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** Returns the settings that a phone has by default in `languageTag`. */
export function describeLocale(languageTag: string): DeviceLocale {
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag).maximize();
  return {
    languageTag,
    regionCode: locale.region ?? null,
    firstWeekday: toWeekday(locale.getWeekInfo?.().firstDay ?? MONDAY),
    uses24HourClock: !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}
