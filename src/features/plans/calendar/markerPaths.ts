import { hasMarker, type MarkerKind, type MarkerMask } from '../../../domain/agenda/dayMarkers';
import type { MonthLayout } from '../../../domain/agenda/months';
import { DAY_CIRCLE_SIZE, getDayCenter, type Point } from './monthGeometry';

export const DOT_KINDS = ['session', 'deadline', 'plan'] as const;
export const DOT_SIZE = 6;

const DOT_PITCH = 9;
const DOT_OFFSET = DAY_CIRCLE_SIZE / 2 + 4;
const RING_RADIUS = DAY_CIRCLE_SIZE / 2 - 1;

/** A round line cap turns this very short line into a disc as wide as the stroke. */
function buildDisc({ left, top }: Point): string {
  return `M${left} ${top}h0.01`;
}

function buildRing({ left, top }: Point): string {
  const arc = `a${RING_RADIUS} ${RING_RADIUS} 0 1 0`;
  return `M${left - RING_RADIUS} ${top}${arc} ${RING_RADIUS * 2} 0${arc} ${-RING_RADIUS * 2} 0`;
}

/** Returns one SVG path for each marker kind. The holidays of one week that follow each other join into a band. */
export function buildMarkerPaths(
  masks: readonly MarkerMask[],
  layout: MonthLayout,
  width: number,
): Record<MarkerKind, string> {
  const paths = { session: '', deadline: '', plan: '', holiday: '', substituteDay: '' };
  let bandTop: number | null = null;

  masks.forEach((mask, index) => {
    const center = getDayCenter(layout, index + 1, width);
    const isHoliday = hasMarker(mask, 'holiday');
    if (isHoliday) paths.holiday += bandTop === center.top ? `H${center.left}` : buildDisc(center);
    bandTop = isHoliday ? center.top : null;

    if (hasMarker(mask, 'substituteDay')) paths.substituteDay += buildRing(center);

    const dotKinds = DOT_KINDS.filter((kind) => hasMarker(mask, kind));
    dotKinds.forEach((kind, dotIndex) => {
      const left = center.left + (dotIndex - (dotKinds.length - 1) / 2) * DOT_PITCH;
      paths[kind] += buildDisc({ left, top: center.top + DOT_OFFSET });
    });
  });
  return paths;
}
