import { readFileSync } from 'node:fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { filePicker } from '../../src/services/native/filePicker';
import {
  CachesDirectoryPath,
  createDirectories,
  createFile,
  listFileNames,
  moveFile,
  removeDirectories,
} from './nodeBackedFs';
import { createNativeError, describeOn } from './platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeBackedFs'));
jest.mock('@react-native-documents/picker', () => {
  jest.spyOn(require('react-native').TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({});
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocuments: jest.fn(),
  };
});

const COPY_PATH = `${CachesDirectoryPath}/0B1E5C6A-7F00-4E2B-9C3D-1A2B3C4D5E6F/import.tmp`;

beforeEach(() => {
  createDirectories();
  (pick as jest.Mock).mockResolvedValue([{ uri: 'content://documents/7', name: 'Arztbrief März (1).PDF' }]);
  (keepLocalCopy as jest.Mock).mockImplementation(async () => [
    { status: 'success', localUri: `file://${createFile(COPY_PATH, '%PDF')}` },
  ]);
});
afterEach(removeDirectories);

describe('picking', () => {
  test('resolves with the name that the user knows', async () => {
    await expect(filePicker.pickDocument()).resolves.toMatchObject({
      status: 'picked',
      file: { name: 'Arztbrief März (1).PDF' },
    });
  });

  test('resolves with a copy in the directory that the next launch removes', async () => {
    const result = await filePicker.pickDocument();

    const path = result.status === 'picked' ? result.file.path : '';
    expect(path).toContain(`${CachesDirectoryPath}/temporary/`);
    expect(readFileSync(path, 'utf8')).toBe('%PDF');
  });

  test('reports a cancellation', async () => {
    (pick as jest.Mock).mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    await expect(filePicker.pickBackup()).resolves.toEqual({ status: 'cancelled' });
  });

  test('rejects for any other picker error', async () => {
    (pick as jest.Mock).mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await expect(filePicker.pickDocument()).rejects.toThrow('NULL_PRESENTER');
  });

  test('rejects and removes the partial copy when copying fails', async () => {
    createFile(COPY_PATH, '%P');
    (keepLocalCopy as jest.Mock).mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(filePicker.pickDocument()).rejects.toThrow('ENOSPC');
    expect(listFileNames()).toEqual([]);
  });

  test('rejects and removes the copy when moving it fails', async () => {
    moveFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(filePicker.pickDocument()).rejects.toThrow('ENOSPC');
    expect(listFileNames()).toEqual([]);
  });

  test('keeps unrelated cache files', async () => {
    createFile(`${CachesDirectoryPath}/image_cache/thumbnail`);

    await filePicker.pickDocument();

    expect(listFileNames()).toEqual(['thumbnail', 'import.tmp']);
  });

  describeOn('android', () => {
    test('offers a backup whose provider reports a generic MIME type', async () => {
      await filePicker.pickBackup();

      expect(pick).toHaveBeenLastCalledWith({
        mode: 'import',
        type: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
      });
    });
  });

  describeOn('ios', () => {
    test('filters backups by type identifier', async () => {
      await filePicker.pickBackup();

      expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type: ['public.zip-archive'] });
    });
  });
});

describe('saving', () => {
  test('copies the file under its own name', async () => {
    (saveDocuments as jest.Mock).mockResolvedValue([{ error: null }]);

    await expect(filePicker.saveFile('/cache/Semestra backup.zip', 'application/zip')).resolves.toBe('saved');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/Semestra%20backup.zip'],
      fileName: 'Semestra backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('reports a cancellation', async () => {
    (saveDocuments as jest.Mock).mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    await expect(filePicker.saveFile('/cache/backup.zip', 'application/zip')).resolves.toBe('cancelled');
  });

  test('rejects when the library resolves with an error', async () => {
    (saveDocuments as jest.Mock).mockResolvedValue([{ error: 'No data was copied' }]);

    await expect(filePicker.saveFile('/cache/backup.zip', 'application/zip')).rejects.toThrow('No data was copied');
  });
});
