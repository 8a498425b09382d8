import { buildAssignment } from '../../../test/builders';
import { toInstant } from '../times';
import { groupAssignments } from './assignmentGroups';

const now = toInstant('2025-05-12', '10:00');

test.each([
  ['2025-05-12', '09:59', 'overdue'],
  ['2025-05-12', '10:00', 'today'],
  ['2025-05-12', '23:59', 'today'],
  ['2025-05-13', '00:00', 'nextSevenDays'],
  ['2025-05-19', '23:59', 'nextSevenDays'],
  ['2025-05-20', '00:00', 'later'],
] as const)('an incomplete assignment due %s %s is in the group %s', (date, time, expectedKind) => {
  const assignment = buildAssignment({ deadline: toInstant(date, time) });

  expect(groupAssignments([assignment], now)).toEqual([{ kind: expectedKind, assignments: [assignment] }]);
});

test.each([
  ['2025-05-11', '23:59', 'earlier'],
  ['2025-05-12', '00:00', 'today'],
] as const)('a completed assignment due %s %s is in the group %s', (date, time, expectedKind) => {
  const assignment = buildAssignment({ deadline: toInstant(date, time), doneAt: now });

  expect(groupAssignments([assignment], now)[0]?.kind).toBe(expectedKind);
});

test('overdue assignments are first and earlier ones are last', () => {
  const yesterday = toInstant('2025-05-11', '12:00');
  const assignments = [
    buildAssignment({ deadline: yesterday, doneAt: now }),
    buildAssignment({ deadline: now }),
    buildAssignment({ deadline: yesterday }),
  ];

  expect(groupAssignments(assignments, now).map(({ kind }) => kind)).toEqual(['overdue', 'today', 'earlier']);
});
