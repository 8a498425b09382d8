import { upsertAssignments } from '../../src/database/assignments';
import { runTransaction, type Database } from '../../src/database/database';
import { deleteAllData } from '../../src/database/deleteAllData';
import { upsertPlans } from '../../src/database/plans';
import { insertTimetable } from '../../src/database/timetables';
import type { LocalDate } from '../../src/domain/dates';
import { toLocalDate, type Instant } from '../../src/domain/times';
import { buildTimetable } from '../../test/builders';
import { buildCrowdedSample, buildLongTextSample, buildSingleItemSample } from './edgeCaseSamples';
import { buildOverlappingSample } from './overlappingSample';
import type { SampleData } from './sampleData';
import { buildSemesterSample } from './semesterSample';

const SAMPLE_BUILDERS: Record<string, (today: LocalDate) => SampleData> = {
  empty: () => ({ timetables: [], assignments: [], plans: [] }),
  semester: (today) => buildSemesterSample(today, 6),
  beforeTerm: (today) => buildSemesterSample(today, 0),
  holiday: (today) => buildSemesterSample(today, 9),
  afterTerm: (today) => buildSemesterSample(today, 19),
  emptyTimetable: () => ({ timetables: [buildTimetable({ title: 'Sample semester' })], assignments: [], plans: [] }),
  singleItem: buildSingleItemSample,
  crowded: buildCrowdedSample,
  overlapping: buildOverlappingSample,
  longText: (today) => buildLongTextSample(today, 'Interdisciplinary Perspectives on Electromagnetism '),
  longJapaneseText: (today) => buildLongTextSample(today, '国際比較文化論と情報社会のデータサイエンス演習'),
};

/** Replaces all stored data with the sample `name`, dated around `now`. */
export function loadSampleData(database: Database, name: string, now: Instant): void {
  const buildSample = SAMPLE_BUILDERS[name];
  if (buildSample === undefined) {
    throw new RangeError(`name must be one of ${Object.keys(SAMPLE_BUILDERS).join(', ')}, received ${name}`);
  }
  const { timetables, assignments, plans } = buildSample(toLocalDate(now));
  runTransaction(database, () => {
    deleteAllData(database);
    for (const timetable of timetables) insertTimetable(database, timetable);
    upsertAssignments(database, assignments);
    upsertPlans(database, plans);
  });
}
