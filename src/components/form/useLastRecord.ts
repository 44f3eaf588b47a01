import { useState } from 'react';

import type { ReadResult } from '../../redux/catalogQueries';

/** Keeps the record after it has been deleted, so that a sync cannot unmount a form and lose its input. */
export function useLastRecord<Data>({ data }: ReadResult<Data | null>): Data | null {
  const [lastRecord, setLastRecord] = useState<Data | null>(null);
  if (data && data !== lastRecord) setLastRecord(data);
  return data ?? lastRecord;
}
