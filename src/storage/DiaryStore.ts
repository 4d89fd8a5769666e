import { clearTemporaryFiles } from '../utils/temporaryFiles';
import type { NewFile } from './change';
import { LoadError, type LoadFailure } from './errors';
import { listStoredFilePaths } from './files';
import { readSnapshot, type Snapshot, type StorageServices } from './snapshot';
import { SnapshotWriter } from './SnapshotWriter';
import { INITIAL_DATA, type StoredData } from './storedData';

export type StoreState =
  { status: 'loading' } | { status: 'ready'; data: StoredData } | { status: 'failed'; failure: LoadFailure };

export interface Replacement {
  data: StoredData;
  newFiles: readonly NewFile[];
}

/** The only writer of stored data. Operations run one at a time, and the state changes after the write completes. */
export class DiaryStore {
  private state: StoreState = { status: 'loading' };
  private snapshot: Snapshot | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();
  private readonly writer: SnapshotWriter;

  constructor(private readonly services: StorageServices) {
    this.writer = new SnapshotWriter(services);
  }

  readonly getState = (): StoreState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  /** Reads the stored data, or retries after a failure. Does nothing once the store is ready. Never rejects. */
  load(): Promise<void> {
    return this.enqueue(async () => {
      if (this.snapshot) {
        return;
      }
      let snapshot: Snapshot;
      try {
        snapshot = await readSnapshot(this.services);
      } catch (error) {
        this.setState({ status: 'failed', failure: error instanceof LoadError ? error.failure : 'unreadable' });
        return;
      }
      // Cleanup precedes the ready state, so that it cannot remove a temporary file of this launch.
      await Promise.all([this.writer.removeLeftovers(snapshot), clearTemporaryFiles(this.services.fileSystem)]);
      this.setSnapshot(snapshot);
    });
  }

  /**
   * Stores the result of `update` together with `newFiles`, then deletes the files of dropped records.
   * Rejects, with the state unchanged, when `update` throws, its result is invalid or a write fails.
   */
  commit(update: (data: StoredData) => StoredData, newFiles: readonly NewFile[] = []): Promise<void> {
    return this.enqueue(async () => {
      const previous = this.getSnapshot();
      const data = update(previous.data);
      if (data === previous.data) {
        return;
      }
      const snapshot = await this.writer.write(previous, { data, newFiles, keptFilePaths: previous.keptFilePaths });
      this.setSnapshot(snapshot);
      await this.writer.removeSuperseded(previous, snapshot);
    });
  }

  /**
   * Like `commit`, for restore and recovery: no other operation runs during `prepare`, and the store may be in the
   * failed state. In that state every existing file is kept, since an unreadable record may have named it.
   */
  replaceData(prepare: () => Promise<Replacement>): Promise<void> {
    return this.enqueue(async () => {
      const isRecovering = this.state.status === 'failed' && this.state.failure !== 'newerVersion';
      const previous = isRecovering ? null : this.getSnapshot();
      const keptFilePaths = previous?.keptFilePaths ?? (await listStoredFilePaths(this.services.fileSystem));
      const snapshot = await this.writer.write(previous, { ...(await prepare()), keptFilePaths });
      this.setSnapshot(snapshot);
      await this.writer.removeLeftovers(snapshot);
    });
  }

  /** Deletes the diary, the settings and every file. The entitlement stays. */
  deleteAllData(): Promise<void> {
    return this.enqueue(async () => {
      const previous = this.getSnapshot();
      const data = { ...INITIAL_DATA, entitlement: previous.data.entitlement };
      const snapshot = await this.writer.write(previous, { data, newFiles: [], keptFilePaths: [] });
      await Promise.all([this.writer.removeLeftovers(snapshot), clearTemporaryFiles(this.services.fileSystem)]);
      this.setSnapshot(snapshot);
    });
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    const result = this.queue.then(operation);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private getSnapshot(): Snapshot {
    if (!this.snapshot) {
      throw new Error(`DiaryStore cannot write while its status is ${this.state.status}`);
    }
    return this.snapshot;
  }

  private setSnapshot(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.setState({ status: 'ready', data: snapshot.data });
  }

  private setState(state: StoreState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
