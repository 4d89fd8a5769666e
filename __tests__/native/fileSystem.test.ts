import { fileSystem } from '../../src/services/native/fileSystem';
import { createDirectories, createFile, DocumentDirectoryPath, listFileNames, removeDirectories } from './nodeBackedFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeBackedFs'));

beforeEach(createDirectories);
afterEach(removeDirectories);

const FILE_PATH = `${DocumentDirectoryPath}/letter.pdf`;

it('lists a file with its path and size', async () => {
  createFile(FILE_PATH, 'abc');

  await expect(fileSystem.listDirectory(DocumentDirectoryPath)).resolves.toEqual([
    { name: 'letter.pdf', path: FILE_PATH, isDirectory: false, sizeBytes: 3 },
  ]);
});

it('lists no entries for a missing directory', async () => {
  await expect(fileSystem.listDirectory(`${DocumentDirectoryPath}/missing`)).resolves.toEqual([]);
});

it('rejects when an existing path cannot be listed', async () => {
  await expect(fileSystem.listDirectory(createFile(FILE_PATH))).rejects.toThrow('ENOTDIR');
});

it('removes a directory with its content', async () => {
  createFile(FILE_PATH);

  await fileSystem.remove(DocumentDirectoryPath);

  expect(listFileNames()).toEqual([]);
});

it('resolves when the path to remove is missing', async () => {
  await expect(fileSystem.remove(FILE_PATH)).resolves.toBeUndefined();
});

it('reads the first bytes of a file as base64', async () => {
  await expect(fileSystem.readFileHeader(createFile(FILE_PATH, '%PDF-1.7'), 4)).resolves.toBe('JVBERg==');
});

it('reads an empty header from an empty file', async () => {
  await expect(fileSystem.readFileHeader(createFile(FILE_PATH, ''), 4)).resolves.toBe('');
});

it('hashes a file with SHA-256', async () => {
  await expect(fileSystem.hashFile(createFile(FILE_PATH, 'abc'))).resolves.toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('reports the free space of internal storage', async () => {
  await expect(fileSystem.getFreeBytes()).resolves.toBe(4000);
});
