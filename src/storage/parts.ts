// Splits collections into parts, the units that are stored under one key each.
import { toLocalMonth, type LocalDate } from '../diary';
import {
  COLLECTION_NAMES,
  isMonthlyCollection,
  RECORD_SCHEMAS,
  toCollections,
  type CollectionName,
  type Collections,
} from './collections';
import { InvalidDataError } from './errors';
import { getPartKey, type PartAddress } from './layout';
import type { StoredData } from './storedData';

/** Android cannot read back a value of 2 MB. 1,000 documents with the longest titles take 1.1 MB. */
const PAGE_SIZE = 1000;

interface Segment {
  segment: string;
  records: readonly unknown[];
}

export interface Part extends PartAddress, Segment {
  key: string;
}

function splitByMonth(records: readonly { date: LocalDate }[]): Segment[] {
  const segments: Segment[] = [];
  let startIndex = 0;
  for (let firstRecord = records[0]; firstRecord; firstRecord = records[startIndex]) {
    const month = toLocalMonth(firstRecord.date);
    const lastDate = `${month}-31`;
    let endIndex = startIndex + 1;
    while (endIndex < records.length && (records[endIndex]?.date ?? '') <= lastDate) {
      endIndex++;
    }
    segments.push({ segment: month, records: records.slice(startIndex, endIndex) });
    startIndex = endIndex;
  }
  return segments;
}

function splitByPage(records: readonly unknown[]): Segment[] {
  return Array.from({ length: Math.ceil(records.length / PAGE_SIZE) }, (_, pageIndex) => ({
    segment: String(pageIndex),
    records: records.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
  }));
}

function splitCollection(collections: Collections, name: CollectionName): Segment[] {
  return isMonthlyCollection(name) ? splitByMonth(collections[name]) : splitByPage(collections[name]);
}

function haveSameRecords(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

/** Reuses each of `previousParts` whose records are identical by reference. The other parts get keys of `revision`. */
export function splitIntoParts(data: StoredData, previousParts: readonly Part[], revision: number): Part[] {
  const collections = toCollections(data);
  return COLLECTION_NAMES.flatMap((collection) => {
    const previousBySegment = new Map(
      previousParts.filter((part) => part.collection === collection).map((part) => [part.segment, part]),
    );
    return splitCollection(collections, collection).map(({ segment, records }) => {
      const previous = previousBySegment.get(segment);
      return previous && haveSameRecords(previous.records, records)
        ? previous
        : { collection, segment, records, key: getPartKey({ collection, segment }, revision) };
    });
  });
}

/** Throws `InvalidDataError` when a record fails its schema. */
export function serializePart({ collection, key, records }: Part): string {
  const validRecords = records.map((record) => {
    const result = RECORD_SCHEMAS[collection].safeParse(record);
    if (!result.success) {
      throw new InvalidDataError(key, `invalid ${result.error.issues[0]?.path.join('.')}`);
    }
    return result.data;
  });
  return JSON.stringify(validRecords);
}
