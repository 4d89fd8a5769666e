import type { Page } from '@playwright/test';
import { createDiary, createWeightEntry } from '../__tests__/support/records';
import { getButton } from './support/controls';
import { dragHorizontally } from './support/gestures';
import { expect, test } from './support/test';

const weightEntries = [
  createWeightEntry('2027-01-01', 92.4),
  createWeightEntry('2027-02-07', 91),
  createWeightEntry('2027-03-17', 90),
];

async function addWeight(page: Page, text: string) {
  await getButton(page, /Weight and BMI/).click();
  await getButton(page, 'Add weight').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill(text);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 2: 90 kg at 165 cm is BMI 33.1, amber, under a line at 35', async ({ page, app }) => {
  await app.open({ diary: createDiary({ profile: { heightCm: 165, bmiThreshold: 35 } }) });

  await addWeight(page, '90');
  await page.getByRole('radio', { name: 'BMI' }).click();

  await expect(page.getByText('BMI 33.1', { exact: true })).toBeVisible();
  const line = await page.getByTestId('threshold-line').boundingBox();
  const axisLabel = await page.getByRole('slider').getByText('35', { exact: true }).boundingBox();
  expect(line.y + line.height / 2).toBeCloseTo(axisLabel.y + axisLabel.height / 2, 0);

  await getButton(page, 'Back').click();
  const amberText = 'rgb(255, 193, 7)';
  await expect(getButton(page, /BMI: 33\.1/).getByText('Near limit')).toHaveCSS('color', amberText);
});

test('a weight typed with a decimal comma survives a restart', async ({ page, app }) => {
  await app.open({ diary: createDiary() });

  await addWeight(page, '93,5');
  await app.reload();
  await getButton(page, /Weight and BMI/).click();

  await expect(getButton(page, /93\.5\skg/)).toContainText('17 March');
});

test.describe('with three weights', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, app }) => {
    await app.open({ diary: createDiary({ weightEntries }) });
    await getButton(page, /Weight and BMI/).click();
  });

  test('a tap on the chart selects the nearest weight', async ({ page }) => {
    await page.getByRole('slider').tap();

    await expect(page.getByText('1.4 kg less than on 1 January')).toBeVisible();
  });

  test('a drag across the chart selects the weight at its end', async ({ page }) => {
    await dragHorizontally(page, await page.getByRole('slider').boundingBox(), 0.8, 0.05);

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^1 January: 92\.4/);
  });

  test('a swipe on a row asks before deleting its weight', async ({ page }) => {
    await dragHorizontally(page, await getButton(page, /90\.0\skg/).boundingBox(), 0.7, 0.2);

    await expect(page.getByRole('alertdialog')).toContainText('90.0 kg on 17 March 2027 will be removed');
    await expect(page.getByText('Edit weight')).toBeHidden();
  });
});
