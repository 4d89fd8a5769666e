import { z } from 'zod';
import type { FileSystem, KeyValueStorage } from '../services';
import { COLLECTION_NAMES, createCollections, RECORD_SCHEMAS, toStoredData, type CollectionName } from './collections';
import { diffData } from './diff';
import { LoadError } from './errors';
import { listStoredFilePaths } from './files';
import { findViolation, isTableName } from './integrity';
import {
  getManifestKey,
  getPartAddress,
  hasNewerSchemaVersion,
  HEAD_KEY,
  headSchema,
  isRevisionKey,
  manifestSchema,
  type Head,
  type Manifest,
} from './layout';
import { parseJson } from './parseJson';
import { joinParts, type Part } from './parts';
import { INITIAL_DATA, type StoredData } from './storedData';

export interface StorageServices {
  keyValueStorage: KeyValueStorage;
  fileSystem: FileSystem;
}

/** One committed state, and the keys that hold it. */
export interface Snapshot {
  data: StoredData;
  /** Null before the first commit. */
  revision: number | null;
  parts: readonly Part[];
  keptFilePaths: readonly string[];
}

const INITIAL_SNAPSHOT: Snapshot = { data: INITIAL_DATA, revision: null, parts: [], keptFilePaths: [] };

const PART_SCHEMAS = Object.fromEntries(
  COLLECTION_NAMES.map((name) => [name, z.array<z.ZodType>(RECORD_SCHEMAS[name])]),
) as Record<CollectionName, z.ZodArray<z.ZodType>>;

function parseStoredValue<T>(schema: z.ZodType<T>, text: string | null | undefined): T {
  const result = schema.safeParse(parseJson(text));
  if (!result.success) {
    throw new LoadError('damaged');
  }
  return result.data;
}

/** A release that raises `SCHEMA_VERSION` accepts the older head here, and migrates its records in `readParts`. */
export function parseHead(text: string | null): Head | undefined {
  const value = parseJson(text);
  if (hasNewerSchemaVersion(value)) {
    throw new LoadError('newerVersion');
  }
  return headSchema.safeParse(value).data;
}

export async function readValue(keyValueStorage: KeyValueStorage, key: string): Promise<string | null> {
  return (await keyValueStorage.getMany([key]))[key] ?? null;
}

async function readParts(keyValueStorage: KeyValueStorage, manifest: Manifest): Promise<Part[]> {
  const values = await keyValueStorage.getMany(manifest.parts.map(({ key }) => key));
  return manifest.parts.map(({ key, recordCount }) => {
    const address = getPartAddress(key);
    const records = parseStoredValue(PART_SCHEMAS[address.collection], values[key]);
    if (records.length !== recordCount) {
      throw new LoadError('damaged');
    }
    return { ...address, key, records };
  });
}

/** The head is written before any other key or file, so either of them without a head means that the head was lost. */
async function isFreshInstall({ keyValueStorage, fileSystem }: StorageServices): Promise<boolean> {
  const keys = await keyValueStorage.getAllKeys();
  const hasKeys = keys.some((key) => key === HEAD_KEY || isRevisionKey(key));
  return !hasKeys && (await listStoredFilePaths(fileSystem)).length === 0;
}

/** Writes nothing. Rejects with `LoadError`, or with the platform's error when a read fails. */
export async function readSnapshot(services: StorageServices): Promise<Snapshot> {
  const { keyValueStorage } = services;
  const head = parseHead(await readValue(keyValueStorage, HEAD_KEY));
  if (!head && !(await isFreshInstall(services))) {
    throw new LoadError('damaged');
  }
  if (!head || head.revision === null) {
    return INITIAL_SNAPSHOT;
  }

  const manifest = parseStoredValue(manifestSchema, await readValue(keyValueStorage, getManifestKey(head.revision)));
  const parts = await readParts(keyValueStorage, manifest);
  const data = toStoredData(createCollections((name) => joinParts(parts, name)));
  const lacksProfile = !data.diary && parts.some(({ collection }) => isTableName(collection));
  if (lacksProfile || findViolation(diffData(null, data))) {
    throw new LoadError('damaged');
  }
  return { data, revision: head.revision, parts, keptFilePaths: manifest.keptFilePaths };
}
