import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useStore } from '../../../commands/StoreProvider';
import { loadAgenda } from '../../../database/agenda';
import type { Database } from '../../../database/database';
import type { Plan } from '../../../domain/model';
import { listOccurrences } from '../../../domain/plans/planForm';
import { getOverlapSearchRange, listPlanOverlaps, type PlanOverlap } from '../../../domain/plans/planOverlaps';
import { isScheduleOrdered, toTiming, type PlanSchedule } from '../../../domain/plans/planSchedule';
import { toLocalDate, toTimeOfDay } from '../../../domain/times';
import { useLocalization } from '../../../i18n/I18nProvider';
import { FieldError } from '../../../ui/form/FieldError';
import type { PlanFormHandle } from './planFormHandle';

function loadOverlaps(database: Database, occurrences: PlanSchedule[], editedPlan: Plan | null): PlanOverlap[] {
  const range = getOverlapSearchRange(occurrences);
  if (range === null) return [];
  const { sessions, plans } = loadAgenda(database, range);
  return listPlanOverlaps(occurrences.filter(isScheduleOrdered).map(toTiming), {
    sessions,
    plans: plans.filter(({ id }) => id !== editedPlan?.id),
  });
}

export function OverlapNotice({ form, plan }: { form: PlanFormHandle; plan: Plan | null }): ReactElement | null {
  const { t, format } = useLocalization();
  const { database } = useStore();
  const [schedule, repeat] = useWatch({ control: form.control, name: ['schedule', 'repeat'] });
  // A query that refreshes on commit would report the saved plan as overlapping itself while the form closes.
  const [overlap, ...otherOverlaps] = useMemo(
    () => loadOverlaps(database, listOccurrences(schedule, repeat), plan),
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
