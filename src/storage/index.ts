export type { NewFile } from './change';
export type { CollectionName } from './collections';
export { DiaryStore, type StoreState } from './DiaryStore';
export type { LoadFailure } from './errors';
export * from './fileImport';
export { countMissingFiles, resolveFilePath } from './files';
export * from './salvage';
export * from './storedData';
