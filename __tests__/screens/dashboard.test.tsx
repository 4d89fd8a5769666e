import { screen } from '@testing-library/react-native';
import { getButton, pressControl } from '../support/interactions';
import { createDayEntries, createDayEntry, createDiary, createSession, createWeightEntry } from '../support/records';
import { renderApp } from '../support/renderApp';

const TODAY = '2027-03-17';
const YESTERDAY = '2027-03-16';

const renderDiary = (tables, options = {}) =>
  renderApp({ diary: createDiary(tables), preferences: { remindersOffered: true }, ...options });

describe('today', () => {
  test('a new diary shows "No entries yet" and 0 documented days', async () => {
    await renderDiary({});

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    expect(screen.getByText('0 of 180')).toBeOnTheScreen();
  });

  test('the streak stands while today has no entry', async () => {
    await renderDiary({ dayEntries: createDayEntries(YESTERDAY, 12) });

    expect(getButton(/Your record for the clinic/)).toHaveTextContent(/12 days\s*compression streak/);
  });

  test('an entry for today replaces "Log today" with its summary and note', async () => {
    await renderDiary({
      dayEntries: [createDayEntry(TODAY, { pain: 4, swelling: 'mild', note: 'Heavy legs' })],
      therapySessions: [createSession(TODAY)],
    });

    expect(getButton(/Today is logged/)).toHaveTextContent(
      /Compression 10 h.*Pain 4 of 10.*Mild swelling.*Drainage 45 min.*Heavy legs/,
    );
    expect(screen.queryByText('Log today')).toBeNull();
  });

  test('the dashboard moves to the new day when the app stays open overnight', async () => {
    const app = await renderDiary({ dayEntries: [createDayEntry(TODAY)] }, { now: '2027-03-17T23:59:00' });

    app.controls.setNow('2027-03-18T00:00:00');
    await app.advanceTime(60_000);

    expect(screen.getByText('Thursday, 18 March')).toBeOnTheScreen();
    expect(getButton(/Log today/)).toBeOnTheScreen();
  });

  test('the seven-day row names the state of each day', async () => {
    await renderDiary({
      dayEntries: [createDayEntry('2027-03-11'), createDayEntry(YESTERDAY, { compressionWorn: false })],
    });

    expect(getButton('Thursday, 11 March: compression worn, Th 11')).toBeOnTheScreen();
    expect(getButton('Tuesday, 16 March: compression not worn, Tu 16')).toBeOnTheScreen();
    expect(getButton('Wednesday, 17 March: no entry, We 17')).toBeOnTheScreen();
  });
});

describe('traffic lights', () => {
  test('seven worn days in a new diary are green', async () => {
    await renderDiary({ dayEntries: createDayEntries(TODAY, 7) });

    expect(getButton('Compression: 7 of 7 days, On track')).toBeOnTheScreen();
  });

  test.each([
    [165, 89.8, 'BMI: 32.98, Below limit'],
    [165, 90, 'BMI: 33.1, Near limit'],
    [165, 95.2, 'BMI: 34.96, Near limit'],
    [160, 89.6, 'BMI: 35.0, Limit reached'],
    [null, 90, 'BMI: No height, Not known'],
  ])('height %s cm with %s kg reads "%s"', async (heightCm, weightKg, expectedName) => {
    await renderDiary({ profile: { heightCm }, weightEntries: [createWeightEntry(TODAY, weightKg)] });

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  test('the first week shows a session count and no red light', async () => {
    await renderDiary({ dayEntries: createDayEntries(TODAY, 3) });

    expect(getButton('Exercise: 0 sessions, Getting started')).toBeOnTheScreen();
  });

  test('an older diary shows sessions per week', async () => {
    await renderDiary({
      dayEntries: createDayEntries(TODAY, 28),
      therapySessions: [createSession('2027-03-02'), createSession('2027-03-09')],
    });

    expect(getButton('Therapy: 0.5 a week, Partly met')).toBeOnTheScreen();
  });

  test('the BMI rule uses the threshold of the profile', async () => {
    await renderDiary({ profile: { bmiThreshold: 32 } });

    await pressControl(/^BMI:/);

    expect(screen.getByText('Below 30')).toBeOnTheScreen();
    expect(screen.getByText('From 32')).toBeOnTheScreen();
  });

  test.each([
    ['Compression', 'Open calendar', 'Calendar'],
    ['BMI', 'Open weight', 'Weight'],
    ['Therapy', 'Open therapy', 'Therapy'],
    ['Exercise', 'Open exercise', 'Therapy'],
  ])('the %s light leads to its screen', async (title, action, expectedHeading) => {
    await renderDiary({});

    await pressControl(new RegExp(`^${title}:`));
    await pressControl(action);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    expect(screen.queryByText(action)).toBeNull();
  });
});

describe('ad slot', () => {
  const queryBanner = () => screen.queryByTestId('ad-banner', { includeHiddenElements: true });

  test('a free user sees a loaded banner', async () => {
    await renderDiary({});

    expect(queryBanner()).toBeVisible();
  });

  test.each(['slow', 'fail'])('the slot has no height when the outcome is "%s"', async (adBanner) => {
    await renderDiary({}, { outcomes: { adBanner } });

    expect(screen.getByTestId('ad-slot', { includeHiddenElements: true })).toHaveStyle({ height: 0 });
  });

  test('the banner is not mounted for a premium user', async () => {
    await renderDiary({}, { premium: true });

    expect(queryBanner()).toBeNull();
  });
});
