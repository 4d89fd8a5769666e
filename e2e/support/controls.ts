import { expect, type Locator, type Page } from '@playwright/test';

/** A string must equal the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses Save, and waits until the form has closed. */
export async function saveForm(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}
