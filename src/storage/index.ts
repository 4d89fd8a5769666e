export { DiaryStore, type StoreState } from './DiaryStore';
export type { LoadFailure } from './errors';
export { resolveFilePath } from './files';
export type { NewFile } from './SnapshotWriter';
export * from './storedData';
