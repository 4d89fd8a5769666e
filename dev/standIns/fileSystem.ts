import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { strToU8 } from 'fflate';
import type { DirectoryEntry, FileSystem } from '../../src/services';
import { createMemoryStore, type BackingStore } from './backingStore';
import { decodeBase64, encodeBase64 } from './base64';
import { getFileName, getParentPath } from './paths';

/** A file's content, or the marker of a directory. The key is the absolute path. */
export type FileNode = Uint8Array | 'directory';

const FREE_BYTES = 16 * 1024 ** 3;

/** As strict as iOS: it rejects a missing parent directory and an existing copy or move target. */
export function createFileSystem(
  store: BackingStore<FileNode> = createMemoryStore(),
  containerDirectory = '/container',
): FileSystem {
  const documentsDirectory = `${containerDirectory}/Documents`;
  const cacheDirectory = `${containerDirectory}/Caches`;
  const systemDirectories = ['', containerDirectory, documentsDirectory, cacheDirectory];

  async function findNode(path: string): Promise<FileNode | undefined> {
    return systemDirectories.includes(path) ? 'directory' : store.get(path);
  }

  async function getNode(path: string): Promise<FileNode> {
    const node = await findNode(path);
    if (node === undefined) {
      throw new Error(`ENOENT: no such file or directory: ${path}`);
    }
    return node;
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    const node = await getNode(path);
    if (node === 'directory') {
      throw new Error(`EISDIR: path is a directory: ${path}`);
    }
    return node;
  }

  async function writeNode(path: string, node: FileNode): Promise<void> {
    if ((await findNode(getParentPath(path))) !== 'directory') {
      throw new Error(`ENOENT: parent directory does not exist: ${path}`);
    }
    if ((await findNode(path)) === 'directory' && node !== 'directory') {
      throw new Error(`EISDIR: path is a directory: ${path}`);
    }
    await store.set(path, node);
  }

  async function listDescendants(path: string): Promise<string[]> {
    return (await store.getKeys()).filter((key) => key.startsWith(`${path}/`)).sort();
  }

  async function describePath(path: string): Promise<DirectoryEntry> {
    const node = await getNode(path);
    const isDirectory = node === 'directory';
    return { name: getFileName(path), path, isDirectory, sizeBytes: isDirectory ? 0 : node.length };
  }

  async function makeDirectory(path: string): Promise<void> {
    const node = await findNode(path);
    if (node === undefined) {
      await makeDirectory(getParentPath(path));
      await writeNode(path, 'directory');
    } else if (node !== 'directory') {
      throw new Error(`EEXIST: path is a file: ${path}`);
    }
  }

  async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
    if ((await findNode(targetPath)) !== undefined) {
      throw new Error(`EEXIST: targetPath already exists: ${targetPath}`);
    }
    for (const path of [sourcePath, ...(await listDescendants(sourcePath))]) {
      await writeNode(targetPath + path.slice(sourcePath.length), await getNode(path));
    }
  }

  async function remove(path: string): Promise<void> {
    await Promise.all([path, ...(await listDescendants(path))].map((key) => store.delete(key)));
  }

  return {
    documentsDirectory,
    cacheDirectory,
    makeDirectory,
    copyFile,
    remove,
    exists: async (path) => (await findNode(path)) !== undefined,
    getSize: async (path) => (await describePath(path)).sizeBytes,
    getFreeBytes: async () => FREE_BYTES,
    async listDirectory(path) {
      const childPaths = (await listDescendants(path)).filter((key) => getParentPath(key) === path);
      return Promise.all(childPaths.map(describePath));
    },
    async readFile(path, encoding) {
      const bytes = await readBytes(path);
      // Like iOS, the decoder rejects invalid UTF-8.
      return encoding === 'base64'
        ? encodeBase64(bytes)
        : new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
    },
    readFileHeader: async (path, byteCount) => encodeBase64((await readBytes(path)).subarray(0, byteCount)),
    writeFile: async (path, content, encoding) =>
      writeNode(path, encoding === 'base64' ? decodeBase64(content) : strToU8(content)),
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await remove(sourcePath);
    },
    hashFile: async (path) => bytesToHex(sha256(await readBytes(path))),
    // A browser detects an image's format from its content, whatever the declared type.
    getImageUri: async (path) => `data:image/jpeg;base64,${encodeBase64(await readBytes(path))}`,
  };
}
