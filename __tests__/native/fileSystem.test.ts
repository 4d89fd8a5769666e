import { fileSystem } from '../../src/services/native/fileSystem';
import { createDirectories, createFile, DocumentDirectoryPath, listFileNames, removeDirectories } from './nodeBackedFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeBackedFs'));

beforeEach(createDirectories);
afterEach(removeDirectories);

const FILE_PATH = `${DocumentDirectoryPath}/letter.pdf`;

test('lists a file with its path and size', async () => {
  createFile(FILE_PATH, 'abc');

  await expect(fileSystem.listDirectory(DocumentDirectoryPath)).resolves.toEqual([
    { name: 'letter.pdf', path: FILE_PATH, isDirectory: false, sizeBytes: 3 },
  ]);
});

test('lists no entries for a missing directory', async () => {
  await expect(fileSystem.listDirectory(`${DocumentDirectoryPath}/missing`)).resolves.toEqual([]);
});

test('rejects when an existing path cannot be listed', async () => {
  await expect(fileSystem.listDirectory(createFile(FILE_PATH))).rejects.toThrow('ENOTDIR');
});

test('removes a directory with its content', async () => {
  createFile(FILE_PATH);

  await fileSystem.remove(DocumentDirectoryPath);

  expect(listFileNames()).toEqual([]);
});

test('resolves when the path to remove is missing', async () => {
  await expect(fileSystem.remove(FILE_PATH)).resolves.toBeUndefined();
});

test('reads the first bytes of a file as base64', async () => {
  await expect(fileSystem.readFileHeader(createFile(FILE_PATH, '%PDF-1.7'), 4)).resolves.toBe('JVBERg==');
});

test('reads an empty header from an empty file', async () => {
  await expect(fileSystem.readFileHeader(createFile(FILE_PATH, ''), 4)).resolves.toBe('');
});

test('hashes a file with SHA-256', async () => {
  await expect(fileSystem.hashFile(createFile(FILE_PATH, 'abc'))).resolves.toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('reports the free space of internal storage', async () => {
  await expect(fileSystem.getFreeBytes()).resolves.toBe(4000);
});
