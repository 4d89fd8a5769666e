import type { Page } from '@playwright/test';
import { createDiary, createDocument } from '../__tests__/support/records';
import type { AppDriver, OpenOptions } from './support/AppDriver';
import { getButton } from './support/controls';
import { PDF_FILE } from './support/files';
import { expect, test } from './support/test';
import { spreadFingers } from './support/gestures';

async function openList(page: Page, app: AppDriver, options: OpenOptions) {
  await app.open(options);
  await page.getByRole('tab', { name: 'Documents' }).click();
}

async function startThirdDocument(page: Page, app: AppDriver) {
  const documents = [createDocument('2027-01-21'), createDocument('2027-02-10')];
  await openList(page, app, { diary: createDiary({ documents }) });
  await getButton(page, 'Add document').click();
}

async function chooseLetter(page: Page, app: AppDriver) {
  await openList(page, app, { diary: createDiary() });
  await getButton(page, 'Add document').click();
  await app.chooseFile(getButton(page, 'Files'), PDF_FILE);
  await expect(page.getByLabel('Title')).toHaveValue('Arztbrief März (1)');
}

async function openGarmentLabel(page: Page, app: AppDriver) {
  await openList(page, app, { sample: 'fourMonths', premium: true });
  await page.getByText('Garment label').click();
  const image = page.getByRole('img', { name: 'Garment label' });
  await expect.poll(() => image.boundingBox()).toMatchObject({ x: 0, width: 390 });
  return image;
}

test('acceptance check 6: a free user’s third document opens the paywall and saves nothing', async ({ page, app }) => {
  await startThirdDocument(page, app);

  await expect(page.getByRole('heading', { name: 'Semestra Premium' })).toBeVisible();
  expect((await app.getCalls()).openedPickers).toEqual([]);
  expect((await app.readStoredData()).diary?.documents).toHaveLength(2);
});

test('continues to the third document after a purchase', async ({ page, app }) => {
  await startThirdDocument(page, app);
  await page.getByRole('button', { name: /^Buy for/ }).click();

  await expect(page.getByRole('dialog', { name: 'Add document' })).toBeVisible();
});

test('acceptance check 7: a document dated a year ago is listed with that date', async ({ page, app }) => {
  await chooseLetter(page, app);
  await page.getByRole('button', { name: /^Date on the document/ }).click();
  await app.pickDate('2026-03-17');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /^Arztbrief März \(1\)/ })).toContainText('17 March 2026');
});

test('acceptance check 7: the picker refuses a future date', async ({ page, app }) => {
  await chooseLetter(page, app);
  await page.getByRole('button', { name: /^Date on the document/ }).click();
  await app.pickDate('2027-03-18');
  await page.getByTestId('date-time-picker').getByRole('button', { name: 'Cancel' }).click();

  await expect(getButton(page, 'Date on the document: 17 March 2027')).toBeVisible();
});

test('opens an imported "Arztbrief März (1).PDF" unchanged', async ({ page, app }) => {
  await chooseLetter(page, app);
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: /^Arztbrief März \(1\)/ }).click();

  await expect
    .poll(async () => (await app.getCalls()).viewedPdfs)
    .toMatchObject([{ base64: PDF_FILE.buffer.toString('base64') }]);
});

test('zooms an image on a double tap', async ({ page, app }) => {
  const image = await openGarmentLabel(page, app);
  await page.mouse.dblclick(195, 400, { delay: 30 });

  await expect.poll(async () => (await image.boundingBox())?.width).toBeCloseTo(975, 0);
});

test('zooms an image with two fingers', async ({ page, app }) => {
  const image = await openGarmentLabel(page, app);
  await spreadFingers(page, { x: 195, y: 400 });

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(500);
});
