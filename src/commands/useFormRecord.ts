import { useId, useState } from 'react';

import type { Database } from '../database/database';
import { useDatabaseQuery } from './useDatabaseQuery';

export type FormRecord<Data> = {
  /** What `read` returned when the form opened. Null means that the record was already deleted. */
  record: Data | null;
  /** True while `read` returns null. */
  isDeleted: boolean;
};

/** `record` never changes, so a later commit cannot unmount the form and discard its typed text. */
export function useFormRecord<Data extends object>(read: (database: Database) => Data | null): FormRecord<Data> {
  const storedRecord = useDatabaseQuery(['formRecord', useId()], read);
  const [record] = useState(storedRecord);
  return { record, isDeleted: storedRecord === null };
}
