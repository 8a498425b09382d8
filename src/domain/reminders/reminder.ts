import type { AssignmentWithCourse, Plan, ReminderOwnerType } from '../model';
import type { Session } from '../sessions';
import type { Instant } from '../times';
import type { ReminderTrigger } from './triggers';

/** For a weekly trigger, `session` is the next session. */
export type ReminderSubject =
  | { ownerType: 'course'; session: Session }
  | { ownerType: 'assignment'; assignment: AssignmentWithCourse }
  | { ownerType: 'plan'; plan: Plan };

export type Reminder = ReminderSubject & {
  /** Derived from the owner and the occurrence, so submitting a reminder again replaces it. */
  id: string;
  ownerId: string;
  trigger: ReminderTrigger;
  /** For a weekly trigger, the next delivery. */
  fireAt: Instant;
};

/** Asks the user to open the app. It has the time and the owner type of the first reminder that does not fit. */
export type CoverageNotice = { fireAt: Instant; ownerType: ReminderOwnerType };

/** `reminders` is ordered nearest first. `coverageNotice` is null when every reminder fits. */
export type ReminderSelection = { reminders: Reminder[]; coverageNotice: CoverageNotice | null };

/** iOS silently drops requests beyond 64. */
export const MAX_PENDING_REQUEST_COUNT = 60;
