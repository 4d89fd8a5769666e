import { createDayEntries, createDiary } from '../__tests__/support/records';
import { getButton } from './support/controls';
import { expect, test } from './support/test';

const preferences = { remindersOffered: true };
const diary = createDiary({ dayEntries: createDayEntries('2027-03-16', 179) });

test('acceptance check 8: the 180th documented day completes its checklist item', async ({ page, app }) => {
  await app.open({ diary, preferences });
  await getButton(page, /Your record for the clinic/).click();
  await expect(getButton(page, /180 documented days/)).toHaveAccessibleName(/179, .*, in progress$/);

  await getButton(page, 'Back').click();
  await getButton(page, 'Log today').click();
  await page.getByRole('slider', { name: 'Pain' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /Your record for the clinic/).click();

  await expect(getButton(page, /180 documented days/)).toHaveAccessibleName(/180, .*, complete$/);
});

test('the dashboard moves to the new day after a night in the background', async ({ page, app }) => {
  await app.open({ diary, preferences, now: '2027-03-16T22:00:00' });
  await expect(page.getByText('Today is logged')).toBeVisible();

  await app.setNow('2027-03-17T07:00:00');

  await expect(page.getByText('Wednesday, 17 March')).toBeVisible();
  await expect(getButton(page, 'Log today')).toBeVisible();
});

test('a logged day in the seven-day row opens its details', async ({ page, app }) => {
  await app.open({ diary, preferences });

  await getButton(page, /Monday, 15 March/).click();

  await expect(page.getByRole('heading', { name: 'Mon, 15 March' })).toBeVisible();
});

test('the exercise light opens the therapy list filtered to exercise', async ({ page, app }) => {
  await app.open({ sample: 'week', preferences });

  await getButton(page, /Exercise:/).click();
  await getButton(page, 'Open exercise').click();

  await expect(page.getByRole('radio', { name: 'Exercise' })).toBeChecked();
});

for (const { width, height, fontScale } of [
  { width: 320, height: 568, fontScale: 1 },
  { width: 360, height: 640, fontScale: 1.15 },
  { width: 320, height: 693, fontScale: 2 },
]) {
  test(`"Log today" is above the tab bar at ${width} × ${height} with font scale ${fontScale}`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open({ diary, preferences, language: 'de', fontScale });

    const button = await getButton(page, 'Heute eintragen').boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();

    expect(button.y + button.height).toBeLessThanOrEqual(tabBar.y);
  });
}

test('a slow ad takes no space', async ({ page, app }) => {
  await app.open({ diary, preferences, outcomes: { adBanner: 'slow' } });

  await expect(page.getByTestId('ad-slot')).toHaveCSS('height', '0px');
});
