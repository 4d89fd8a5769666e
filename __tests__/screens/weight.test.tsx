import { fireEvent, screen } from '@testing-library/react-native';
import { answerConfirmation, enterDate, enterText, getButton, pressControl } from '../support/interactions';
import { createDiary, createWeightEntry } from '../support/records';
import { renderApp } from '../support/renderApp';

const TODAY = '2027-03-17';
const weightEntries = [createWeightEntry('2027-02-01', 92.4), createWeightEntry(TODAY, 90)];

const getChart = () => screen.getByLabelText(/^Chart: /);

async function openWeight(tables = {}) {
  const app = await renderApp({ diary: createDiary(tables) });
  await pressControl(/Weight and BMI/);
  return app;
}

async function enterNewWeight(text) {
  await pressControl(/Add weight/);
  await enterText('Weight', text);
}

async function readStoredWeights(app) {
  const diary = await app.readDiary();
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

    await pressControl('6 months', 'radio');

    expect(screen.getByText('2.4 kg less than on 1 February')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test.each(['93,5', '93.5', ' 93,5 '])('"%s" is stored as 93.5 kg', async (text) => {
    const app = await openWeight();

    await enterNewWeight(text);
    await pressControl('Save');

    expect(await readStoredWeights(app)).toEqual([[TODAY, 93.5]]);
  });

  test('the field opens the decimal keypad', async () => {
    await openWeight();

    await pressControl(/Add weight/);

    expect(screen.getByLabelText('Weight')).toHaveProp('inputMode', 'decimal');
  });

  test.each([
    ['', 'Please fill this in.'],
    ['935', 'Enter a value from 20 to 350.'],
    ['9o', 'Enter only the number, without a unit.'],
  ])('"%s" is refused with "%s"', async (text, expectedMessage) => {
    const app = await openWeight();

    await enterNewWeight(text);
    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredWeights(app)).toEqual([]);
  });

  test('a future date is refused', async () => {
    const app = await openWeight();

    await enterNewWeight('90');
    await enterDate(app, 'Date', '2027-03-18');
    await pressControl('Save');

    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });

  test('Save pressed twice stores one weight', async () => {
    const app = await openWeight();

    await enterNewWeight('90');
    fireEvent.press(getButton('Save'));
    await pressControl('Save');

    expect(await readStoredWeights(app)).toEqual([[TODAY, 90]]);
  });

  test.each([
    ['Replace', 89.5],
    ['Cancel', 90],
  ])('answering "%s" for a date that has a weight leaves %s kg', async (answer, expectedKg) => {
    const app = await openWeight({ weightEntries: [createWeightEntry(TODAY, 90)] });

    await enterNewWeight('89.5');
    await pressControl('Save');
    await pressControl(answer);

    expect(await readStoredWeights(app)).toEqual([[TODAY, expectedKg]]);
  });

  test('an edit shows in the list', async () => {
    await openWeight({ weightEntries });

    await pressControl(/^92\.4/);
    await enterText('Weight', '93.55');
    await pressControl('Save');

    expect(getButton(/^93\.55/)).toHaveTextContent(/1 February · BMI 34\.4/);
  });

  test('a confirmed deletion removes the weight', async () => {
    const app = await openWeight({ weightEntries });

    await pressControl(/^92\.4/);
    await pressControl(/Delete/);
    await answerConfirmation('Delete this weight?', 'Delete');

    expect(await readStoredWeights(app)).toEqual([[TODAY, 90]]);
  });

  test('a failed save keeps the input', async () => {
    const app = await openWeight();
    app.controls.setOutcomes({ disk: 'full' });

    await enterNewWeight('93,5');
    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('93,5');
  });

  test('closing with unsaved input asks first', async () => {
    await openWeight();

    await enterNewWeight('90');
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
