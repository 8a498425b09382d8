import { useMemo } from 'react';

import type { LocalDate } from '../../../domain/dates';
import { hasMarker, MARKER_KINDS, type MarkerMask } from '../../../domain/agenda/dayMarkers';
import { useLocalization } from '../../../i18n/I18nProvider';

export type DescribeCalendarDay = (date: LocalDate, mask: MarkerMask) => string;

/** The returned function gives a day's accessible name, such as "Monday 12 May, Today, classes, plans". */
export function useDayDescription(today: LocalDate): DescribeCalendarDay {
  const { t, format } = useLocalization();

  // Translating once, instead of once for each day, keeps a month cheap to render.
  return useMemo(() => {
    const separator = t('format.listSeparator');
    const todayLabel = t('common.today');
    const markers = MARKER_KINDS.map((kind) => ({ kind, label: t(`plans.calendar.markers.${kind}`) }));

    return function describeCalendarDay(date, mask) {
      const labels = [format.longDate(date, today)];
      if (date === today) labels.push(todayLabel);
      for (const { kind, label } of markers) {
        if (hasMarker(mask, kind)) labels.push(label);
      }
      return labels.join(separator);
    };
  }, [t, format, today]);
}
