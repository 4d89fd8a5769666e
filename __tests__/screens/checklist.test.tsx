import { screen } from '@testing-library/react-native';
import { getButton, pressControl } from '../support/interactions';
import {
  createDayEntries,
  createDayEntry,
  createDiary,
  createMeasurement,
  createWeightEntry,
} from '../support/records';
import { renderApp } from '../support/renderApp';

const TODAY = '2027-03-17';

async function openChecklist(tables = {}, premium = false) {
  const app = await renderApp({ diary: createDiary(tables), premium, preferences: { remindersOffered: true } });
  await pressControl(/Your record for the clinic/);
  await app.advanceTime(1000);
}

describe('rows', () => {
  test.each([
    [0, '180 documented days, 0, 180 more days to go, not started'],
    [179, '180 documented days, 179, One more day to go, in progress'],
    [180, '180 documented days, 180, Keep logging until your appointment, complete'],
  ])('%i entries read "%s"', async (dayCount, expectedName) => {
    await openChecklist({ dayEntries: createDayEntries(TODAY, dayCount) });

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  test('one weight is partial and names the date from which the next one counts', async () => {
    await openChecklist({ weightEntries: [createWeightEntry(TODAY, 90)] });

    expect(
      getButton('Weight over time, A weight from 15 June onwards completes this step, in progress'),
    ).toBeOnTheScreen();
  });

  test('the profile row names the missing field', async () => {
    await openChecklist({ profile: { heightCm: null } });

    expect(getButton('Complete profile, Add your height, in progress')).toBeOnTheScreen();
  });

  test.each([
    ['180 documented days', 'Calendar'],
    ['Compression proven', 'Calendar'],
    ['Regular therapy', 'Therapy'],
    ['Complete profile', 'Profile'],
    ['Weight over time', 'Weight'],
  ])('"%s" leads to %s', async (title, expectedHeading) => {
    await openChecklist();

    await pressControl(new RegExp(`^${title},`));

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('the report row leads a free user to the paywall', async () => {
    await openChecklist();

    await pressControl(/Clinic report/);

    expect(await screen.findByText(/€9\.99/)).toBeOnTheScreen();
  });
});

describe('what clinics in Germany ask', () => {
  const weightEntries = [createWeightEntry('2027-01-10', 92.4), createWeightEntry(TODAY, 90)];

  test('the card names the date of the decision and says that the clinic decides', async () => {
    await openChecklist();

    expect(screen.getByText(/press reports .* 17 July 2025/)).toBeOnTheScreen();
    expect(screen.getByText('Your clinic decides.')).toBeOnTheScreen();
  });

  test('a short diary names the date on which it spans six months', async () => {
    await openChecklist({ dayEntries: [createDayEntry('2027-01-01')] });

    expect(screen.getByText('Six calendar months are reached with an entry from 30 June onwards.')).toBeOnTheScreen();
  });

  test('a diary of six calendar months reads "Yes"', async () => {
    await openChecklist({ dayEntries: [createDayEntry('2026-09-18'), createDayEntry(TODAY)] });

    expect(screen.getByText('Yes')).toBeOnTheScreen();
  });

  test('the weight change has a sign', async () => {
    await openChecklist({ weightEntries });

    expect(screen.getByText('−2.4 kg')).toBeOnTheScreen();
  });

  test.each([
    [81, '0.49'],
    [82.5, '0.50'],
    [83, '0.503'],
  ])('a waist of %s cm shows the ratio %s beside the limit 0.50', async (waistCm, expectedRatio) => {
    await openChecklist({ weightEntries, measurements: [createMeasurement(TODAY, 'waist', waistCm)] });

    expect(screen.getByText(expectedRatio)).toBeOnTheScreen();
    expect(screen.getByText(/Limit at your age: 0\.50\./)).toBeOnTheScreen();
  });

  test('a missing waist measurement can be added from the card', async () => {
    await openChecklist({ weightEntries });

    await pressControl('Add waist measurement');

    expect(await screen.findByRole('radio', { name: 'Waist' })).toBeChecked();
  });

  test('the waist row is absent below BMI 32', async () => {
    await openChecklist({ weightEntries: [createWeightEntry(TODAY, 80)] });

    expect(screen.queryByText('Waist ÷ height')).toBeNull();
  });
});
