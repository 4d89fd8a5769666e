// Reads whatever a damaged store still holds, without validating it.
import type { KeyValueStorage } from '../services';
import {
  getManifestKey,
  getPartAddress,
  getPartKey,
  getRevision,
  HEAD_KEY,
  isManifestKey,
  isPartKey,
  manifestSchema,
  type Manifest,
  type PartAddress,
} from './layout';
import { parseJson } from './parseJson';
import { parseHead, readValue } from './snapshot';

/** A value is null when it cannot be read. */
type RawValues = Record<string, string | null>;

export interface RawPart extends PartAddress {
  values: unknown[];
  /** The number of records that were stored, or null when nothing states it. */
  recordCount: number | null;
}

/** Reads one key at a time, so that an unreadable value does not hide the others. */
export async function readRawValues(keyValueStorage: KeyValueStorage): Promise<RawValues> {
  const values: RawValues = {};
  for (const key of await keyValueStorage.getAllKeys()) {
    values[key] = await readValue(keyValueStorage, key).catch(() => null);
  }
  return values;
}

function parseManifest(text: string | null | undefined): Manifest | undefined {
  return manifestSchema.safeParse(parseJson(text)).data;
}

function sortByRevision(keys: string[]): string[] {
  return keys.sort((first, second) => getRevision(first) - getRevision(second));
}

/** An interrupted commit or cleanup can leave a second manifest, of which only some parts exist. */
function findLatestManifest(values: RawValues): Manifest | undefined {
  const keys = sortByRevision(Object.keys(values).filter(isManifestKey)).reverse();
  const manifests = keys.flatMap((key) => parseManifest(values[key]) ?? []);
  return manifests.find(({ parts }) => parts.every(({ key }) => key in values)) ?? manifests[0];
}

/** Stands in for a lost manifest: the latest revision of each part, up to `maxRevision`. */
function listLatestPartKeys(values: RawValues, maxRevision: number): string[] {
  const keys = Object.keys(values).filter((key) => isPartKey(key) && getRevision(key) <= maxRevision);
  const latestKeys = new Map(sortByRevision(keys).map((key) => [getPartKey(getPartAddress(key), 0), key]));
  return [...latestKeys.values()];
}

/** Every table record starts with `{"id":`, which cannot occur inside a JSON string. */
function parseRecordFragments(text: string): unknown[] {
  return text.split(/(?=\{"id":)/).map((fragment) => parseJson(fragment.replace(/[,\]]$/, '')));
}

function parseRawPart(key: string, text: string, listedCount: number | null): RawPart {
  const content = parseJson(text);
  return Array.isArray(content)
    ? { ...getPartAddress(key), values: content, recordCount: listedCount ?? content.length }
    : { ...getPartAddress(key), values: parseRecordFragments(text), recordCount: listedCount };
}

/** Rejects when the head is from a newer version, or cannot be read: the data may then be intact. */
export async function readRawParts(
  keyValueStorage: KeyValueStorage,
): Promise<{ parts: RawPart[]; hasManifest: boolean }> {
  const revision = parseHead(await readValue(keyValueStorage, HEAD_KEY))?.revision;
  const values = await readRawValues(keyValueStorage);
  const isManifestNamed = revision && getManifestKey(revision) in values;
  const manifest = isManifestNamed ? parseManifest(values[getManifestKey(revision)]) : findLatestManifest(values);
  const entries =
    manifest?.parts ??
    listLatestPartKeys(values, isManifestNamed ? revision : Infinity).map((key) => ({ key, recordCount: null }));
  return {
    parts: entries.map(({ key, recordCount }) => parseRawPart(key, values[key] ?? '', recordCount)),
    hasManifest: manifest !== undefined,
  };
}
