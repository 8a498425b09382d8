import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { assignments, courses } from './schema';

/** What happens to the assignments of a deleted course. Kept ones become unlinked. */
export type AssignmentDeletionChoice = 'keep' | 'delete';

/** Foreign keys delete the slots, overrides and attendance records. */
export function deleteCourse(database: Database, courseId: string, assignmentChoice: AssignmentDeletionChoice): void {
  if (assignmentChoice === 'delete') database.delete(assignments).where(eq(assignments.courseId, courseId)).run();
  database.delete(courses).where(eq(courses.id, courseId)).run();
}
