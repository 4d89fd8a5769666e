import { createDayEntries, createDiary, createSession } from '../__tests__/support/records';
import { expect, test } from './support/test';

async function openAnalysis(page, name) {
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('button', { name }).click();
}

test('acceptance check 11: 9 linked sessions of 10 units make the follow-up prescription due', async ({
  page,
  app,
}) => {
  const therapySessions = createDayEntries('2027-03-16', 9).map(({ date }) => createSession(date));
  await app.open({ diary: createDiary({ therapySessions }), premium: true });
  await openAnalysis(page, 'Prescriptions');

  await page.getByRole('button', { name: 'Add prescription' }).click();
  await page.getByLabel('Prescribed units').fill('10');
  await page.getByRole('button', { name: 'Issued on' }).click();
  await app.pickDate('2027-03-01');
  await page.getByRole('button', { name: 'Valid until:' }).click();
  await app.pickDate('2027-05-31');
  await expect(page.getByRole('switch', { name: 'Link 9 sessions' })).toBeChecked();
  await page.getByRole('button', { name: 'Save' }).click();

  const card = page.getByRole('button', { name: 'Drainage, 10 units' });
  await expect(card).toContainText('Follow-up prescription due');
  await expect(card).toContainText('1 left');
});

test('a tap on the figure selects the zone under the finger', async ({ page, app }) => {
  await app.open({ sample: 'fourMonths', premium: true });
  await openAnalysis(page, 'Body map');

  await page.getByTestId('zone-back-right-buttocks').click();

  await expect(page.getByRole('radio', { name: 'Buttocks' })).toBeChecked();
});

for (const { width, fontScale } of [
  { width: 430, fontScale: 1 },
  { width: 320, fontScale: 2 },
]) {
  test(`the review image is 1080 × 1620 pixels at width ${width} and font scale ${fontScale}`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await app.open({ sample: 'fourMonths', premium: true, fontScale });
    await openAnalysis(page, '30-day review');

    const { buffer } = await app.receiveFile(page.getByRole('button', { name: 'Share as image' }));

    // A PNG stores its width and height from byte 16.
    expect([buffer.readUInt32BE(16), buffer.readUInt32BE(20)]).toEqual([1080, 1620]);
  });
}
