import { unzipSync, zipSync } from 'fflate';
import type { Archiver, FileSystem } from '../../src/services';
import { decodeBase64, encodeBase64 } from './base64';
import { getParentPath } from './paths';

/** Reads and writes real ZIP files. Like Android, it omits empty directories. */
export function createArchiver(fileSystem: FileSystem): Archiver {
  async function readBytes(path: string): Promise<Uint8Array> {
    return decodeBase64(await fileSystem.readFile(path, 'base64'));
  }

  async function listFilePaths(directory: string): Promise<string[]> {
    const entries = await fileSystem.listDirectory(directory);
    const paths = entries.map((entry) => (entry.isDirectory ? listFilePaths(entry.path) : [entry.path]));
    return (await Promise.all(paths)).flat();
  }

  return {
    async zip(sourceDirectory, archivePath, onProgress) {
      if (await fileSystem.exists(archivePath)) {
        throw new Error(`EEXIST: archivePath already exists: ${archivePath}`);
      }
      const paths = await listFilePaths(sourceDirectory);
      const entries: Record<string, Uint8Array> = {};
      for (const [index, path] of paths.entries()) {
        entries[path.slice(sourceDirectory.length + 1)] = await readBytes(path);
        onProgress((index + 1) / paths.length);
      }
      await fileSystem.writeFile(archivePath, encodeBase64(zipSync(entries)), 'base64');
    },

    async unzip(archivePath, targetDirectory, onProgress) {
      const entries = Object.entries(unzipSync(await readBytes(archivePath)));
      for (const [index, [name, bytes]] of entries.entries()) {
        if (name.split('/').includes('..')) {
          throw new Error(`Archive entry resolves outside targetDirectory: ${name}`);
        }
        const path = `${targetDirectory}/${name}`;
        await fileSystem.makeDirectory(getParentPath(path));
        if (!name.endsWith('/')) {
          await fileSystem.writeFile(path, encodeBase64(bytes), 'base64');
        }
        onProgress((index + 1) / entries.length);
      }
    },

    async getUncompressedSize(archivePath) {
      let totalBytes = 0;
      // The filter receives each entry's declared size, and returning false skips its extraction.
      unzipSync(await readBytes(archivePath), {
        filter(entry) {
          totalBytes += entry.originalSize;
          return false;
        },
      });
      return totalBytes;
    },
  };
}
