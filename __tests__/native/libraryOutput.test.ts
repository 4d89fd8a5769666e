import { discardAllLeftovers } from '../../src/services/native/libraryOutput';
import { CachesDirectoryPath, createDirectories, createFile, listFileNames, removeDirectories } from './nodeBackedFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeBackedFs'));

beforeEach(createDirectories);
afterEach(removeDirectories);

test('launch removes the camera photo of an interrupted import, and no other file', async () => {
  createFile(`${CachesDirectoryPath}/rn_image_picker_lib_temp_1.jpg`);
  createFile(`${CachesDirectoryPath}/unrelated.jpg`);

  await discardAllLeftovers();

  expect(listFileNames(CachesDirectoryPath)).toEqual(['unrelated.jpg']);
});
