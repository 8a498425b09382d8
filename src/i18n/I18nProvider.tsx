import { createContext, useContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../services/ServicesProvider';
import type { Format } from './createFormat';
import { createLocalization, type Localization } from './createLocalization';

const LocalizationContext = createContext<Localization | null>(null);

/** Reads the phone's locale again on foreground. It must be inside ServicesProvider. */
export function I18nProvider({ children }: { children: ReactNode }): ReactElement {
  const { locale, system } = useServices();
  const [{ languageTag, regionCode, uses24HourClock }, setDeviceLocale] = useState(() => locale.getLocale());
  const localization = useMemo(
    () => createLocalization({ languageTag, regionCode, uses24HourClock }),
    [languageTag, regionCode, uses24HourClock],
  );

  useEffect(() => system.subscribeToForeground(() => setDeviceLocale(locale.getLocale())), [locale, system]);

  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (localization === null) {
    throw new Error('useLocalization must be called inside I18nProvider');
  }
  return localization;
}

export function useTranslation(): Pick<Localization, 't'> {
  return useLocalization();
}

export function useFormat(): Format {
  return useLocalization().format;
}
