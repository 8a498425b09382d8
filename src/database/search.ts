import { and, desc, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { AssignmentWithCourse, Course, Plan } from '../domain/model';
import { normalizeSearchText } from '../domain/text';
import { toLocalDate, type Instant } from '../domain/times';
import { buildAssignmentQuery } from './assignments';
import type { Database } from './database';
import { toPlan } from './plans';
import { assignments, courses, plans, timetables } from './schema';

export const MAX_SEARCH_RESULT_COUNT = 20;

/** Bounds the size of the SQL expression when a long text is pasted. */
const MAX_TERM_COUNT = 12;

export type CourseSearchResult = Pick<Course, 'id' | 'name' | 'room' | 'instructor' | 'color'> & {
  timetableTitle: string;
};

/** `items` holds the MAX_SEARCH_RESULT_COUNT most relevant matches. */
export type SearchMatches<Item> = { items: Item[]; hasMore: boolean };

export type SearchResults = {
  courses: SearchMatches<CourseSearchResult>;
  assignments: SearchMatches<AssignmentWithCourse>;
  plans: SearchMatches<Plan>;
};

/** `instr` has no wildcards, so `%` and `_` in `terms` match only themselves. */
function containsTerms(text: SQLWrapper, terms: readonly string[]): SQL {
  return sql`${and(...terms.map((term) => sql`instr(${text}, ${term}) > 0`))}`;
}

/** The title is the first line of `searchText`. */
function orderTitleMatchesFirst(searchText: SQLWrapper, terms: readonly string[]): SQL {
  return desc(containsTerms(sql`substr(${searchText}, 1, instr(${searchText} || char(10), char(10)))`, terms));
}

function limitMatches<Item>(rows: Item[]): SearchMatches<Item> {
  return { items: rows.slice(0, MAX_SEARCH_RESULT_COUNT), hasMore: rows.length > MAX_SEARCH_RESULT_COUNT };
}

function searchCourses(database: Database, terms: readonly string[]): CourseSearchResult[] {
  const { id, name, room, instructor, color, searchText } = courses;
  return database
    .select({ id, name, room, instructor, color, timetableTitle: timetables.title })
    .from(courses)
    .innerJoin(timetables, eq(timetables.id, courses.timetableId))
    .where(containsTerms(searchText, terms))
    .orderBy(orderTitleMatchesFirst(searchText, terms), desc(timetables.isActive), desc(timetables.createdAt), name)
    .limit(MAX_SEARCH_RESULT_COUNT + 1)
    .all();
}

function searchAssignments(database: Database, terms: readonly string[], now: Instant): AssignmentWithCourse[] {
  const { searchText, doneAt, deadline } = assignments;
  return buildAssignmentQuery(database)
    .where(containsTerms(searchText, terms))
    .orderBy(orderTitleMatchesFirst(searchText, terms), isNotNull(doneAt), sql`abs(${deadline} - ${now})`)
    .limit(MAX_SEARCH_RESULT_COUNT + 1)
    .all();
}

function searchPlans(database: Database, terms: readonly string[], now: Instant): Plan[] {
  const start = sql`coalesce(${plans.startAt}, unixepoch(${plans.startDate}) * 1000)`;
  const hasEnded = sql`coalesce(${plans.endAt} < ${now}, ${plans.endDate} < ${toLocalDate(now)})`;
  return database
    .select()
    .from(plans)
    .where(containsTerms(plans.searchText, terms))
    .orderBy(orderTitleMatchesFirst(plans.searchText, terms), hasEnded, sql`abs(${start} - ${now})`)
    .limit(MAX_SEARCH_RESULT_COUNT + 1)
    .all()
    .map(toPlan);
}

/**
 * Finds the records that contain every word of `query`, or returns null when `query` has none. Title matches are first;
 * then the active timetable's courses, incomplete assignments and plans that have not ended; then the dates
 * nearest to `now`.
 */
export function searchRecords(database: Database, query: string, now: Instant): SearchResults | null {
  const terms = normalizeSearchText(query).match(/\S+/g)?.slice(0, MAX_TERM_COUNT);
  if (terms === undefined) return null;
  return {
    courses: limitMatches(searchCourses(database, terms)),
    assignments: limitMatches(searchAssignments(database, terms, now)),
    plans: limitMatches(searchPlans(database, terms, now)),
  };
}
