import { unzipSync } from 'fflate';
import { createBackup } from '../../src/backup';
import { ignoreProgress, readDataText, saveBackup } from '../storage/support/backups';
import { createExamplePhone, grantPremium } from '../storage/support/exampleDiary';

test('saves data.json and the files under a dated name', async () => {
  const phone = await createExamplePhone();
  const archive = await saveBackup(phone);
  expect(Object.keys(unzipSync(archive))).toEqual(['data.json', 'files/letter.pdf', 'files/thighs.jpg']);
  expect(phone.savedFiles[0]).toMatchObject({ name: 'Semestra-backup-2027-03-17.zip', mimeType: 'application/zip' });
});

test('lists the SHA-256 of each file, and null for a missing one', async () => {
  const phone = await createExamplePhone();
  phone.removeFile('files/thighs.jpg');
  expect(JSON.parse(readDataText(await saveBackup(phone))).files).toEqual([
    { path: 'files/letter.pdf', sha256: 'd9c2649d18ac2776f94479589c8247d72e7c070977240abf79e33a2ffd54302c' },
    { path: 'files/thighs.jpg', sha256: null },
  ]);
});

test('omits the entitlement', async () => {
  const phone = await createExamplePhone();
  await grantPremium(phone);
  expect(readDataText(await saveBackup(phone))).not.toMatch(/entitlement|premium|token/i);
});

test('reads no file into JavaScript', async () => {
  const phone = await createExamplePhone();
  const readFile = jest.fn();
  const fileSystem = { ...phone.services.fileSystem, readFile };
  expect(await createBackup(phone.store, { ...phone.services, fileSystem }, ignoreProgress)).toBe('saved');
  expect(readFile).not.toHaveBeenCalled();
});

test('reports progress that rises to 1', async () => {
  const phone = await createExamplePhone();
  const percentages = [];
  await createBackup(phone.store, phone.services, (fraction) => percentages.push(Math.round(fraction * 100)));
  expect(percentages).toEqual([25, 50, 67, 83, 100, 100]);
});

test.each([
  ['save', 'saved', expect.stringMatching(/^2027-03-17T19:30:00/)],
  ['cancel', 'cancelled', null],
  ['fail', 'failed', null],
])(
  'when the picker outcome is %s, the result is %s and the cache is empty',
  async (saveFile, expectedResult, expectedLastBackupAt) => {
    const phone = await createExamplePhone();
    phone.outcomes.set({ saveFile });
    const result = await createBackup(phone.store, phone.services, ignoreProgress).catch(({ reason }) => reason);
    expect(result).toBe(expectedResult);
    expect(phone.getData().preferences.lastBackupAt).toEqual(expectedLastBackupAt);
    expect(phone.listCachedFiles()).toEqual([]);
  },
);

test('names a full disk', async () => {
  const phone = await createExamplePhone();
  jest.spyOn(phone.services.fileSystem, 'getFreeBytes').mockResolvedValue(0);
  await expect(saveBackup(phone)).rejects.toMatchObject({ reason: 'storageFull' });
});

test('saves no backup whose data.json a restore would refuse as too large', async () => {
  const phone = await createExamplePhone();
  jest.spyOn(phone.services.fileSystem, 'getSize').mockResolvedValue(64 * 1024 * 1024 + 1);
  await expect(saveBackup(phone)).rejects.toMatchObject({ reason: 'limitExceeded' });
  expect(phone.savedFiles).toEqual([]);
});
