import { findAssignment } from '../../database/assignments';
import type { Database } from '../../database/database';
import { findPlan } from '../../database/plans';
import { findTimetableByCourseId } from '../../database/timetables';
import type { ReminderOwnerType } from '../../domain/model';
import type { NotificationPayload } from '../../domain/reminders/payload';

export type NotificationTarget = { ownerType: ReminderOwnerType; ownerId: string; isDeleted: boolean };

/** Returns null for a notification that belongs to no record. */
export function findNotificationTarget(
  database: Database,
  payload: NotificationPayload | null,
): NotificationTarget | null {
  switch (payload?.kind) {
    case 'session':
    case 'weeklySession': {
      const ownerId = payload.courseId;
      return { ownerType: 'course', ownerId, isDeleted: findTimetableByCourseId(database, ownerId) === null };
    }
    case 'assignment': {
      const ownerId = payload.assignmentId;
      return { ownerType: 'assignment', ownerId, isDeleted: findAssignment(database, ownerId) === null };
    }
    case 'plan':
      return { ownerType: 'plan', ownerId: payload.planId, isDeleted: findPlan(database, payload.planId) === null };
    default:
      return null;
  }
}
