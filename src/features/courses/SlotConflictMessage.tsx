import type { ReactElement } from 'react';

import type { SlotConflict } from '../../domain/courses/slotConflicts';
import { useTranslation } from '../../i18n/I18nProvider';
import { FieldError } from '../../ui/form/FieldError';

/** `courseId` is the course that is being edited. */
type SlotConflictMessageProps = { conflict: SlotConflict | undefined; courseId: string };

export function SlotConflictMessage({ conflict, courseId }: SlotConflictMessageProps): ReactElement | null {
  const { t } = useTranslation();
  if (conflict === undefined) return null;
  const key = conflict.isBlocking ? 'courses.conflict' : 'courses.overlap';
  const message = conflict.course.id === courseId ? t(`${key}WithOwnSlot`) : t(key, { name: conflict.course.name });
  return <FieldError message={message} tone={conflict.isBlocking ? 'danger' : 'warning'} />;
}
