import type { Page } from '@playwright/test';
import { getButton, saveForm } from './support/controls';
import { tapPain } from './support/gestures';
import { expect, test } from './support/test';

/** Logs today. `editForm` sets the fields that differ from an ordinary day. */
async function logToday(page: Page, pain: number, editForm?: () => Promise<void>) {
  await getButton(page, 'Log today').click();
  await tapPain(page, pain);
  await editForm?.();
  await saveForm(page);
}

test('the dashboard and the calendar follow the first week after a fresh install', async ({ page, app }) => {
  await test.step('set up the profile', async () => {
    await app.open({ now: '2027-03-01T19:30:00' });
    await page.getByRole('checkbox', { name: /not a medical device/ }).click();
    await getButton(page, 'Get started').click();
    await page.getByLabel('Height').fill('165');
    await getButton(page, /^Date of birth/).click();
    await app.pickDate('1988-03-04');
    await getButton(page, 'Start my diary').click();
    await expect(page.getByText('No entries yet')).toBeVisible();
  });

  await test.step('log Monday with a drainage session, and decline the reminders', async () => {
    await logToday(page, 5, () => getButton(page, 'Add session: Drainage').click());
    await getButton(page, 'Not now').click();
  });

  await test.step('log Tuesday without compression', async () => {
    await app.setNow('2027-03-02T19:30:00');
    await logToday(page, 6, () => page.getByRole('switch', { name: 'Compression worn' }).click());
  });

  await test.step('log Wednesday to Sunday as ordinary days', async () => {
    for (const date of ['2027-03-03', '2027-03-04', '2027-03-05', '2027-03-06', '2027-03-07']) {
      await app.setNow(`${date}T19:30:00`);
      await logToday(page, 2);
    }
  });

  await test.step('read the dashboard after a restart', async () => {
    await app.reload();
    // (7/180 days + 6/24 worn days + 1/26 therapy weeks + 1 for the profile + 0 for weight) ÷ 5, rounded down.
    await expect(getButton(page, / 7 of 180 days documented 5 days compression streak/)).toContainText('26%');
    await expect(getButton(page, /^Compression.*6 of 7 days/)).toContainText('On track');
    await expect(getButton(page, /^Therapy.*1\.0 a week/)).toContainText('On track');
    await expect(getButton(page, /^Exercise.*0\.0 a week/)).toContainText('Low');
  });

  await test.step('read the calendar', async () => {
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect(getButton(page, 'Monday, 1 March, compression worn, therapy')).toBeVisible();
    await expect(getButton(page, 'Tuesday, 2 March, compression not worn')).toBeVisible();
    await expect(getButton(page, /March, compression worn/)).toHaveCount(6);
    await expect(page.getByText('days logged').locator('..')).toHaveText('7days logged');
    await expect(page.getByText('days worn').locator('..')).toHaveText('6days worn');
    await expect(page.getByText('average pain').locator('..')).toHaveText('3.0average pain');
    await expect(page.getByText('Current streak').locator('..')).toHaveText('Current streak5 days');
  });
});
