import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { countDaysBetween, type LocalDate } from '../../domain/dates';
import type { Plan, PlanTiming } from '../../domain/model';
import { getPlanDateRange, getPlanTimesOnDate, isShorterThanDay } from '../../domain/plans/plans';
import { toTimeOfDay } from '../../domain/times';
import type { Localization } from '../../i18n/createLocalization';
import { useLocalization } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { TimelineRow } from '../../ui/TimelineRow';

type TimeLabels = { startLabel: string; endLabel?: string };

function getTimeLabels({ t, format }: Localization, timing: PlanTiming, date: LocalDate): TimeLabels {
  const { startTime, endTime } = getPlanTimesOnDate(timing, date);
  if (startTime === null) {
    return endTime === null
      ? { startLabel: t('common.allDay') }
      : { startLabel: t('plans.day.until'), endLabel: format.time(endTime) };
  }
  const hasEndLabel = timing.kind === 'timed' && isShorterThanDay(timing) && timing.end > timing.start;
  return {
    startLabel: format.time(startTime),
    endLabel: hasEndLabel ? format.time(toTimeOfDay(timing.end)) : undefined,
  };
}

function describePlan({ t }: Localization, { category, location, timing }: Plan, date: LocalDate): string {
  const { from, to } = getPlanDateRange(timing);
  const position = { dayNumber: countDaysBetween(from, date) + 1, dayCount: countDaysBetween(from, to) + 1 };
  return joinDetails([
    from === to || isShorterThanDay(timing) ? null : t('plans.day.position', position),
    category === 'other' ? null : t(`plans.categories.${category}`),
    location,
  ]);
}

/** `date` is the day being listed, which decides the times shown for a plan that covers several days. */
export function PlanRow({ plan, date }: { plan: Plan; date: LocalDate }): ReactElement {
  const localization = useLocalization();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <TimelineRow
      {...getTimeLabels(localization, plan.timing, date)}
      barColor={colors.planMarker}
      title={plan.title}
      subtitle={describePlan(localization, plan, date) || undefined}
      onPress={() => navigation.navigate('PlanEdit', { kind: 'edit', planId: plan.id })}
    />
  );
}
