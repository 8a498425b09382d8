import { useState } from 'react';

import { useCommand } from '../../commands/useCommand';
import { useUndoOffer } from '../../commands/useUndoOffer';
import { backfillAttendance, revertAttendanceBackfill } from '../../database/attendanceCommands';
import { listSessionHistory, listUnrecordedSessions } from '../../domain/attendance/sessionHistory';
import { getSessionId, type Session } from '../../domain/sessions';
import { useTranslation } from '../../i18n/I18nProvider';
import { useToday } from '../../services/NowProvider';
import { useServices } from '../../services/ServicesProvider';
import { useCourseTimetable } from '../timetables/useTimetables';

type AttendanceBackfill = { sessions: Session[]; unrecordedCount: number; markAllAttended: () => void };

/** `sessions` are those unrecorded when the screen opened. A marked one stays listed, so its status can cycle further. */
export function useAttendanceBackfill(courseId: string | undefined): AttendanceBackfill {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const offerUndo = useUndoOffer();
  const runCommand = useCommand();
  const today = useToday();
  const timetable = useCourseTimetable(courseId);
  const unrecordedSessions = timetable === null ? [] : listUnrecordedSessions(timetable, today);
  const [initialSessionIds] = useState(() => new Set(unrecordedSessions.map(getSessionId)));
  const listedSessionIds = new Set([...initialSessionIds, ...unrecordedSessions.map(getSessionId)]);
  const history = timetable === null ? [] : listSessionHistory(timetable, today);

  function markAllAttended(): void {
    const result = runCommand((database, now) => backfillAttendance(database, unrecordedSessions, now));
    if (result.kind === 'failed') return;
    haptics.playSuccess();
    offerUndo(t('attendance.backfill.markedAll', { count: unrecordedSessions.length }), (database) =>
      revertAttendanceBackfill(database, unrecordedSessions),
    );
  }

  return {
    sessions: history.filter((session) => listedSessionIds.has(getSessionId(session))),
    unrecordedCount: unrecordedSessions.length,
    markAllAttended,
  };
}
