/** Positions the periods and entries of a week on one linear time axis. All lengths are in points. */
import type { NonEmptyList } from '../../domain/collections';
import type { GridDay, GridEntry } from '../../domain/timetables/gridWeek';
import {
  doTimeRangesOverlap,
  getDurationMinutes,
  toMinuteOfDay,
  type TimeOfDay,
  type TimeRange,
} from '../../domain/times';

const MIN_BLOCK_HEIGHT = 44;
const MIN_PERIOD_HEIGHT = 60;
/** Blocks that share a column are narrow, so their text needs more height. */
const MIN_POINTS_PER_MINUTE_WITH_OVERLAPS = 1.15;
const MAX_PERIOD_HEIGHT = 132;
/** A shorter period does not stretch the axis further. */
const MIN_SCALING_PERIOD_MINUTES = 30;
const MIN_COLUMN_WIDTH = 60;
/** Of an equal share. It leaves some width for the days with overlaps on a narrow screen. */
const MAX_COLUMN_SHARE = 0.9;
const MIN_LANE_WIDTH = 28;
/** Two entries always share a column, however narrow it is. */
const MIN_LANE_CAPACITY = 2;
const MAX_COLUMN_WEIGHT = 3;

export type Extent = { top: number; height: number };

export type Frame = Extent & { left: number; width: number };

export type TimeAxis = { startMinute: number; pointsPerMinute: number; height: number };

/** `frame.left` is relative to the column. A block with several entries stands for those that have no lane. */
export type GridBlock = { frame: Frame; entries: NonEmptyList<GridEntry> };

export type GridCell = Extent & { period: number; isFree: boolean };

export type GridColumn = { day: GridDay; width: number; cells: GridCell[]; blocks: GridBlock[] };

export type GridLayout = { axis: TimeAxis; columns: GridColumn[] };

/** `height` is the visible height; a longer day exceeds it. */
export type GridViewport = { width: number; height: number; fontScale: number };

type LaneItem = Extent & { entry: GridEntry; laneIndex: number };

export function getTimeOffset({ startMinute, pointsPerMinute }: TimeAxis, time: TimeOfDay): number {
  return (toMinuteOfDay(time) - startMinute) * pointsPerMinute;
}

export function getExtent(axis: TimeAxis, range: TimeRange): Extent {
  return { top: getTimeOffset(axis, range.startTime), height: getDurationMinutes(range) * axis.pointsPerMinute };
}

export function layOutGrid(
  days: readonly GridDay[],
  periods: readonly TimeRange[],
  viewport: GridViewport,
): GridLayout {
  const axis = buildTimeAxis(days, periods, viewport);
  const clustersByDay = days.map((day) => buildClusters(day.entries, axis));
  const widths = distributeWidth(
    viewport.width,
    clustersByDay.map((clusters) => Math.max(1, ...clusters.map(countLanes))),
  );
  const columns = days.map((day, index) => {
    const width = widths[index] ?? 0;
    return {
      day,
      width,
      cells: periods.map((range, periodIndex) => ({
        ...getExtent(axis, range),
        period: periodIndex + 1,
        isFree: !day.entries.some((entry) => doTimeRangesOverlap(entry, range)),
      })),
      blocks: (clustersByDay[index] ?? []).flatMap((cluster) => layOutCluster(cluster, width)),
    };
  });
  const blockBottoms = columns.flatMap(({ blocks }) => blocks.map(({ frame }) => getBottom(frame)));
  return { axis: { ...axis, height: Math.max(axis.height, ...blockBottoms) }, columns };
}

function getBottom({ top, height }: Extent): number {
  return top + height;
}

/** The tolerance absorbs floating-point error, so that back-to-back entries do not overlap. */
function endsBefore(first: Extent, second: Extent): boolean {
  return getBottom(first) <= second.top + 0.01;
}

function hasOverlap({ entries }: GridDay): boolean {
  return entries.some((entry, index) => entries.slice(index + 1).some((other) => doTimeRangesOverlap(entry, other)));
}

function buildTimeAxis(days: readonly GridDay[], periods: readonly TimeRange[], viewport: GridViewport): TimeAxis {
  const ranges = [...periods, ...days.flatMap((day) => day.entries)];
  const startMinute = Math.min(...ranges.map((range) => toMinuteOfDay(range.startTime)));
  const spanMinutes = Math.max(...ranges.map((range) => toMinuteOfDay(range.endTime))) - startMinute;
  const periodMinutes = Math.max(Math.min(...periods.map(getDurationMinutes)), MIN_SCALING_PERIOD_MINUTES);
  const fittingScale = Math.min(viewport.height / spanMinutes, MAX_PERIOD_HEIGHT / periodMinutes);
  const readableScale = Math.max(
    MIN_PERIOD_HEIGHT / periodMinutes,
    days.some(hasOverlap) ? MIN_POINTS_PER_MINUTE_WITH_OVERLAPS : 0,
  );
  const pointsPerMinute = Math.max(fittingScale, readableScale * viewport.fontScale);
  return { startMinute, pointsPerMinute, height: spanMinutes * pointsPerMinute };
}

/** A cluster is a maximal run of entries that overlap on screen. Each entry takes the first free lane. */
function buildClusters(entries: readonly GridEntry[], axis: TimeAxis): LaneItem[][] {
  const items = entries
    .map((entry) => {
      const { top, height } = getExtent(axis, entry);
      return { entry, top, height: Math.max(height, MIN_BLOCK_HEIGHT), laneIndex: 0 };
    })
    .sort((first, second) => first.top - second.top || second.height - first.height);

  const clusters: LaneItem[][] = [];
  for (const item of items) {
    const cluster = clusters.at(-1) ?? [];
    const occupiedLanes = cluster.filter((other) => !endsBefore(other, item)).map((other) => other.laneIndex);
    while (occupiedLanes.includes(item.laneIndex)) item.laneIndex += 1;
    if (occupiedLanes.length === 0) clusters.push([item]);
    else cluster.push(item);
  }
  return clusters;
}

function countLanes(cluster: readonly LaneItem[]): number {
  return Math.max(...cluster.map((item) => item.laneIndex)) + 1;
}

/** A day with more lanes is wider, as far as the other days keep `MIN_COLUMN_WIDTH`. */
function distributeWidth(totalWidth: number, laneCounts: readonly number[]): number[] {
  const extraWeights = laneCounts.map((laneCount) => Math.min(laneCount, MAX_COLUMN_WEIGHT) - 1);
  const totalExtraWeight = extraWeights.reduce((total, weight) => total + weight, 0);
  const equalWidth = totalWidth / laneCounts.length;
  if (totalExtraWeight === 0) return laneCounts.map(() => equalWidth);

  // An extra lane counts as half a column, because it is needed for part of the day only.
  const proportionalWidth = totalWidth / (laneCounts.length + totalExtraWeight / 2);
  const baseWidth = Math.max(proportionalWidth, Math.min(MIN_COLUMN_WIDTH, equalWidth * MAX_COLUMN_SHARE));
  const widthPerExtraLane = (totalWidth - baseWidth * laneCounts.length) / totalExtraWeight;
  return extraWeights.map((weight) => baseWidth + weight * widthPerExtraLane);
}

function layOutCluster(cluster: readonly LaneItem[], columnWidth: number): GridBlock[] {
  const laneCapacity = Math.max(MIN_LANE_CAPACITY, Math.floor(columnWidth / MIN_LANE_WIDTH));
  const laneCount = Math.min(countLanes(cluster), laneCapacity);
  const width = columnWidth / laneCount;

  const blocks: GridBlock[] = [];
  let lastLaneBlock: GridBlock | undefined;
  for (const item of cluster) {
    const isInLastLane = item.laneIndex >= laneCount - 1;
    if (isInLastLane && lastLaneBlock !== undefined && !endsBefore(lastLaneBlock.frame, item)) {
      lastLaneBlock.entries.push(item.entry);
      lastLaneBlock.frame.height = Math.max(getBottom(lastLaneBlock.frame), getBottom(item)) - lastLaneBlock.frame.top;
      continue;
    }
    const left = Math.min(item.laneIndex, laneCount - 1) * width;
    const block: GridBlock = { frame: { top: item.top, height: item.height, left, width }, entries: [item.entry] };
    blocks.push(block);
    if (isInLastLane) lastLaneBlock = block;
  }
  return blocks;
}
