import { valibotResolver } from '@hookform/resolvers/valibot';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { PLAN_CATEGORIES, type Plan, type PlanCategory } from '../../../domain/model';
import { moveRepeatWeekday, planFormSchema, type PlanFormValues } from '../../../domain/plans/planForm';
import { getPlanDateRange } from '../../../domain/plans/plans';
import type { PlanSchedule } from '../../../domain/plans/planSchedule';
import { applyTemplate } from '../../../domain/plans/planTemplates';
import { useLocalization } from '../../../i18n/I18nProvider';
import { useToday } from '../../../services/NowProvider';
import { CardContent } from '../../../ui/Card';
import { ChipGroup } from '../../../ui/Chip';
import { FormField, FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { MemoSection } from '../../../ui/form/MemoSection';
import { FormSection } from '../../../ui/FormSection';
import type { IconComponent } from '../../../ui/icon';
import { ListRow } from '../../../ui/ListRow';
import { OverlapNotice } from './OverlapNotice';
import type { PlanFormHandle } from './planFormHandle';
import { PlanTemplates } from './PlanTemplates';
import { ReminderSection } from './ReminderSection';
import { RepeatSection } from './RepeatSection';
import { ScheduleFields } from './ScheduleFields';
import { usePlanActions } from './usePlanActions';

type PlanFormProps = {
  defaultValues: PlanFormValues;
  /** Null for a new plan. */
  plan: Plan | null;
  followingPlans: readonly Plan[];
  isDeleted: boolean;
};

const ICON_BY_CATEGORY: Record<PlanCategory, IconComponent> = {
  partTimeWork: Briefcase,
  club: Flag,
  friends: Users,
  other: Ellipsis,
};

export function PlanForm({ defaultValues, plan, followingPlans, isDeleted }: PlanFormProps): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const form: PlanFormHandle = useForm({ resolver: valibotResolver(planFormSchema), defaultValues });
  const { control } = form;
  const lastPlan = followingPlans.at(-1);
  const { savePlan, deletePlan } = usePlanActions(plan, lastPlan !== undefined);

  function changeSchedule(schedule: PlanSchedule): void {
    const values = form.getValues();
    const repeat = moveRepeatWeekday(values.repeat, values.schedule.startDate, schedule.startDate);
    form.setValue('schedule', schedule, { shouldDirty: true });
    form.setValue('repeat', repeat, { shouldDirty: true });
    void form.trigger(['schedule', 'repeat']);
  }

  function selectTemplate(template: Plan): void {
    form.reset(applyTemplate(form.getValues(), template), { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={t(plan === null ? 'plans.form.createTitle' : 'plans.form.editTitle')}
      form={form}
      onSubmit={savePlan}
      deleteAction={plan === null ? undefined : { label: t('plans.form.delete'), onDelete: () => deletePlan(plan.id) }}
      deletionNotice={
        isDeleted ? { title: t('plans.form.notFoundTitle'), message: t('common.saveToRestore') } : undefined
      }
    >
      <FormSection>
        <FormTextField
          control={control}
          name="title"
          nextName="location"
          variant="title"
          label={t('plans.form.title')}
          placeholder={t('plans.form.titlePlaceholder')}
          autoFocus={plan === null}
        />
        {plan === null && <PlanTemplates onSelect={selectTemplate} />}
        <FormField
          control={control}
          name="category"
          render={(field) => (
            <CardContent>
              <ChipGroup
                {...field}
                label={t('plans.form.category')}
                options={PLAN_CATEGORIES.map((value) => ({
                  value,
                  label: t(`plans.categories.${value}`),
                  icon: ICON_BY_CATEGORY[value],
                }))}
              />
            </CardContent>
          )}
        />
        <FormTextField
          control={control}
          name="location"
          variant="inline"
          label={t('plans.form.location')}
          placeholder={t('common.optional')}
        />
      </FormSection>

      <FormSection label={t('plans.form.when')}>
        <FormField
          control={control}
          name="schedule"
          render={({ value }) => <ScheduleFields value={value} onChange={changeSchedule} />}
        />
        <OverlapNotice form={form} plan={plan} />
        {lastPlan !== undefined && (
          <ListRow
            icon={Repeat}
            title={t('plans.form.followingCount', {
              count: followingPlans.length,
              date: format.shortDate(getPlanDateRange(lastPlan.timing).from, today),
            })}
          />
        )}
      </FormSection>
      {lastPlan === undefined && <RepeatSection form={form} />}

      <ReminderSection form={form} />

      <MemoSection placeholder={t('plans.form.memoPlaceholder')} />
    </FormScreen>
  );
}
