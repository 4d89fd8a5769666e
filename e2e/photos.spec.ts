import type { Page } from '@playwright/test';
import { createDiary, createProgressPhoto } from '../__tests__/support/records';
import type { AppDriver } from './support/AppDriver';
import { createPhotoFile } from './support/files';
import { expect, test } from './support/test';
import { spreadFingers } from './support/gestures';

/** Compares a portrait photo with a later one in landscape. */
async function openComparison(page: Page, app: AppDriver) {
  const [before, after] = [createProgressPhoto('2027-01-10'), createProgressPhoto('2027-03-14')];
  const files = {
    [before.filePath]: createPhotoFile(270, 480).buffer.toString('base64'),
    [after.filePath]: createPhotoFile(800, 600).buffer.toString('base64'),
  };
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ diary: createDiary({ progressPhotos: [before, after] }), files, premium: true });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('button', { name: 'Photo comparison' }).click();
  await page.getByRole('button', { name: 'Compare', exact: true }).click();
  await page.getByRole('slider', { name: 'Blend' }).hover();
}

test('dragging the slider to its end shows only the later photo', async ({ page, app }) => {
  await openComparison(page, app);
  await page.mouse.down();
  const slider = await page.getByRole('slider', { name: 'Blend' }).boundingBox();
  await page.mouse.move(385, slider!.y + slider!.height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByTestId('after-photo')).toHaveCSS('opacity', '1');
});

test('two fingers scale the later photo alone', async ({ page, app }) => {
  await openComparison(page, app);
  const images = page.getByRole('img', { name: /later photo blended/ }).locator('img');
  const getHeight = async (index: number) => (await images.nth(index).boundingBox())!.height;
  await spreadFingers(page, { x: 195, y: 300 });

  await expect.poll(() => getHeight(1)).toBeGreaterThan(600);
  expect(await getHeight(0)).toBe(477);
});
