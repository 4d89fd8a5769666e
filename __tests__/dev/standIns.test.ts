import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createArchiver, createFileSystem, decodeBase64, encodeBase64 } from '../../dev/standIns';

const ignoreProgress = () => undefined;

let fileSystem;
let directory;

beforeEach(() => {
  fileSystem = createFileSystem();
  directory = fileSystem.cacheDirectory;
});

describe('file system', () => {
  test('rejects a write into a missing directory', async () => {
    await expect(fileSystem.writeFile(`${directory}/missing/a.txt`, 'a', 'utf8')).rejects.toThrow('ENOENT');
  });

  test('rejects a move onto an existing file', async () => {
    await fileSystem.writeFile(`${directory}/a.txt`, 'a', 'utf8');
    await fileSystem.writeFile(`${directory}/b.txt`, 'b', 'utf8');

    await expect(fileSystem.moveFile(`${directory}/a.txt`, `${directory}/b.txt`)).rejects.toThrow('EEXIST');
  });

  test('keeps a sibling whose name starts with that of a removed directory', async () => {
    await fileSystem.makeDirectory(`${directory}/files/nested`);
    await fileSystem.makeDirectory(`${directory}/files-old`);

    await fileSystem.remove(`${directory}/files`);

    expect(await fileSystem.listDirectory(directory)).toMatchObject([{ name: 'files-old' }]);
  });

  test('hashes a file with SHA-256', async () => {
    await fileSystem.writeFile(`${directory}/a.txt`, 'abc', 'utf8');

    expect(await fileSystem.hashFile(`${directory}/a.txt`)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});

describe('archiver', () => {
  test('names entries relative to the source directory', async () => {
    await fileSystem.makeDirectory(`${directory}/source/files`);
    await fileSystem.writeFile(`${directory}/source/files/a.txt`, 'Hüfte', 'utf8');

    await createArchiver(fileSystem).zip(`${directory}/source`, `${directory}/a.zip`, ignoreProgress);

    const entries = unzipSync(decodeBase64(await fileSystem.readFile(`${directory}/a.zip`, 'base64')));
    expect(strFromU8(entries['files/a.txt'])).toBe('Hüfte');
  });

  test('rejects an entry outside the target directory', async () => {
    await fileSystem.writeFile(`${directory}/a.zip`, encodeBase64(zipSync({ '../a.txt': strToU8('a') })), 'base64');

    const result = createArchiver(fileSystem).unzip(`${directory}/a.zip`, `${directory}/target`, ignoreProgress);

    await expect(result).rejects.toThrow('outside targetDirectory');
  });
});
