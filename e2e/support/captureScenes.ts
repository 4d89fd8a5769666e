// The `screenshots` project. runScreenshots.ts selects its tests by title and sets SCREENSHOT_TALL.
import type { Page } from '@playwright/test';
import { loadScenes, showScene, waitUntilSettled } from './scenes';
import { test } from './test';
import { VARIANTS, type Variant } from './variants';

const MAX_HEIGHT = 4000;
const isTall = process.env.SCREENSHOT_TALL === 'true';

/** Grows the viewport by the largest overflow among the scroll views of the frontmost screen. */
async function fitViewportToContent(page: Page, { width, height }: Variant['viewport']): Promise<void> {
  const overflow = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"], [inert]'),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_HEIGHT) });
  await waitUntilSettled(page);
}

for (const scene of loadScenes()) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${scene.name} [${variantName}]`, async ({ page, app }) => {
      await showScene(scene, variant, { page, app });
      if (isTall) {
        await fitViewportToContent(page, variant.viewport);
      }
      await page.screenshot({ path: `build/screenshots/${scene.name}.${variantName}${isTall ? '.tall' : ''}.png` });
    });
  }
}
