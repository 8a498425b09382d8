import type { Assignment, Plan, Timetable } from '../../src/domain/model';

export type SampleData = { timetables: Timetable[]; assignments: Assignment[]; plans: Plan[] };
