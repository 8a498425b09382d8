import * as v from 'valibot';

import { buildOptionalTextSchema, buildRequiredTextSchema, timeRangeSchema } from './validation';

const getFirstMessage = (schema, input) => v.safeParse(schema, input).issues?.[0].message;

test('40 supplementary-plane characters fit a limit of 40', () => {
  expect(getFirstMessage(buildRequiredTextSchema(40), '𠮷'.repeat(40))).toBeUndefined();
});

test('41 characters exceed a limit of 40', () => {
  expect(getFirstMessage(buildRequiredTextSchema(40), 'a'.repeat(41))).toBe('tooLong:40');
});

test('text is trimmed before it is counted', () => {
  expect(v.parse(buildRequiredTextSchema(4), '  Fall ')).toBe('Fall');
});

test('blank required text is rejected', () => {
  expect(getFirstMessage(buildRequiredTextSchema(40), '  ')).toBe('required');
});

test('blank optional text becomes null', () => {
  expect(v.parse(buildOptionalTextSchema(40), '  ')).toBeNull();
});

test('a time range that ends at its start is rejected', () => {
  expect(getFirstMessage(timeRangeSchema, { startTime: '09:00', endTime: '09:00' })).toBe('endNotAfterStart');
});
