import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { loadHomeItems, type HomeItems } from '../../database/homeItems';
import type { LocalDate } from '../../domain/dates';

export function useHomeItems(today: LocalDate): HomeItems {
  return useDatabaseQuery(['homeItems', today], (database) => loadHomeItems(database, today));
}
