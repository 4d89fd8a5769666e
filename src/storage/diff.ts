// Finds what a commit changes by reference identity, so that its cost follows the change and not the diary's size.
import { COLLECTION_NAMES, toCollections, type CollectionName, type RecordOf } from './collections';
import type { StoredData } from './storedData';

export interface Diff<T> {
  records: readonly T[];
  /** The records before `startIndex`, and from `endIndex` on, are the previous ones in their previous order. */
  startIndex: number;
  endIndex: number;
  /** An edited record is in both lists, in its new and in its previous version. */
  added: readonly T[];
  removed: readonly T[];
}

export type Diffs = { [Name in CollectionName]: Diff<RecordOf<Name>> };

export function hasChanges({ startIndex, endIndex, removed }: Diff<unknown>): boolean {
  return startIndex < endIndex || removed.length > 0;
}

function subtractRecords<T>(records: readonly T[], otherRecords: readonly T[]): readonly T[] {
  if (records.length === 0 || otherRecords.length === 0) {
    return records;
  }
  const excluded = new Set(otherRecords);
  return records.filter((record) => !excluded.has(record));
}

function diffRecords<T>(previous: readonly T[], records: readonly T[]): Diff<T> {
  if (previous === records) {
    return { records, startIndex: records.length, endIndex: records.length, added: [], removed: [] };
  }
  const sharedLength = Math.min(previous.length, records.length);
  let startIndex = 0;
  while (startIndex < sharedLength && previous[startIndex] === records[startIndex]) {
    startIndex++;
  }
  let endIndex = records.length;
  let previousEndIndex = previous.length;
  while (
    endIndex > startIndex &&
    previousEndIndex > startIndex &&
    previous[previousEndIndex - 1] === records[endIndex - 1]
  ) {
    endIndex--;
    previousEndIndex--;
  }
  const before = previous.slice(startIndex, previousEndIndex);
  const after = records.slice(startIndex, endIndex);
  return {
    records,
    startIndex,
    endIndex,
    added: subtractRecords(after, before),
    removed: subtractRecords(before, after),
  };
}

/** Without `previous`, every record counts as added. */
export function diffData(previous: StoredData | null, data: StoredData): Diffs {
  const previousCollections = previous && toCollections(previous);
  const collections = toCollections(data);
  const entries = COLLECTION_NAMES.map((name) => [
    name,
    diffRecords<unknown>(previousCollections?.[name] ?? [], collections[name]),
  ]);
  return Object.fromEntries(entries) as Diffs;
}
