// The keys and bookkeeping values of the key-value storage. docs/storage.md describes the protocol.
import { z } from 'zod';
import { COLLECTION_NAMES, type CollectionName } from './collections';

/** The version of the records, in storage and in backups. */
export const SCHEMA_VERSION = 1;

const KEY_PREFIX = 'semestra/';
const MANIFEST_KEY_PATTERN = new RegExp(`^${KEY_PREFIX}manifest/\\d+$`);
const PART_KEY_PATTERN = new RegExp(`^${KEY_PREFIX}(${COLLECTION_NAMES.join('|')})/[\\d-]+/\\d+$`);

/** Keeps the manifest below 2 MB. The monthly parts of 400 years fit. */
export const MAX_PART_COUNT = 10_000;

/**
 * The only key that is ever overwritten. It names the manifest instead of containing it: iOS stores a value above
 * 1,024 characters in a file of its own, and does not replace such a value with a shorter one atomically.
 */
export const HEAD_KEY = `${KEY_PREFIX}schemaVersion`;

/** `revision` is null until the first commit completes. */
export const headSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), revision: z.int().min(1).nullable() });

export const manifestSchema = z.object({
  parts: z.array(z.object({ key: z.string().regex(PART_KEY_PATTERN), recordCount: z.int() })).max(MAX_PART_COUNT),
  /** Files that no record named when the diary was recovered. Cleanup leaves them in place. */
  keptFilePaths: z.array(z.string()),
});

const newerVersionSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });

export type Head = z.infer<typeof headSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

/** `segment` is a month (`2027-01`) in a monthly collection, and a page index in any other. */
export interface PartAddress {
  collection: CollectionName;
  segment: string;
}

export function hasNewerSchemaVersion(value: unknown): boolean {
  return newerVersionSchema.safeParse(value).success;
}

export function getManifestKey(revision: number): string {
  return `${KEY_PREFIX}manifest/${revision}`;
}

export function getPartKey({ collection, segment }: PartAddress, revision: number): string {
  return `${KEY_PREFIX}${collection}/${segment}/${revision}`;
}

export function isManifestKey(key: string): boolean {
  return MANIFEST_KEY_PATTERN.test(key);
}

export function isPartKey(key: string): boolean {
  return PART_KEY_PATTERN.test(key);
}

export function isRevisionKey(key: string): boolean {
  return isPartKey(key) || isManifestKey(key);
}

/** `key` must satisfy `isPartKey`. */
export function getPartAddress(key: string): PartAddress {
  const [collection, segment] = key.slice(KEY_PREFIX.length).split('/') as [CollectionName, string];
  return { collection, segment };
}

/** `key` must satisfy `isRevisionKey`. */
export function getRevision(key: string): number {
  return Number(key.slice(key.lastIndexOf('/') + 1));
}
