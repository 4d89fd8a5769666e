import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../storage';
import { toFileUri } from './fileUri';

async function getSize(path: string): Promise<number> {
  return (await stat(path)).size;
}

export const fileSystem: FileSystem = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  exists,
  getSize,
  readFile,
  writeFile,
  copyFile,
  moveFile,
  makeDirectory: (path) => mkdir(path),

  async getFreeBytes() {
    return (await getFSInfo()).freeSpace;
  },

  async listDirectory(path) {
    const items = (await exists(path)) ? await readDir(path) : [];
    return items.map((item) => ({
      name: item.name,
      path: item.path,
      isDirectory: item.isDirectory(),
      sizeBytes: item.size,
    }));
  },

  async readFileHeader(path, byteCount) {
    // On Android `read` rejects for an empty file.
    return (await getSize(path)) === 0 ? '' : read(path, byteCount, 0, 'base64');
  },

  async remove(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },

  hashFile(path) {
    return hash(path, 'sha256');
  },

  async getImageUri(path) {
    return toFileUri(path);
  },
};
