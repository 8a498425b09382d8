import { toInstant } from '../times';
import { getRemindedSessionKey, type SessionPayload } from './payload';

const mondayPayload: SessionPayload = {
  kind: 'weeklySession',
  courseId: 'course',
  slotId: 'slot',
  weekday: 1,
  offsetMinutes: 30,
};

test('a dated reminder names its own date, whenever it was delivered', () => {
  const payload: SessionPayload = { kind: 'session', courseId: 'course', slotId: 'slot', scheduledDate: '2025-05-12' };

  expect(getRemindedSessionKey(payload, toInstant('2025-05-15', '09:00')).scheduledDate).toBe('2025-05-12');
});

test.each([
  ['on the same day', '2025-05-12', '10:10'],
  ['before midnight, for a session after midnight', '2025-05-11', '23:40'],
  ['late, on the next day', '2025-05-13', '00:20'],
] as const)('a weekly reminder that is delivered %s names that Monday', (_description, date, time) => {
  expect(getRemindedSessionKey(mondayPayload, toInstant(date, time)).scheduledDate).toBe('2025-05-12');
});
