import type { Session } from '../../domain/sessions';
import type { Localization } from '../../i18n/createLocalization';
import { joinDetails } from '../../i18n/joinDetails';
import { describeSlotKind } from '../courses/describeSlot';

/** The label, the room and every change of `session`, such as "Lab · Room changed to C3 · Moved from Mon 12 May". */
export function describeSession(localization: Localization, session: Session): string {
  const { t, format } = localization;
  const { override, room } = session;
  const kind = describeSlotKind(localization, session.slot);
  if (session.isCancelled) return joinDetails([kind, t('sessions.cancelled')]);
  return joinDetails([
    kind,
    override?.room ? t('sessions.roomChanged', { room: override.room }) : room,
    override?.newDate
      ? t('sessions.movedFrom', { date: format.weekdayDate(session.scheduledDate) })
      : override?.time && t('sessions.timeChanged'),
  ]);
}
