import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

/** Prints `html` on A4 pages with Chromium, and resolves with the PDF. The page can request no resource. */
export async function printHtml(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}
