import { readPdf } from './support/readPdf';
import { expect, test } from './support/test';

test('acceptance check 9: a free user buys premium, shares the PDF and sees no more ads', async ({ page, app }) => {
  await app.open({ sample: 'fourMonths' });
  await expect(page.getByTestId('ad-banner')).toBeVisible();

  await page.getByRole('button', { name: 'Clinic report' }).click();
  await page.getByRole('button', { name: 'Buy for €9.99' }).click();
  const file = await app.receiveFile(page.getByRole('button', { name: 'Create and share PDF' }));

  expect(file.name).toBe('Therapy-record_Sample-Patient_2026-11-06_2027-03-16.pdf');
  expect((await readPdf(file.buffer)).map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Conservative therapy record: lipedema .*Sample Patient/),
  ]);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
});

test('the selected documents follow the report', async ({ page, app }) => {
  await app.open({ sample: 'sevenMonths', premium: true });
  await page.getByRole('button', { name: /^Clinic report/ }).click();
  await page.getByRole('checkbox', { name: 'Diagnosis' }).click();
  await page.getByRole('checkbox', { name: 'Garment label' }).click();
  const file = await app.receiveFile(page.getByRole('button', { name: 'Create and share PDF' }));

  expect((await readPdf(file.buffer)).slice(1)).toMatchObject([
    { text: expect.stringContaining('lipedema of both legs') },
    { text: expect.stringContaining('Tender on pressure') },
    { imageCount: 1 },
  ]);
});
