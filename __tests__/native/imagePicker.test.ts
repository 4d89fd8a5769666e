import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { imagePicker } from '../../src/services/native/imagePicker';
import { CachesDirectoryPath, createDirectories, createFile, listFileNames, removeDirectories } from './nodeBackedFs';
import { describeOn } from './platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeBackedFs'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

async function createResponse() {
  return { assets: [{ uri: `file://${createFile(`${CachesDirectoryPath}/rn_image_picker_lib_temp_1.jpg`)}` }] };
}

beforeEach(() => {
  createDirectories();
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockImplementation(createResponse);
  jest.mocked(launchImageLibrary).mockImplementation(createResponse);
});
afterEach(removeDirectories);

test('resolves with an unnamed file in the directory that the next launch removes', async () => {
  await expect(imagePicker.takePhoto()).resolves.toEqual({
    status: 'picked',
    file: { name: null, path: expect.stringContaining(`${CachesDirectoryPath}/temporary/`) },
  });
});

test('does not add a photo to the gallery', async () => {
  await imagePicker.takePhoto();

  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ saveToPhotos: false }));
});

test("removes the library's second copy of the original", async () => {
  createFile(`${CachesDirectoryPath}/rn_image_picker_lib_temp_2.jpg`);

  await imagePicker.pickPhoto();

  expect(listFileNames()).toEqual(['import.tmp']);
});

test('requests no permission for the photo library', async () => {
  await imagePicker.pickPhoto();

  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' as const }, 'unavailable'],
  [{ errorCode: 'permission' as const }, 'denied'],
])('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  await expect(imagePicker.takePhoto()).resolves.toEqual({ status });
});

test('rejects when the library resolves with any other error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(imagePicker.pickPhoto()).rejects.toThrow('Unsupported file type');
});

describeOn('ios', () => {
  test.each([
    ['blocked' as const, 'denied'],
    ['unavailable' as const, 'unavailable'],
  ])('does not open the camera when its permission is %s', async (permission, status) => {
    jest.mocked(request).mockResolvedValue(permission);

    await expect(imagePicker.takePhoto()).resolves.toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describeOn('android', () => {
  test('opens the camera app without requesting a permission', async () => {
    await imagePicker.takePhoto();

    expect(request).not.toHaveBeenCalled();
  });
});
