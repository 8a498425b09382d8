import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { Database } from '../database/database';
import { useStore } from './StoreProvider';

/**
 * Reads synchronously on the first render and again after every commit. `queryKey` must include every input of `read`.
 * The result keeps its identity while its content is unchanged, provided that it consists of plain objects and arrays.
 */
export function useDatabaseQuery<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  read: (database: Database) => Data,
): Data {
  const { database } = useStore();
  const readData = (): Data => read(database);
  return useQuery({ queryKey, queryFn: readData, initialData: readData }).data as Data;
}
