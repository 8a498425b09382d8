import type { CalendarFile, Occurrence, SkippedEvent } from '../calendar-file/types';
import type { DateRange, LocalDate } from '../dates';
import type { Assignment, CourseColor, Plan, Timetable } from '../model';
import type { TimeRange } from '../times';

export type GroupKind = 'course' | 'assignment' | 'plan' | 'holiday';

/** A timed occurrence within one day, which can become a session. `label` and `location` are not yet shortened. */
export type Meeting = TimeRange & {
  date: LocalDate;
  title: string;
  label: string;
  /** What only this meeting's title says, such as "Lecture 3: Enzymes". */
  topic: string;
  location: string;
  isExam: boolean;
  isCancelled: boolean;
};

/** A class that a deadline names. `key` is normalized like a course's `importKey`. */
export type CourseReference = { key: string; name: string };

/** `title` is the event's title without its course reference. */
export type ImportItem = {
  occurrence: Occurrence;
  title: string;
  meeting: Meeting | null;
  courseReference: CourseReference | null;
};

export type MeetingItem = ImportItem & { meeting: Meeting };

/** Events that the student accepts, renames or converts together. */
export type ImportGroup = {
  id: string;
  /** The `importKey` of the course that the group becomes. */
  courseKey: string;
  /** Empty for the group of deadlines, and for events without a title. */
  name: string;
  code: string | null;
  proposedKind: GroupKind;
  /** Empty for a class that only deadlines name. */
  items: ImportItem[];
};

export type CalendarAnalysis = {
  calendar: CalendarFile;
  range: DateRange;
  groups: ImportGroup[];
  /** The groups that meet at the same time as a group, by its id. A group with parallel components lists itself. */
  overlaps: Map<string, Set<ImportGroup>>;
  skippedEvents: SkippedEvent[];
  outsideRangeCount: number;
};

/** `excludedLabels` lists the components of a class, such as other groups' labs, that the student does not attend. */
export type GroupChoice = { isSelected: boolean; name: string; kind: GroupKind; excludedLabels: string[] };

/** Holds the groups that the student changed, by id. */
export type GroupChoices = ReadonlyMap<string, Partial<GroupChoice>>;

/** A selected group, with the name and the items that the student chose. */
export type ChosenGroup = ImportGroup & { kind: GroupKind; color: CourseColor };

/** The stored records that an import can match. `timetable` is null when the import creates one. */
export type StoredRecords = { timetable: Timetable | null; assignments: Assignment[]; plans: Plan[] };

/** Texts that an import stores, in the student's language. */
export type ImportTexts = { untitled: string; breakName: string; otherRooms: string };
