import type { Weekday } from '../domain/dates';

export type DeviceLocale = {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, such as `GB`. */
  regionCode: string | null;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
};

export type LocaleProvider = {
  /** Android can change these settings without restarting the app, so read them again on foreground. */
  getLocale(): DeviceLocale;
};
