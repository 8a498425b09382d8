import type { ReactElement } from 'react';

import type { LocalDate } from '../../domain/dates';
import type { Timetable } from '../../domain/model';
import { getWeekNumber, isDateInTerm } from '../../domain/terms';
import type { Translate } from '../../i18n/catalog';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { PlanRow } from '../plans/PlanRow';
import { NoTimetableState } from '../timetables/NoTimetableState';
import { useActiveTimetable } from '../timetables/useTimetables';
import { AddButton } from './AddButton';
import { DueSoonSection } from './DueSoonSection';
import { TimetableSections } from './TimetableSections';
import { useDateTitle } from './useDateTitle';
import { useHomeItems } from './useHomeItems';

function describeTimetable(t: Translate, { title, term }: Timetable, today: LocalDate): string {
  if (term === null || !isDateInTerm(today, term)) return title;
  return t('home.titleWithWeek', { title, weekNumber: getWeekNumber(term, today) });
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const title = useDateTitle(today);
  const timetable = useActiveTimetable();
  const { assignments, omittedOverdueCount, plans } = useHomeItems(today);

  return (
    <Screen
      title={title}
      subtitle={timetable === null ? undefined : describeTimetable(t, timetable, today)}
      actions={<AddButton hasTimetable={timetable !== null} />}
    >
      {timetable === null ? (
        <NoTimetableState isCompact={assignments.length + plans.length > 0} />
      ) : (
        <TimetableSections timetable={timetable} assignments={assignments} />
      )}
      {assignments.length > 0 && <DueSoonSection assignments={assignments} omittedOverdueCount={omittedOverdueCount} />}
      {plans.length > 0 && (
        <Section title={t('home.plans')}>
          <Card>
            {plans.map((plan) => (
              <PlanRow key={plan.id} plan={plan} date={today} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
