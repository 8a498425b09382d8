import { MARKER_BITS } from '../../../domain/agenda/dayMarkers';
import { buildMarkerPaths } from './markerPaths';

const WIDTH = 350;
const { session, plan, holiday } = MARKER_BITS;

test('two dots are centred below the number of their day', () => {
  const paths = buildMarkerPaths([session | plan], { firstColumn: 1, dayCount: 30, weekCount: 5 }, WIDTH);

  expect(paths).toMatchObject({ session: 'M70.5 37h0.01', deadline: '', plan: 'M79.5 37h0.01' });
});

test('a holiday band starts again in the next week', () => {
  const paths = buildMarkerPaths([holiday, holiday, holiday], { firstColumn: 5, dayCount: 31, weekCount: 6 }, WIDTH);

  expect(paths.holiday).toBe('M275 18h0.01H325M25 62h0.01');
});
