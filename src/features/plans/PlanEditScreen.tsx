import { useState, type ReactElement } from 'react';

import { useFormRecord } from '../../commands/useFormRecord';
import { findPlan, listFollowingPlans } from '../../database/plans';
import type { LocalDate } from '../../domain/dates';
import { buildNewPlanFormValues, toPlanFormValues } from '../../domain/plans/planForm';
import { buildDefaultSchedule } from '../../domain/plans/planSchedule';
import { toLocalDate } from '../../domain/times';
import { useTranslation } from '../../i18n/I18nProvider';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services/ServicesProvider';
import { MissingRecordScreen } from '../../ui/form/MissingRecordScreen';
import { usePreferences } from '../preferences/usePreferences';
import { PlanForm } from './form/PlanForm';

export function PlanEditScreen({ route: { params } }: ScreenProps<'PlanEdit'>): ReactElement {
  if (params.kind === 'create') return <NewPlan date={params.date} />;
  return <StoredPlan key={params.planId} planId={params.planId} />;
}

function NewPlan({ date }: { date: LocalDate | undefined }): ReactElement {
  const { clock } = useServices();
  const { defaultPlanOffsetMinutes } = usePreferences();
  const [now] = useState(() => clock.getNow());
  const schedule = buildDefaultSchedule(date ?? toLocalDate(now), now);
  return (
    <PlanForm
      defaultValues={buildNewPlanFormValues(schedule, defaultPlanOffsetMinutes)}
      plan={null}
      followingPlans={[]}
      isDeleted={false}
    />
  );
}

function StoredPlan({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const { record, isDeleted } = useFormRecord((database) => {
    const plan = findPlan(database, planId);
    return plan && { plan, followingPlans: listFollowingPlans(database, plan) };
  });

  if (record === null) {
    return <MissingRecordScreen title={t('plans.form.notFoundTitle')} message={t('plans.form.notFoundMessage')} />;
  }
  return <PlanForm {...record} isDeleted={isDeleted} defaultValues={toPlanFormValues(record.plan)} />;
}
