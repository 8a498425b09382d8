import { useMemo } from 'react';

import { useDatabaseQuery } from '../../../commands/useDatabaseQuery';
import { loadMarkers } from '../../../database/dayMarkers';
import type { MarkersByMonth } from '../../../domain/agenda/dayMarkers';
import type { MonthNumber } from '../../../domain/agenda/months';
import { OVERSCAN_MONTH_COUNT } from './MonthList';

/** With this size, the first and the last mounted month are always in adjacent blocks. */
const BLOCK_MONTH_COUNT = OVERSCAN_MONTH_COUNT * 2;

function useBlockMarkers(month: MonthNumber): MarkersByMonth {
  const firstMonth = month - (month % BLOCK_MONTH_COUNT);
  return useDatabaseQuery(['markers', firstMonth], (database) =>
    loadMarkers(database, firstMonth, firstMonth + BLOCK_MONTH_COUNT - 1),
  );
}

/** Returns the markers of every month that `MonthList` mounts. Scrolling loads one block for every four months. */
export function useMonthMarkers(visibleMonth: MonthNumber): MarkersByMonth {
  const earlierMarkers = useBlockMarkers(visibleMonth - OVERSCAN_MONTH_COUNT);
  const laterMarkers = useBlockMarkers(visibleMonth + OVERSCAN_MONTH_COUNT);
  return useMemo(() => ({ ...earlierMarkers, ...laterMarkers }), [earlierMarkers, laterMarkers]);
}
