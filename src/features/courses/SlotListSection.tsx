import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import type { CourseEditPreview } from '../../domain/courses/courseEditPreview';
import type { CourseSlot, Timetable } from '../../domain/model';
import { resolveSlotTime } from '../../domain/periods';
import { useLocalization, useTranslation } from '../../i18n/I18nProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../services/NowProvider';
import { FormSection } from '../../ui/FormSection';
import { ListRow } from '../../ui/ListRow';
import { describePeriods, describeSlotKind, describeWeeks } from './describeSlot';
import { SlotConflictMessage } from './SlotConflictMessage';

type SlotListSectionProps = {
  timetable: Timetable;
  courseId: string;
  preview: CourseEditPreview;
  /** Receives null to add a slot. */
  onEditSlot: (slotId: string | null) => void;
  /** The error of the list as a whole. */
  children: ReactNode;
};

export function SlotListSection({
  timetable,
  courseId,
  preview,
  onEditSlot,
  children,
}: SlotListSectionProps): ReactElement {
  const { t } = useTranslation();
  const { slots, conflicts, retiresSlot, transfersOverrides } = preview;
  const notes = [retiresSlot && t('courses.historyKept'), transfersOverrides && t('courses.overridesTransferred')];
  return (
    <FormSection label={t('courses.when')} footnote={notes.filter(Boolean).join('\n') || undefined}>
      {slots.map((slot) => (
        <Fragment key={slot.id}>
          <SlotRow slot={slot} timetable={timetable} onPress={() => onEditSlot(slot.id)} />
          <SlotConflictMessage conflict={conflicts.find(({ slotId }) => slotId === slot.id)} courseId={courseId} />
        </Fragment>
      ))}
      <ListRow
        icon={Plus}
        tone="accent"
        title={t(slots.length === 0 ? 'courses.addFirstSlot' : 'courses.addSlot')}
        onPress={() => onEditSlot(null)}
      />
      {children}
    </FormSection>
  );
}

type SlotRowProps = { slot: CourseSlot; timetable: Timetable; onPress: () => void };

function SlotRow({ slot, timetable, onPress }: SlotRowProps): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const today = useToday();
  const { recurrence, time } = slot;
  const isWeekly = recurrence.kind === 'weekly';
  const title = joinDetails([
    isWeekly ? format.weekday(recurrence.weekday, 'long') : format.weekdayDate(recurrence.date, today),
    describePeriods(localization, time),
    describeSlotKind(localization, slot),
  ]);
  const subtitle = joinDetails([
    format.timeRange(resolveSlotTime(time, timetable.periods)),
    isWeekly && describeWeeks(localization, recurrence.weekNumbers, timetable.term),
    slot.room,
    !slot.notify && t('courses.slot.reminderOff'),
  ]);
  return <ListRow title={title} subtitle={subtitle} hasChevron onPress={onPress} />;
}
