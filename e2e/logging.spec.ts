import type { Page } from '@playwright/test';
import { createDayEntries, createDayEntry, createDiary, createSession } from '../__tests__/support/records';
import { createI18n } from '../src/i18n';
import { getButton, saveForm } from './support/controls';
import { swipeLeft, tapPain } from './support/gestures';
import { expect, test } from './support/test';

const GREEN = 'rgb(34, 197, 94)';
const preferences = { remindersOffered: true };

async function logToday(page: Page, pain: number) {
  await getButton(page, 'Log today').click();
  await tapPain(page, pain);
  await saveForm(page);
}

test('acceptance check 3: a logged day is green in the calendar, with a streak of 1', async ({ page, app }) => {
  await app.open({ diary: createDiary(), preferences });

  await getButton(page, 'Log today').click();
  await getButton(page, 'Increase Hours').click();
  await getButton(page, 'Increase Hours').click();
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await tapPain(page, 4);
  await saveForm(page);
  await expect(page.getByRole('status')).toContainText('17 March saved: compression 10 h, class 2, pain 4');
  await page.getByRole('tab', { name: 'Calendar' }).click();

  const today = getButton(page, 'Today, Wednesday, 17 March, compression worn');
  await expect(today.locator('..').locator('div').first()).toHaveCSS('background-color', GREEN);
  await expect(page.getByText('Current streak').locator('..')).toHaveText('Current streak1 day');
});

test('acceptance check 4: an existing entry opens prefilled and is edited in place', async ({ page, app }) => {
  await app.open({ diary: createDiary({ dayEntries: [createDayEntry('2027-03-17', { pain: 4, note: 'Tired' })] }) });

  await getButton(page, /Today is logged/).click();
  await expect(page.getByRole('slider', { name: 'Pain' })).toHaveAttribute('aria-valuenow', '4');
  await expect(page.getByRole('slider', { name: 'Hours' })).toHaveAttribute('aria-valuenow', '10');
  await expect(page.getByRole('radio', { name: 'Flat-knit' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Tired');
  await tapPain(page, 6);
  await saveForm(page);

  expect((await app.readStoredData()).diary.dayEntries).toMatchObject([{ date: '2027-03-17', pain: 6 }]);
});

test('acceptance check 5: a session shows its note, and one tap edits it', async ({ page, app }) => {
  await app.open({ diary: createDiary() });
  await page.getByRole('tab', { name: 'Therapy' }).click();
  await getButton(page, 'Add session').click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('45');
  await page.getByRole('textbox', { name: 'Note' }).fill('Legs felt lighter');
  await saveForm(page);
  const session = getButton(page, /Lymphatic drainage.*Legs felt lighter/);
  await expect(session).toContainText('45 min');

  await session.click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('60');
  await saveForm(page);

  await expect(session).toContainText('60 min');
  expect((await app.readStoredData()).diary.therapySessions).toMatchObject([{ kind: 'mld', durationMin: 60 }]);
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`a day takes three taps and no scrolling at ${width}×${height}, and survives a reload`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open({ diary: createDiary({ dayEntries: createDayEntries('2027-03-16', 7) }) });
    const eventCounts = await page.evaluateHandle(() => {
      const counts = { pointerdown: 0, scroll: 0 };
      for (const type of ['pointerdown', 'scroll'] as const) {
        document.addEventListener(type, () => counts[type]++, { capture: true });
      }
      return counts;
    });

    await logToday(page, 4);

    expect(await eventCounts.jsonValue()).toEqual({ pointerdown: 3, scroll: 0 });
    await app.reload();
    await expect(getButton(page, /Today is logged/)).toContainText('Pain 4 of 10');
  });
}

test('the pain slider needs no scrolling in German at 320×568', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ diary: createDiary(), language: 'de' });

  await getButton(page, createI18n('de').t('dashboard.logToday')).click();

  await expect(page.getByRole('slider', { name: 'Schmerz' })).toBeInViewport({ ratio: 1 });
});

test('a double click on Save stores one entry and one session', async ({ page, app }) => {
  await app.open({ diary: createDiary(), preferences });
  await getButton(page, 'Log today').click();
  await tapPain(page, 2);
  await getButton(page, 'Add session: Drainage').click();

  await getButton(page, 'Save').dblclick();

  await expect(getButton(page, 'Save')).toBeHidden();
  expect((await app.readStoredData()).diary).toMatchObject({
    dayEntries: [{ pain: 2 }],
    therapySessions: [{ kind: 'mld' }],
  });
});

test.describe('an error is scrolled into view', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('for the unset pain', async ({ page, app }) => {
    await app.open({ diary: createDiary() });
    await getButton(page, 'Log today').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Tired');

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('slider', { name: 'Pain' })).toBeInViewport({ ratio: 1 });
  });

  test('for a missing duration', async ({ page, app }) => {
    await app.open({ diary: createDiary() });
    await getButton(page, 'Log today').click();
    await getButton(page, 'Add session: Exercise').click();
    await page.getByRole('textbox', { name: 'Duration, session 1' }).clear();
    await getButton(page, 'Increase Hours').click();
    await tapPain(page, 2);

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toHaveText('Please fill this in.');
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  });
});

test('swiping a session deletes it after confirmation', async ({ page, app }) => {
  await app.open({ diary: createDiary({ therapySessions: [createSession('2027-03-16')] }) });
  await page.getByRole('tab', { name: 'Therapy' }).click();
  const box = await getButton(page, /Lymphatic drainage/).boundingBox();

  await swipeLeft(page, box.y + box.height / 2);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('swiping the calendar shows the next month', async ({ page, app }) => {
  await app.open({ diary: createDiary() });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await getButton(page, 'Previous month').click();
  const box = await getButton(page, /10 February/).boundingBox();

  await swipeLeft(page, box.y + box.height / 2);

  await expect(getButton(page, 'March 2027. Choose a month')).toBeVisible();
});

test('ten years of sessions render only the rows near the screen', async ({ page, app }) => {
  await app.open({ sample: 'tenYears' });

  await page.getByRole('tab', { name: 'Therapy' }).click();

  await expect(page.getByRole('heading', { name: 'Last week' })).toBeVisible();
  expect(await page.getByText(/^\d+ min$/).count()).toBeLessThan(100);
});

for (const [timezoneId, now] of [
  ['America/Los_Angeles', '2027-03-01T20:25:00'],
  ['Pacific/Auckland', '2027-03-01T00:10:00'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test(`a log at ${now} has the local date`, async ({ page, app }) => {
      await app.open({ diary: createDiary(), preferences, now });

      await logToday(page, 3);
      await page.getByRole('tab', { name: 'Calendar' }).click();

      await expect(getButton(page, 'Today, Monday, 1 March, compression worn')).toBeVisible();
      expect((await app.readStoredData()).diary.dayEntries).toMatchObject([{ date: '2027-03-01' }]);
    });
  });
}

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('an entry made in Berlin after midnight keeps its date, although that is after today', async ({ page, app }) => {
    const entry = createDayEntry('2027-03-18', { createdAt: '2027-03-18T00:10:00+01:00' });
    await app.open({ diary: createDiary({ dayEntries: [entry] }), now: '2027-03-17T19:30:00' });

    await page.getByRole('tab', { name: 'Calendar' }).click();
    await getButton(page, 'Thursday, 18 March, compression worn').click();
    await getButton(page, 'Edit entry').click();
    await tapPain(page, 7);
    await saveForm(page);

    expect((await app.readStoredData()).diary.dayEntries).toMatchObject([{ date: '2027-03-18', pain: 7 }]);
  });
});

test('the day on which daylight saving begins is "yesterday" just after midnight', async ({ page, app }) => {
  await app.open({ diary: createDiary({ dayEntries: createDayEntries('2027-03-28', 2) }), now: '2027-03-29T00:30:00' });
  await getButton(page, 'Log today').click();
  // The header exists before the form has slid into place.
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });

  await getButton(page, /Open another day/).click();
  await app.pickDate('2027-03-28');

  await expect(getButton(page, 'Yesterday, 28 Mar. Open another day')).toBeVisible();
});
