import { COLLECTION_NAMES, RECORD_SCHEMAS } from './collections';
import { diffData, type Diffs } from './diff';
import { InvalidDataError } from './errors';
import { getRecordedFilePaths } from './files';
import { findViolation } from './integrity';
import { getManifestKey, MAX_PART_COUNT, type Manifest } from './layout';
import { splitIntoParts, type Part } from './parts';
import type { Snapshot } from './snapshot';
import type { StoredData } from './storedData';

export interface NewFile {
  /** Absolute. The file is copied, and stays where it is. */
  sourcePath: string;
  /** The path that the record names. No file may exist there. */
  filePath: string;
}

export interface Change {
  data: StoredData;
  newFiles: readonly NewFile[];
  keptFilePaths: readonly string[];
}

function assertValidDiffs(diffs: Diffs): void {
  for (const name of COLLECTION_NAMES) {
    for (const record of diffs[name].added) {
      const { error } = RECORD_SCHEMAS[name].safeParse(record);
      if (error) {
        throw new InvalidDataError(name, `invalid ${error.issues[0]?.path.join('.')}`);
      }
    }
  }
  const violation = findViolation(diffs);
  if (violation) {
    throw new InvalidDataError(violation.table, violation.problem);
  }
}

/** Writes only the schema's fields, in the schema's order. Recovery relies on `id` being the first. */
function serializePart({ collection, records }: Part): string {
  return JSON.stringify(records, Object.keys(RECORD_SCHEMAS[collection].shape));
}

/** Validates what differs from `previous`, and returns the new snapshot with the entries to write for it. */
export function serializeChange(previous: Snapshot | null, change: Change, revision: number) {
  const { data } = change;
  // Before the first commit, the snapshot's data consists of defaults that no part holds.
  const diffs = diffData(previous?.revision ? previous.data : null, data);
  assertValidDiffs(diffs);
  const { parts, newParts } = splitIntoParts(diffs, previous?.parts ?? [], revision);
  if (parts.length > MAX_PART_COUNT) {
    throw new InvalidDataError('manifest', `more than ${MAX_PART_COUNT} parts`);
  }

  const recordedFilePaths = getRecordedFilePaths(data.diary);
  const keptFilePaths = change.keptFilePaths.filter((filePath) => !recordedFilePaths.has(filePath));
  const manifest: Manifest = {
    parts: parts.map(({ key, records }) => ({ key, recordCount: records.length })),
    keptFilePaths,
  };
  const entries = Object.fromEntries([
    ...newParts.map((part) => [part.key, serializePart(part)] as const),
    [getManifestKey(revision), JSON.stringify(manifest)],
  ]);
  return { snapshot: { data, revision, parts, keptFilePaths }, entries };
}
