import { screen } from '@testing-library/react-native';
import { answerConfirmation, enterText, getButton, pressControl } from '../support/interactions';
import { createDiary, createMeasurement } from '../support/records';
import { renderApp } from '../support/renderApp';

const TODAY = '2027-03-17';
const waistToday = createMeasurement(TODAY, 'waist', 81);

async function openMeasurements(measurements) {
  const app = await renderApp({ diary: createDiary({ measurements }) });
  await pressControl(/Measurements/);
  return app;
}

async function submitMeasurement(siteName, text) {
  await pressControl(/Add measurement/);
  await pressControl(siteName, 'radio');
  await enterText('Circumference', text);
  await pressControl('Save');
}

async function readStoredMeasurements(app) {
  const diary = await app.readDiary();
  return diary.measurements.map(({ site, circumferenceCm }) => [site, circumferenceCm]);
}

test('the screen opens on a site that has measurements', async () => {
  await openMeasurements([createMeasurement(TODAY, 'leftCalf', 47)]);

  expect(screen.getByRole('radio', { name: 'Left calf' })).toBeChecked();
});

test('the chart compares measurements of the selected site only', async () => {
  await openMeasurements([
    createMeasurement('2027-02-01', 'hips', 124),
    waistToday,
    createMeasurement(TODAY, 'hips', 125.5),
  ]);

  await pressControl('Hips', 'radio');

  expect(screen.getByText('1.5 cm more than on 1 February')).toBeOnTheScreen();
});

test('a site without measurements says so', async () => {
  await openMeasurements([waistToday]);

  await pressControl('Hips', 'radio');

  expect(screen.getByText('Hips: not measured yet')).toBeOnTheScreen();
});

test('another site on the same date is stored without a question', async () => {
  const app = await openMeasurements([waistToday]);

  await submitMeasurement('Left thigh', '72,5');

  expect(await readStoredMeasurements(app)).toEqual([
    ['waist', 81],
    ['leftThigh', 72.5],
  ]);
});

test('the list switches to the site that was saved', async () => {
  await openMeasurements([waistToday]);

  await submitMeasurement('Left thigh', '72,5');

  expect(getButton(/^72\.5/)).toBeOnTheScreen();
});

test('the same site and date is replaced after a confirmation', async () => {
  const app = await openMeasurements([waistToday]);

  await submitMeasurement('Waist', '80');
  await pressControl('Replace');

  expect(await readStoredMeasurements(app)).toEqual([['waist', 80]]);
});

test('a circumference outside the range is refused', async () => {
  await openMeasurements([]);

  await submitMeasurement('Waist', '0,81');

  expect(screen.getByText('Enter a value from 10 to 250.')).toBeOnTheScreen();
});

test('deleting the only measurement returns to the empty state', async () => {
  await openMeasurements([waistToday]);

  await pressControl(/^81\.0/);
  await pressControl(/Delete/);
  await answerConfirmation('Delete this measurement?', 'Delete');

  expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
});
