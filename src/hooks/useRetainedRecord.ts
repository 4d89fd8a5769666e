import { useState } from 'react';
import { findById } from '../diary';

/** Returns the current record. After its deletion, returns it as it was at mount, for the closing animation. */
export function useRetainedRecord<T extends { id: string }>(records: readonly T[], id?: string): T | undefined {
  const record = findById(records, id ?? null);
  const [initialRecord] = useState(record);
  return record ?? initialRecord;
}
