import { createInstance } from 'i18next';
import type { DeviceLocale } from '../services/locale';
import type { Translate } from './catalog';
import { createFormat, type Format, type FormatSettings } from './createFormat';
import { englishCatalog } from './en';
import { japaneseCatalog } from './ja';

export type LocaleSettings = Pick<DeviceLocale, 'languageTag' | 'regionCode' | 'uses24HourClock'>;

export type Localization = { t: Translate; format: Format; settings: FormatSettings };

/** Dates use the app's language with the phone's region, so a German phone shows English names in day-month order. */
function resolveFormatSettings({ languageTag, regionCode, uses24HourClock }: LocaleSettings): FormatSettings {
  const language = languageTag.split('-')[0] === 'ja' ? 'ja' : 'en';
  const regionalTag = regionCode === null ? language : `${language}-${regionCode}`;
  // Some regions, such as TH and SA, default to another calendar.
  return { language, dateLocale: `${regionalTag}-u-ca-gregory`, uses24HourClock };
}

export function createLocalization(localeSettings: LocaleSettings): Localization {
  const settings = resolveFormatSettings(localeSettings);
  const i18n = createInstance();
  // With `resources`, initialization completes synchronously.
  void i18n.init({
    lng: settings.language,
    fallbackLng: false,
    resources: { en: { translation: englishCatalog }, ja: { translation: japaneseCatalog } },
    // Values are user text: they are neither HTML-escaped nor expanded as `{{name}}` or `$t(key)`.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  const t = i18n.getFixedT(settings.language);
  return { t, format: createFormat(t, settings), settings };
}
