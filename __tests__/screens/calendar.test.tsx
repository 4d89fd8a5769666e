import { screen } from '@testing-library/react-native';
import { answerConfirmation, getButton, pressControl, selectTab, setPain } from '../support/interactions';
import { createDayEntries, createDayEntry, createDiary, createSession } from '../support/records';
import { renderApp } from '../support/renderApp';

async function openCalendar(tables = {}) {
  const app = await renderApp({ diary: createDiary(tables) });
  await selectTab('Calendar');
  return app;
}

describe('the month', () => {
  test('states the status of each day in words', async () => {
    await openCalendar({
      dayEntries: [createDayEntry('2027-03-01'), createDayEntry('2027-03-02', { compressionWorn: false })],
      therapySessions: [createSession('2027-03-03')],
    });

    expect(screen.getByLabelText('Monday, 1 March, compression worn')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday, 2 March, compression not worn')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday, 3 March, no entry, therapy')).toBeOnTheScreen();
  });

  test('speaks a day in German', async () => {
    await renderApp({ diary: createDiary({ dayEntries: [createDayEntry('2027-03-01')] }), locale: 'de-DE' });

    await selectTab('Kalender');

    expect(screen.getByLabelText('Montag, 1. März, Kompression getragen')).toBeOnTheScreen();
  });

  test('averages the pain of its own days only', async () => {
    await openCalendar({
      dayEntries: [
        createDayEntry('2027-02-28', { pain: 10 }),
        createDayEntry('2027-03-01', { pain: 2 }),
        createDayEntry('2027-03-02', { pain: 5 }),
      ],
    });

    expect(screen.getByText('3.5')).toBeOnTheScreen();
  });

  test('disables an empty day after today', async () => {
    await openCalendar();

    expect(getButton('Thursday, 18 March')).toBeDisabled();
  });

  test('is the last one while no record is dated later', async () => {
    await openCalendar();

    expect(getButton('Next month')).toBeDisabled();
  });

  test('leads to an entry that is dated after today', async () => {
    await openCalendar({ dayEntries: [createDayEntry('2027-04-01')] });

    await pressControl('Next month');
    await pressControl('Thursday, 1 April, compression worn');

    expect(getButton('Edit entry')).toBeOnTheScreen();
  });

  test('follows the clock into the next month', async () => {
    const app = await openCalendar();

    app.controls.setNow('2027-04-01T07:00:00');
    await app.enterForeground();

    expect(screen.getByText('April 2027')).toBeOnTheScreen();
  });

  test('is chosen from another year in the picker', async () => {
    await openCalendar({ dayEntries: createDayEntries('2026-05-10', 2) });

    await pressControl('March 2027. Choose a month');
    await pressControl('Previous year');
    await pressControl('May 2026, 2 days logged', 'radio');

    expect(screen.getByLabelText('Sunday, 10 May, compression worn')).toBeOnTheScreen();
  });
});

test('the longest streaks state their dates', async () => {
  await openCalendar({ dayEntries: [...createDayEntries('2027-02-10', 5), ...createDayEntries('2027-03-16', 2)] });

  expect(screen.getByText('6 Feb – 10 Feb')).toBeOnTheScreen();
  expect(screen.getByText('Since 15 March')).toBeOnTheScreen();
});

describe('a day', () => {
  async function openDay(tables) {
    const app = await openCalendar(tables);
    await pressControl(/^Tuesday, 2 March/);
    return app;
  }

  test('shows the notes of its entry and of its sessions', async () => {
    await openDay({
      dayEntries: [createDayEntry('2027-03-02', { note: 'Heavy legs' })],
      therapySessions: [createSession('2027-03-02', { note: 'Both legs' })],
    });

    expect(screen.getByText('Heavy legs')).toBeOnTheScreen();
    expect(screen.getByText('Both legs')).toBeOnTheScreen();
  });

  test('without an entry can be logged, and then shows it', async () => {
    await openDay({ dayEntries: [createDayEntry('2027-03-01')] });

    await pressControl('Log this day');
    await setPain(2);
    await pressControl('Save');

    expect(screen.getByText('Pain 2 of 10')).toBeOnTheScreen();
    expect(screen.getByText('Added on 17 March. The report counts this day as added later.')).toBeOnTheScreen();
  });

  test('adds a session on its own date, and no entry', async () => {
    const app = await openDay();

    await pressControl('Add session');
    await pressControl('Save');

    expect(await app.readDiary()).toMatchObject({ dayEntries: [], therapySessions: [{ date: '2027-03-02' }] });
  });

  test('keeps its sessions when the entry is deleted, and says so first', async () => {
    const app = await openDay({
      dayEntries: [createDayEntry('2027-03-02')],
      therapySessions: [createSession('2027-03-02')],
    });

    await pressControl('Delete entry');
    expect(screen.getByText(/Its therapy session stays in your diary/)).toBeOnTheScreen();
    await answerConfirmation('Delete this entry?', 'Delete');

    expect(await app.readDiary()).toMatchObject({ dayEntries: [], therapySessions: [{ date: '2027-03-02' }] });
  });

  test('keeps its entry when the deletion is cancelled', async () => {
    const app = await openDay({ dayEntries: [createDayEntry('2027-03-02')] });

    await pressControl('Delete entry');
    await answerConfirmation('Delete this entry?', 'Cancel');

    expect((await app.readDiary()).dayEntries).toHaveLength(1);
  });
});
