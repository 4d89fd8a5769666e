import { FILES_DIRECTORY } from '../diary';
import { discardPath } from '../utils/temporaryFiles';
import { serializeChange, type Change, type NewFile } from './change';
import { getRecordedFilePaths, listStoredFilePaths, resolveFilePath } from './files';
import { getManifestKey, getRevision, HEAD_KEY, isRevisionKey, SCHEMA_VERSION, type Head } from './layout';
import type { Snapshot, StorageServices } from './snapshot';

function listKeys({ revision, parts }: Snapshot): string[] {
  return revision === null ? [] : parts.map(({ key }) => key).concat(getManifestKey(revision));
}

/** Writes snapshots, all or nothing. The caller runs one method at a time. */
export class SnapshotWriter {
  private lastRevision = 0;
  /** A rejected write can still reach the disk on iOS, so only the next launch knows which snapshot is current. */
  private isHeadUncertain = false;

  constructor(private readonly services: StorageServices) {}

  /** `previous` is null when the stored data could not be loaded. */
  async write(previous: Snapshot | null, change: Change): Promise<Snapshot> {
    const { keyValueStorage } = this.services;
    // A revision is never reused, because the head may name that of a failed write.
    this.lastRevision = Math.max(this.lastRevision, previous?.revision ?? (await this.findLastRevision())) + 1;
    const { snapshot, entries } = serializeChange(previous, change, this.lastRevision);

    if (previous?.revision === null) {
      await this.writeHead(null);
    }
    try {
      await this.copyFiles(change.newFiles);
      await keyValueStorage.setMany(entries);
    } catch (error) {
      await this.discard(
        Object.keys(entries),
        change.newFiles.map(({ filePath }) => filePath),
      );
      throw error;
    }
    try {
      await this.writeHead(snapshot.revision);
    } catch (error) {
      this.isHeadUncertain = true;
      throw error;
    }
    return snapshot;
  }

  /** Removes the keys and files that `previous` uses and `current` does not. Never rejects. */
  async removeSuperseded(previous: Snapshot, current: Snapshot): Promise<void> {
    const filePaths = [...getRecordedFilePaths(previous.data.diary), ...previous.keptFilePaths];
    await this.removeUnused(current, listKeys(previous), filePaths);
  }

  /** Removes every key and file that `current` does not use. Never rejects. */
  async removeLeftovers(current: Snapshot): Promise<void> {
    const keys = await this.services.keyValueStorage.getAllKeys().catch(() => []);
    const filePaths = await listStoredFilePaths(this.services.fileSystem).catch(() => []);
    await this.removeUnused(current, keys.filter(isRevisionKey), filePaths);
  }

  private async removeUnused(current: Snapshot, keys: string[], filePaths: string[]): Promise<void> {
    if (this.isHeadUncertain) {
      return;
    }
    const usedKeys = new Set(listKeys(current));
    const usedFilePaths = new Set([...getRecordedFilePaths(current.data.diary), ...current.keptFilePaths]);
    await this.discard(
      keys.filter((key) => !usedKeys.has(key)),
      filePaths.filter((filePath) => !usedFilePaths.has(filePath)),
    );
  }

  /** A failure is ignored, because the next launch retries. */
  private async discard(keys: string[], filePaths: string[]): Promise<void> {
    const { keyValueStorage, fileSystem } = this.services;
    if (keys.length > 0) {
      await keyValueStorage.removeMany(keys).catch(() => undefined);
    }
    for (const filePath of filePaths) {
      await discardPath(fileSystem, resolveFilePath(fileSystem, filePath));
    }
  }

  private async findLastRevision(): Promise<number> {
    const keys = await this.services.keyValueStorage.getAllKeys();
    return Math.max(0, ...keys.filter(isRevisionKey).map(getRevision));
  }

  private async copyFiles(newFiles: readonly NewFile[]): Promise<void> {
    const { fileSystem } = this.services;
    if (newFiles.length > 0) {
      await fileSystem.makeDirectory(resolveFilePath(fileSystem, FILES_DIRECTORY));
    }
    for (const { sourcePath, filePath } of newFiles) {
      await fileSystem.copyFile(sourcePath, resolveFilePath(fileSystem, filePath));
    }
  }

  private writeHead(revision: number | null): Promise<void> {
    const head: Head = { schemaVersion: SCHEMA_VERSION, revision };
    return this.services.keyValueStorage.setMany({ [HEAD_KEY]: JSON.stringify(head) });
  }
}
