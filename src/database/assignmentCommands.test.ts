import * as v from 'valibot';

import { buildAssignment } from '../../test/builders';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import {
  assignmentFormSchema,
  toAssignmentFormValues,
  type AssignmentFormValues,
} from '../domain/assignments/assignmentForm';
import type { Assignment } from '../domain/model';
import type { SeriesScope } from '../domain/series';
import { toInstant } from '../domain/times';
import { deleteAssignment, restoreAssignments, saveAssignment } from './assignmentCommands';
import { completeAssignment, findAssignment, selectAssignments, upsertAssignments } from './assignments';
import type { Database } from './database';

const now = toInstant('2025-05-12', '08:00');
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function submitForm(original: Assignment, edits: Partial<AssignmentFormValues>, scope: SeriesScope = 'single') {
  const input = v.parse(assignmentFormSchema, { ...toAssignmentFormValues(original), ...edits });
  saveAssignment(database, { original, input, scope }, now);
}

function insertAssignment(overrides: Partial<Assignment>) {
  const assignment = buildAssignment(overrides);
  upsertAssignments(database, [assignment]);
  return assignment;
}

function listValues<Field extends keyof Assignment>(field: Field) {
  return selectAssignments(database, undefined).map((assignment) => assignment[field]);
}

describe('saving one assignment', () => {
  test('completing it sets doneAt to now', () => {
    submitForm(insertAssignment({}), { isDone: true });

    expect(listValues('doneAt')).toEqual([now]);
  });

  test('editing a completed one keeps doneAt', () => {
    submitForm(insertAssignment({ doneAt: 1000 }), { title: 'Essay' });

    expect(listValues('doneAt')).toEqual([1000]);
  });

  test('keeps a completion that happened while the form was open', () => {
    const original = insertAssignment({});
    completeAssignment(database, original.id, 1000);

    submitForm(original, { title: 'Essay' });

    expect(listValues('doneAt')).toEqual([1000]);
  });

  test('moving the deadline keeps the custom reminder', () => {
    submitForm(insertAssignment({ customReminderAt: now }), { deadline: toInstant('2025-06-01', '12:00') });

    expect(listValues('customReminderAt')).toEqual([now]);
  });

  test('stores no course when the selected one was deleted', () => {
    submitForm(buildAssignment({ courseId: 'deleted' }), {});

    expect(listValues('courseId')).toEqual([null]);
  });
});

describe('saving an imported assignment', () => {
  test.each<[string, Partial<AssignmentFormValues>, boolean]>([
    ['nothing', {}, false],
    ['the done state', { isDone: true }, false],
    ['an offset', { reminderOffsetsMinutes: [60] }, false],
    ['the custom reminder', { customReminderAt: now }, false],
    ['the title', { title: 'Essay' }, true],
    ['the deadline', { deadline: now }, true],
    ['the memo', { memo: '' }, true],
  ])('after changing %s with %j, isUserEdited is %s', (_description, edits, expectedValue) => {
    submitForm(insertAssignment({ importKey: 'uid', memo: 'Chapter 7\n' }), edits);

    expect(listValues('isUserEdited')).toEqual([expectedValue]);
  });

  test('its repeats have no importKey', () => {
    submitForm(insertAssignment({ importKey: 'uid' }), { repeat: 'weekly', repeatUntil: '2025-05-19' });

    expect(listValues('importKey')).toEqual(['uid', null]);
  });
});

describe('creating a series', () => {
  const weekly = { repeat: 'weekly', repeatUntil: '2025-05-26' } as const;

  test('stores one row per deadline with one seriesId', () => {
    submitForm(buildAssignment(), weekly);

    const [seriesId] = listValues('seriesId');
    expect(listValues('seriesId')).toEqual([expect.any(String), seriesId, seriesId]);
  });

  test('completes only the first assignment', () => {
    submitForm(buildAssignment(), { ...weekly, isDone: true });

    expect(listValues('doneAt')).toEqual([now, null, null]);
  });

  test('moves the custom reminder with each deadline', () => {
    submitForm(buildAssignment(), { ...weekly, customReminderAt: toInstant('2025-05-11', '18:00') });

    expect(listValues('customReminderAt').at(-1)).toBe(toInstant('2025-05-25', '18:00'));
  });

  test('a repeat that adds nothing makes no series', () => {
    submitForm(buildAssignment(), { repeat: 'weekly', repeatUntil: '2025-05-18' });

    expect(listValues('seriesId')).toEqual([null]);
  });
});

describe('the second of three assignments in a series', () => {
  const first = buildAssignment({ title: 'Quiz', seriesId: 'series', deadline: toInstant('2025-05-12', '10:40') });
  const second = { ...first, id: 'second', deadline: toInstant('2025-05-16', '09:00') };
  const third = { ...first, id: 'third', deadline: toInstant('2025-05-19', '10:40'), memo: 'Unit 3' };

  beforeEach(() => upsertAssignments(database, [first, second, third]));

  test('the scope single changes only it', () => {
    submitForm(second, { title: 'Test' }, 'single');

    expect(listValues('title')).toEqual(['Quiz', 'Test', 'Quiz']);
  });

  test('the scope following changes it and the third', () => {
    submitForm(second, { title: 'Test' }, 'following');

    expect(listValues('title')).toEqual(['Quiz', 'Test', 'Test']);
  });

  test('the third keeps the fields that were not edited', () => {
    submitForm(second, { title: 'Test' }, 'following');

    expect(findAssignment(database, 'third')).toMatchObject({ memo: 'Unit 3', deadline: third.deadline });
  });

  test('completion never applies to the third', () => {
    submitForm(second, { title: 'Test', isDone: true }, 'following');

    expect(listValues('doneAt')).toEqual([null, now, null]);
  });

  test('a new date moves the third by the same number of days, at its own time', () => {
    submitForm(second, { deadline: toInstant('2025-05-17', '09:00') }, 'following');

    expect(findAssignment(database, 'third')?.deadline).toBe(toInstant('2025-05-20', '10:40'));
  });

  test('a new time applies to the third, on its own date', () => {
    submitForm(second, { deadline: toInstant('2025-05-16', '23:59') }, 'following');

    expect(findAssignment(database, 'third')?.deadline).toBe(toInstant('2025-05-19', '23:59'));
  });

  test('a new custom reminder keeps its distance from the third deadline', () => {
    submitForm(second, { customReminderAt: toInstant('2025-05-15', '18:00') }, 'following');

    expect(findAssignment(database, 'third')?.customReminderAt).toBe(toInstant('2025-05-18', '18:00'));
  });

  test.each([
    ['single', [first.id, 'third']],
    ['following', [first.id]],
  ] as const)('deleting it with the scope %s leaves the others', (scope, expectedIds) => {
    deleteAssignment(database, 'second', scope);

    expect(listValues('id')).toEqual(expectedIds);
  });

  test('restoring the deleted assignments reproduces every row', () => {
    const expectedRows = selectAssignments(database, undefined);

    restoreAssignments(database, deleteAssignment(database, 'second', 'following'));

    expect(selectAssignments(database, undefined)).toEqual(expectedRows);
  });
});

test('restoring an assignment whose course was deleted unlinks it', () => {
  restoreAssignments(database, [buildAssignment({ courseId: 'deleted' })]);

  expect(listValues('courseId')).toEqual([null]);
});
