import { countDaysBetween } from '../../domain/dates';
import { getSessionEnd, getSessionStart, type Session } from '../../domain/sessions';
import { MILLISECONDS_PER_MINUTE, toLocalDate, type Instant } from '../../domain/times';
import type { Localization } from '../../i18n/createLocalization';
import { joinDetails } from '../../i18n/joinDetails';
import { preventLineBreaks } from '../../i18n/preventLineBreaks';
import { describePeriods, describeSlotKind } from '../courses/describeSlot';

type SessionTiming = {
  /** "Next · Period 2 · 10:40–12:10" */
  heading: string;
  /** "in 8 min" */
  countdown: string;
  /** From 0 to 1; null before the session starts. */
  progress: number | null;
};

function describeSlotName(localization: Localization, { slot, override }: Session): string | null {
  // A changed time no longer matches the slot's periods.
  return describeSlotKind(localization, slot) ?? (override?.time ? null : describePeriods(localization, slot.time));
}

function countMinutesUntil(instant: Instant, now: Instant): number {
  return Math.ceil((instant - now) / MILLISECONDS_PER_MINUTE);
}

export function describeSessionTiming(localization: Localization, session: Session, now: Instant): SessionTiming {
  const { t, format } = localization;
  const start = getSessionStart(session);
  const end = getSessionEnd(session);
  const today = toLocalDate(now);
  const dayCount = countDaysBetween(today, session.date);
  const buildHeading = (prefix: string): string =>
    joinDetails([prefix, describeSlotName(localization, session), preventLineBreaks(format.timeRange(session))]);

  if (start <= now) {
    const remainingText = t('home.endsIn', { duration: format.duration(countMinutesUntil(end, now)) });
    return {
      heading: buildHeading(remainingText),
      countdown: t('home.inProgress'),
      progress: (now - start) / (end - start),
    };
  }
  if (dayCount === 0) {
    return {
      heading: buildHeading(t('home.next')),
      countdown: format.countdown(countMinutesUntil(start, now)),
      progress: null,
    };
  }
  return { heading: buildHeading(t('home.next')), countdown: format.relativeDay(session.date, today), progress: null };
}
