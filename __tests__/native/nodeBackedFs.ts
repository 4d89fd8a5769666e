// @dr.pogodin/react-native-fs on a real temporary directory, with the rejections of its native code.
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { Platform } from 'react-native';

const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'semestra-'));

export const DocumentDirectoryPath = `${rootDirectory}/documents`;
export const CachesDirectoryPath = `${rootDirectory}/cache`;
export const TemporaryDirectoryPath = Platform.OS === 'ios' ? `${rootDirectory}/tmp/` : CachesDirectoryPath;

export const exists = async (path: string) => fs.existsSync(path);
export const stat = (path: string) => fs.promises.stat(path);
export const unlink = (path: string) => fs.promises.rm(path, { recursive: true });
export const mkdir = (path: string) => fs.promises.mkdir(path, { recursive: true });
export const moveFile = jest.fn((sourcePath: string, targetPath: string) => fs.promises.rename(sourcePath, targetPath));
export const getFSInfo = async () => ({ totalSpace: 9000, freeSpace: 4000, totalSpaceEx: 0, freeSpaceEx: 0 });

export async function hash(path: string, algorithm: string) {
  return createHash(algorithm).update(fs.readFileSync(path)).digest('hex');
}

export async function read(path: string, length: number, position: number, encoding: 'base64') {
  const content = fs.readFileSync(path);
  if (Platform.OS === 'android' && content.length === 0) {
    throw new Error('ArrayIndexOutOfBoundsException');
  }
  return content.subarray(position, position + length).toString(encoding);
}

export async function readDir(directory: string) {
  return fs.readdirSync(directory).map((name) => {
    const stats = fs.statSync(join(directory, name));
    return { name, path: join(directory, name), size: stats.size, isDirectory: () => stats.isDirectory() };
  });
}

/** Writes a file as a native library would, and returns `path`. */
export function createFile(path: string, content = 'content'): string {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  return path;
}

/** Returns the name of every file in the app's container. */
export function listFileNames(directory = rootDirectory): string[] {
  return fs.readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name);
    return entry.isDirectory() ? listFileNames(path) : basename(path);
  });
}

export function createDirectories(): void {
  [DocumentDirectoryPath, CachesDirectoryPath, TemporaryDirectoryPath].forEach((path) =>
    fs.mkdirSync(path, { recursive: true }),
  );
}

export function removeDirectories(): void {
  fs.rmSync(rootDirectory, { recursive: true });
}
