import { createDefaultProfile, toLocalDate, toTimestamp, type Profile } from '../diary';
import type { Services } from '../services';
import {
  createCollections,
  isMonthlyCollection,
  RECORD_SCHEMAS,
  toStoredData,
  type CollectionName,
  type Collections,
} from './collections';
import type { DiaryStore } from './DiaryStore';
import {
  createRecordChecker,
  isTableName,
  TABLE_NAMES,
  TABLE_RULES,
  type TableName,
  type TableRecord,
} from './integrity';
import { joinParts } from './parts';
import { readRawParts, type RawPart } from './rawParts';
import type { StoredData } from './storedData';

export interface Loss {
  collection: CollectionName;
  /** `YYYY-MM` for day entries and therapy sessions, otherwise null. */
  month: string | null;
  /** Null when the number of stored records is unknown too. */
  lostCount: number | null;
}

export interface Salvage {
  /** Every readable record. An unreadable profile or setting has its default values. */
  data: StoredData;
  /** One item for each collection and month with unreadable records. */
  losses: Loss[];
  /** False when the list of stored parts is lost, so that records may be missing which `losses` does not name. */
  isLossListComplete: boolean;
}

interface CheckedPart extends RawPart {
  records: unknown[];
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function selectConsistentRecords<Name extends TableName>(table: Name, records: readonly TableRecord<Name>[]) {
  const { getDate } = TABLE_RULES[table];
  const checkRecord = createRecordChecker(table);
  return [...records]
    .sort((first, second) => compareText(getDate(first), getDate(second)))
    .filter((record) => checkRecord(record) === null);
}

/** Returns a function that keeps a reference to one of `targets`, and turns any other into null. */
function createReferenceResolver(targets: readonly { id: string }[]) {
  const ids = new Set(targets.map(({ id }) => id));
  return (id: string | null) => (id !== null && ids.has(id) ? id : null);
}

function clearDanglingReferences(collections: Collections): Collections {
  const resolveEntry = createReferenceResolver(collections.dayEntries);
  const resolvePrescription = createReferenceResolver(collections.prescriptions);
  const resolveDocument = createReferenceResolver(collections.documents);
  return {
    ...collections,
    therapySessions: collections.therapySessions.map((session) => ({
      ...session,
      dayEntryId: resolveEntry(session.dayEntryId),
      prescriptionId: resolvePrescription(session.prescriptionId),
    })),
    prescriptions: collections.prescriptions.map((prescription) => ({
      ...prescription,
      documentId: resolveDocument(prescription.documentId),
    })),
  };
}

function listLosses(parts: CheckedPart[], collections: Collections): Loss[] {
  const keptRecords = new Set<unknown>(Object.values(collections).flat());
  const losses: Loss[] = [];
  for (const { collection, segment, records, recordCount } of parts) {
    const keptCount = records.filter((record) => keptRecords.has(record)).length;
    const lostCount = recordCount === null ? null : recordCount - keptCount;
    if (lostCount !== null && lostCount <= 0) {
      continue;
    }
    const month = isMonthlyCollection(collection) ? segment : null;
    const earlierLoss = losses.find((loss) => loss.collection === collection && loss.month === month);
    if (earlierLoss) {
      earlierLoss.lostCount =
        earlierLoss.lostCount === null || lostCount === null ? null : earlierLoss.lostCount + lostCount;
    } else {
      losses.push({ collection, month, lostCount });
    }
  }
  return losses.sort((first, second) => compareText(first.month ?? '', second.month ?? ''));
}

/** Records cannot be stored without a profile. Without any record, setup asks for one. */
function getOrCreateProfile(collections: Collections, now: Date): readonly Profile[] {
  if (collections.profile.length > 0 || TABLE_NAMES.every((table) => collections[table].length === 0)) {
    return collections.profile;
  }
  return [createDefaultProfile(collections.dayEntries[0]?.date ?? toLocalDate(now), toTimestamp(now))];
}

/** Writes nothing. Rejects when the data is from a newer version, or when the storage as a whole cannot be read. */
export async function salvageData({
  keyValueStorage,
  clock,
}: Pick<Services, 'keyValueStorage' | 'clock'>): Promise<Salvage> {
  const { parts: rawParts, hasManifest } = await readRawParts(keyValueStorage);
  const parts = rawParts.map((part) => ({
    ...part,
    records: part.values.flatMap((value): unknown => RECORD_SCHEMAS[part.collection].safeParse(value).data ?? []),
  }));
  const readable = createCollections((name) => joinParts(parts, name));
  const consistent = createCollections((name) =>
    isTableName(name) ? selectConsistentRecords(name, readable[name]) : readable[name],
  );
  const profile = getOrCreateProfile(consistent, clock.getNow());
  return {
    data: toStoredData({ ...clearDanglingReferences(consistent), profile }),
    losses: listLosses(parts, consistent),
    isLossListComplete: hasManifest,
  };
}

/** Stores `salvage.data` in place of the damaged data. Every file stays. */
export function continueWithSalvage(store: DiaryStore, { data }: Salvage): Promise<void> {
  return store.replaceData(async () => ({ data, newFiles: [] }));
}
