import { DeviceEventEmitter, NativeModules } from 'react-native';
import { archiver } from '../../src/services/native/archiver';
import { createNativeError } from './platforms';

// The library's JavaScript runs unchanged on this native module.
const nativeModule = { zipFolder: jest.fn(), unzip: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.RNZipArchive = nativeModule;

function emitProgress(progress: number) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });
}

test('zips the directory as a whole, so that entries keep their relative paths', async () => {
  await archiver.zip('/cache/staging', '/cache/backup.zip', jest.fn());

  expect(nativeModule.zipFolder).toHaveBeenCalledWith('/cache/staging', '/cache/backup.zip', -1);
});

test('reports progress while unzipping', async () => {
  const onProgress = jest.fn();
  nativeModule.unzip.mockImplementationOnce(async () => [0.25, 1].forEach(emitProgress));

  await archiver.unzip('/cache/backup.zip', '/cache/staging', onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test.each(['ERR_CORRUPT_ARCHIVE', 'ERR_UNSAFE_PATH'])('rejects when unzipping fails with %s', async (code) => {
  nativeModule.unzip.mockRejectedValueOnce(createNativeError(code));

  await expect(archiver.unzip('/cache/backup.zip', '/cache/staging', jest.fn())).rejects.toThrow(code);
});

test('reports no progress after a failure', async () => {
  const onProgress = jest.fn();
  nativeModule.zipFolder.mockRejectedValueOnce(createNativeError('ERR_ZIP'));
  await archiver.zip('/cache/staging', '/cache/backup.zip', onProgress).catch(() => undefined);

  emitProgress(0.5);

  expect(onProgress).not.toHaveBeenCalled();
});
