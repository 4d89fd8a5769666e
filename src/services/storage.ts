export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Not atomic: after a rejection or a crash, any subset of `entries` may have been written. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type FileEncoding = 'utf8' | 'base64';

export interface DirectoryEntry {
  name: string;
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/** Paths are absolute, without a scheme or percent-encoding. Writing requires the parent directory to exist. */
export interface FileSystem {
  /** Persistent. Its absolute path changes when iOS updates the app, so records store paths relative to it. */
  readonly documentsDirectory: string;
  /** The system may empty it while the app is not running. */
  readonly cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Resolves with no entries when `path` does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents. Resolves when the directory already exists. */
  makeDirectory(path: string): Promise<void>;
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  /** Resolves with at most the first `byteCount` bytes, as base64. */
  readFileHeader(path: string, byteCount: number): Promise<string>;
  writeFile(path: string, content: string, encoding: FileEncoding): Promise<void>;
  /** `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Recursive. Resolves when `path` does not exist. */
  remove(path: string): Promise<void>;
  /** Resolves with the SHA-256 in lowercase hexadecimal. The content does not pass through JavaScript. */
  hashFile(path: string): Promise<string>;
  /** Resolves with a URI that `Image` can display. */
  getImageUri(path: string): Promise<string>;
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface Archiver {
  /** Writes the content of `sourceDirectory` to `archivePath`, which must not exist. */
  zip(sourceDirectory: string, archivePath: string, onProgress: ProgressListener): Promise<void>;
  /** Rejects for a damaged archive. Never writes outside `targetDirectory`. */
  unzip(archivePath: string, targetDirectory: string, onProgress: ProgressListener): Promise<void>;
  /** Resolves with the total size that the archive declares for its entries. Rejects for a damaged archive. */
  getUncompressedSize(archivePath: string): Promise<number>;
}
