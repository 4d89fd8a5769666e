export type { NewFile } from './change';
export { DiaryStore, type StoreState } from './DiaryStore';
export * from './fileImport';
export { countMissingFiles, resolveFilePath } from './files';
export * from './salvage';
export * from './storedData';
