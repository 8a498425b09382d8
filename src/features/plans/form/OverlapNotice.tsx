import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useStore } from '../../../commands/StoreProvider';
import { loadPlanOverlaps } from '../../../database/agenda';
import type { Plan } from '../../../domain/model';
import { listOccurrences } from '../../../domain/plans/planForm';
import { toLocalDate, toTimeOfDay } from '../../../domain/times';
import { useLocalization } from '../../../i18n/I18nProvider';
import { FieldError } from '../../../ui/form/FieldError';
import type { PlanFormHandle } from './planFormHandle';

export function OverlapNotice({ form, plan }: { form: PlanFormHandle; plan: Plan | null }): ReactElement | null {
  const { t, format } = useLocalization();
  const { database } = useStore();
  const [schedule, repeat] = useWatch({ control: form.control, name: ['schedule', 'repeat'] });
  // A query that refreshes on commit would report the saved plan as overlapping itself while the form closes.
  const [overlap, ...otherOverlaps] = useMemo(
    () => loadPlanOverlaps(database, listOccurrences(schedule, repeat), plan),
    [database, schedule, repeat, plan],
  );
  if (overlap === undefined) return null;

  const date = toLocalDate(overlap.start);
  const times = format.timeRange({ startTime: toTimeOfDay(overlap.start), endTime: toTimeOfDay(overlap.end) });
  const values = {
    title: overlap.title,
    time: date === schedule.startDate ? times : format.compactList([format.weekdayDate(date), times]),
  };
  const message =
    otherOverlaps.length === 0
      ? t('plans.form.overlap', values)
      : t('plans.form.overlapWithOthers', { ...values, count: otherOverlaps.length });
  return <FieldError tone="warning" message={message} />;
}
