import { fireEvent, screen } from '@testing-library/react-native';
import { createDiary, createWeightEntry } from '../support/records';
import { renderApp } from '../support/renderApp';

const TODAY = '2027-03-17';
const weightEntries = [createWeightEntry('2027-02-01', 92.4), createWeightEntry(TODAY, 90)];

let app;

const getChart = () => screen.getByLabelText(/^Chart: /);

/** Presses the last match, which belongs to the frontmost dialog. */
async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await app.advanceTime(1000);
}

async function openWeight(tables = {}) {
  app = await renderApp({ diary: createDiary(tables) });
  await pressButton(/Weight and BMI/);
}

async function typeNewWeight(text) {
  await pressButton(/Add weight/);
  fireEvent.changeText(screen.getByLabelText('Weight'), text);
  await app.advanceTime();
}

async function readStoredWeights() {
  const { diary } = await app.readStoredData();
  return diary.weightEntries.map(({ date, weightKg }) => [date, weightKg]);
}

describe('chart', () => {
  test('a diary without weights prompts for the first', async () => {
    await openWeight();

    expect(screen.getByText('No weight yet')).toBeOnTheScreen();
  });

  test('the headline states the change since the first weight', async () => {
    await openWeight({ weightEntries });

    expect(screen.getByText('2.4 kg less than on 1 February')).toBeOnTheScreen();
  });

  test('the threshold is named as BMI and as weight', async () => {
    await openWeight({ weightEntries });

    expect(screen.getByText('Your limit: BMI 35 · 95.3 kg')).toBeOnTheScreen();
  });

  test('without a height, a prompt replaces BMI and threshold', async () => {
    await openWeight({ weightEntries, profile: { heightCm: null } });

    expect(screen.getByText('Your BMI needs your height.')).toBeOnTheScreen();
    expect(screen.queryByText(/BMI \d/)).toBeNull();
  });

  test('a screen reader steps to the previous weight', async () => {
    await openWeight({ weightEntries });

    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(getChart()).toHaveAccessibilityValue({ text: /1 February: 92\.4\skg/ });
  });

  test('a shorter period measures the change from its own first weight', async () => {
    await openWeight({ weightEntries: [createWeightEntry('2020-01-01', 99), ...weightEntries] });

    fireEvent.press(screen.getByRole('radio', { name: '6 months' }));

    expect(screen.getByText('2.4 kg less than on 1 February')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test.each(['93,5', '93.5', ' 93,5 '])('"%s" is stored as 93.5 kg', async (text) => {
    await openWeight();

    await typeNewWeight(text);
    await pressButton('Save');

    expect(await readStoredWeights()).toEqual([[TODAY, 93.5]]);
  });

  test('the field opens the decimal keypad', async () => {
    await openWeight();

    await pressButton(/Add weight/);

    expect(screen.getByLabelText('Weight')).toHaveProp('inputMode', 'decimal');
  });

  test.each([
    ['', 'Please fill this in.'],
    ['935', 'Enter a value from 20 to 350.'],
    ['9o', 'Enter a number, using digits only.'],
  ])('"%s" is refused with "%s"', async (text, expectedMessage) => {
    await openWeight();

    await typeNewWeight(text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredWeights()).toEqual([]);
  });

  test('a future date is refused', async () => {
    await openWeight();

    await typeNewWeight('90');
    await pressButton(/^Date:/);
    await app.pickDate('2027-03-18');
    await pressButton('Save');

    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });

  test('Save pressed twice stores one weight', async () => {
    await openWeight();

    await typeNewWeight('90');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(await readStoredWeights()).toEqual([[TODAY, 90]]);
  });

  test.each([
    ['Replace', 89.5],
    ['Cancel', 90],
  ])('answering "%s" for a date that has a weight leaves %s kg', async (answer, expectedKg) => {
    await openWeight({ weightEntries: [createWeightEntry(TODAY, 90)] });

    await typeNewWeight('89.5');
    await pressButton('Save');
    await pressButton(answer);

    expect(await readStoredWeights()).toEqual([[TODAY, expectedKg]]);
  });

  test('an edit shows in the list', async () => {
    await openWeight({ weightEntries });

    await pressButton(/^92\.4/);
    fireEvent.changeText(screen.getByLabelText('Weight'), '93.55');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^93\.55/ })).toHaveTextContent(/1 February · BMI 34\.4/);
  });

  test('a confirmed deletion removes the weight', async () => {
    await openWeight({ weightEntries });

    await pressButton(/^92\.4/);
    await pressButton(/Delete/);
    await pressButton(/Delete/);

    expect(await readStoredWeights()).toEqual([[TODAY, 90]]);
  });

  test('a failed save keeps the input', async () => {
    await openWeight();
    app.controls.setOutcomes({ disk: 'full' });

    await typeNewWeight('93,5');
    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('93,5');
  });

  test('closing with unsaved input asks first', async () => {
    await openWeight();

    await typeNewWeight('90');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
