import { expect, test } from './support/test';

test('acceptance check 10: a restored backup brings back every entry and file', async ({ page, app }) => {
  await app.open({ sample: 'fourMonths' });
  const expectedDiary = (await app.readStoredData()).diary;
  const expectedFiles = await app.readStoredFiles();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Back up your diary' }).click();
  const backup = await app.receiveFile(page.getByRole('button', { name: 'Create backup' }));

  await app.open();
  expect(await app.readStoredFiles()).toEqual({});
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await app.chooseFile(page.getByRole('button', { name: 'Choose backup file' }), backup);
  await page.getByRole('button', { name: 'Restore this backup' }).click();

  await expect(page.getByText(/^Restored: \d+ days, \d+ sessions, 4 documents$/)).toBeVisible();
  expect((await app.readStoredData()).diary).toEqual(expectedDiary);
  expect(Object.keys(expectedFiles).length).toBeGreaterThanOrEqual(4);
  expect(await app.readStoredFiles()).toEqual(expectedFiles);
});

test('acceptance check 12: denied notifications show a warning in Settings', async ({ page, app }) => {
  await app.open({ sample: 'week', outcomes: { notificationPrompt: 'denied' } });

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Evening' }).click();

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
});
