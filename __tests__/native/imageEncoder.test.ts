import ImageResizer from '@bam.tech/react-native-image-resizer';
import { imageEncoder } from '../../src/services/native/imageEncoder';
import { CachesDirectoryPath, createDirectories, createFile, listFileNames, removeDirectories } from './nodeBackedFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeBackedFs'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const createResizedImage = ImageResizer.createResizedImage as jest.Mock;

beforeEach(() => {
  createDirectories();
  createResizedImage.mockImplementation(async () => ({ path: createFile(`${CachesDirectoryPath}/output.JPEG`) }));
});
afterEach(removeDirectories);

test('requests a JPEG without metadata that is never scaled up', async () => {
  await imageEncoder.encodeJpeg('/cache/scan #1.heic', 2400);

  expect(createResizedImage).toHaveBeenCalledWith(
    'file:///cache/scan%20%231.heic',
    2400,
    2400,
    'JPEG',
    85,
    0,
    null,
    false,
    {
      mode: 'contain',
      onlyScaleDown: true,
    },
  );
});

test('moves the result to the directory that the next launch removes', async () => {
  await expect(imageEncoder.encodeJpeg('/cache/import.tmp', 2400)).resolves.toContain(
    `${CachesDirectoryPath}/temporary/`,
  );
  expect(listFileNames()).toEqual(['image.jpg']);
});

test('rejects when the image cannot be decoded', async () => {
  createResizedImage.mockRejectedValue(new Error('Unable to load source image from path'));

  await expect(imageEncoder.encodeJpeg('/cache/import.tmp', 2400)).rejects.toThrow('Unable to load');
});
