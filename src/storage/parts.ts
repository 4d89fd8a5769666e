// Splits collections into parts, the units that are stored under one key each.
import { selectInRange, toLocalMonth, type LocalDate } from '../diary';
import { COLLECTION_NAMES, isMonthlyCollection, type CollectionName } from './collections';
import { hasChanges, type Diff, type Diffs } from './diff';
import { getPartKey, type PartAddress } from './layout';

/** Android cannot read back a value of 2 MB. 1,000 documents with the longest titles take 1.1 MB. */
const PAGE_SIZE = 1000;

export interface Part extends PartAddress {
  key: string;
  records: readonly unknown[];
}

type PartFactory = (segment: string, records: readonly unknown[]) => Part;

/** Splits only the months that `diff` touches. */
function splitByMonth(diff: Diff<{ date: LocalDate }>, previousParts: readonly Part[], createPart: PartFactory) {
  const touchedRecords = [...diff.records.slice(diff.startIndex, diff.endIndex), ...diff.removed];
  const touchedMonths = new Set(touchedRecords.map(({ date }) => toLocalMonth(date)));
  const touchedParts = [...touchedMonths].flatMap((month) => {
    const records = selectInRange(diff.records, { start: `${month}-01`, end: `${month}-31` });
    return records.length > 0 ? [createPart(month, records)] : [];
  });
  return previousParts.filter(({ segment }) => !touchedMonths.has(segment)).concat(touchedParts);
}

function splitByPage(records: readonly unknown[], createPart: PartFactory): Part[] {
  return Array.from({ length: Math.ceil(records.length / PAGE_SIZE) }, (_, pageIndex) =>
    createPart(String(pageIndex), records.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE)),
  );
}

function haveSameRecords(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

/**
 * Reuses each previous part whose records are identical by reference. The others are `newParts`, with keys of
 * `revision`. `parts` holds both kinds, in no particular order.
 */
export function splitIntoParts(diffs: Diffs, previousParts: readonly Part[], revision: number) {
  const newParts: Part[] = [];

  function splitCollection(collection: CollectionName): Part[] {
    const storedParts = selectParts(previousParts, collection);
    const createPart: PartFactory = (segment, records) => {
      const storedPart = storedParts.find((part) => part.segment === segment);
      if (storedPart && haveSameRecords(storedPart.records, records)) {
        return storedPart;
      }
      const newPart = { collection, segment, records, key: getPartKey({ collection, segment }, revision) };
      newParts.push(newPart);
      return newPart;
    };
    return isMonthlyCollection(collection)
      ? splitByMonth(diffs[collection], storedParts, createPart)
      : splitByPage(diffs[collection].records, createPart);
  }

  const changedNames = COLLECTION_NAMES.filter((name) => hasChanges(diffs[name]));
  const unchangedParts = previousParts.filter(({ collection }) => !changedNames.includes(collection));
  return { parts: unchangedParts.concat(...changedNames.map(splitCollection)), newParts };
}

function selectParts<T extends PartAddress>(parts: readonly T[], name: CollectionName): T[] {
  return parts.filter((part) => part.collection === name);
}

/** Returns the records of the collection `name` in their stored order. */
export function joinParts(parts: readonly Omit<Part, 'key'>[], name: CollectionName): unknown[] {
  const getIndex = ({ segment }: PartAddress) => Number(segment.replace('-', ''));
  return selectParts(parts, name)
    .sort((first, second) => getIndex(first) - getIndex(second))
    .flatMap(({ records }) => records);
}
