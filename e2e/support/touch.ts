import type { Page } from '@playwright/test';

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
