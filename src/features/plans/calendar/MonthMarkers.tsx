import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MARKER_KINDS, type MarkerMask } from '../../../domain/agenda/dayMarkers';
import type { MonthLayout } from '../../../domain/agenda/months';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { buildMarkerPaths, DOT_SIZE } from './markerPaths';
import { DAY_CIRCLE_SIZE, MONTH_HEIGHT } from './monthGeometry';

type MonthMarkersProps = { masks: readonly MarkerMask[]; layout: MonthLayout; width: number };

const RING_STROKE_WIDTH = 1.5;

/** Draws all markers of a month as at most five paths, instead of one view for each dot. */
export const MonthMarkers = memo(function MonthMarkers({ masks, layout, width }: MonthMarkersProps): ReactElement {
  const { colors } = useTheme();
  const paths = buildMarkerPaths(masks, layout, width);
  const strokeByKind = {
    session: { stroke: colors.courseMarker, strokeWidth: DOT_SIZE },
    deadline: { stroke: colors.assignmentMarker, strokeWidth: DOT_SIZE },
    plan: { stroke: colors.planMarker, strokeWidth: DOT_SIZE },
    holiday: { stroke: colors.warningMuted, strokeWidth: DAY_CIRCLE_SIZE },
    substituteDay: { stroke: colors.warning, strokeWidth: RING_STROKE_WIDTH },
  };
  return (
    <Svg width={width} height={MONTH_HEIGHT} style={styles.canvas}>
      {MARKER_KINDS.filter((kind) => paths[kind] !== '').map((kind) => (
        <Path key={kind} d={paths[kind]} fill="none" strokeLinecap="round" {...strokeByKind[kind]} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({ canvas: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } });
