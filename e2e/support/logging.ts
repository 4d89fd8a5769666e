import { expect, type Page } from '@playwright/test';

const SLIDER_THUMB_SIZE = 28;

/** Taps the point of `pain` on the slider by its screen coordinates, so that Playwright scrolls nothing into view. */
export async function tapPain(page: Page, pain: number, sliderName = 'Pain'): Promise<void> {
  const slider = page.getByRole('slider', { name: sliderName });
  await expect(slider).toBeInViewport({ ratio: 1 });
  // A trial click waits for the opening transition to end, and sends no event.
  await slider.click({ trial: true });
  const box = await slider.boundingBox();
  if (!box) {
    throw new Error(`The slider "${sliderName}" has no bounding box`);
  }
  const x = box.x + SLIDER_THUMB_SIZE / 2 + ((box.width - SLIDER_THUMB_SIZE) * pain) / 10;
  await page.mouse.click(x, box.y + box.height / 2);
  await expect(slider).toHaveAttribute('aria-valuenow', String(pain));
}
