import { expect, test } from './support/test';

test('acceptance check 1: a completed profile leads to an empty dashboard', async ({ page, app }) => {
  await app.open();

  await page.getByRole('checkbox', { name: /not a medical device/ }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByLabel('Height').fill('165');
  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await app.pickDate('1988-03-04');
  await page.getByRole('radio', { name: 'Stage II', exact: true }).click();
  await page.getByRole('button', { name: 'Start my diary' }).click();

  await expect(page.getByText('No entries yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /\b0 of 180 days documented/ })).toBeVisible();
});
