import { expect, type Page } from '@playwright/test';
import { waitUntilSettled } from './scenes';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const SLIDER_THUMB_SIZE = 28;

/** Taps the point of `pain` on the slider by its screen coordinates, so that Playwright scrolls nothing into view. */
export async function tapPain(page: Page, pain: number, sliderName = 'Pain'): Promise<void> {
  const slider = page.getByRole('slider', { name: sliderName });
  await expect(slider).toBeInViewport({ ratio: 1 });
  // Not a trial click, whose retries during the opening transition scroll the form.
  await waitUntilSettled(page);
  const box = await slider.boundingBox();
  if (!box) {
    throw new Error(`The slider "${sliderName}" has no bounding box`);
  }
  const x = box.x + SLIDER_THUMB_SIZE / 2 + ((box.width - SLIDER_THUMB_SIZE) * pain) / 10;
  await page.mouse.click(x, box.y + box.height / 2);
  await expect(slider).toHaveAttribute('aria-valuenow', String(pain));
}

/** Drags the mouse 200 points to the left, at the height `y`. */
export async function swipeLeft(page: Page, y: number): Promise<void> {
  await page.mouse.move(320, y);
  await page.mouse.down();
  await page.mouse.move(120, y, { steps: 12 });
  await page.mouse.up();
}

/** Drags a finger along the centre line of `box`, between two fractions of its width. */
export async function dragHorizontally(
  page: Page,
  box: Box,
  startFraction: number,
  endFraction: number,
): Promise<void> {
  const stepCount = 8;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const fraction = startFraction + ((endFraction - startFraction) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + box.width * fraction, y: box.y + box.height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Moves two fingers apart horizontally, from 80 to 280 points, around `center`. */
export async function spreadFingers(page: Page, center: { x: number; y: number }): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (radius: number) =>
    [-radius, radius].map((offset, id) => ({ id, x: center.x + offset, y: center.y }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(40) });
  for (let radius = 50; radius <= 140; radius += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(radius) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
