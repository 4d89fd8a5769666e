import { screen } from '@testing-library/react-native';
import { answerConfirmation, enterText, pressControl, setPain } from '../support/interactions';
import { openQuickLog, saveWithPain } from '../support/quickLog';
import { createDayEntry } from '../support/records';

async function pickDay(app, date) {
  await pressControl(/Open another day/);
  await app.pickDate(date);
}

describe('the date button', () => {
  test('opens the stored values of another day', async () => {
    const app = await openQuickLog({ dayEntries: [createDayEntry('2027-03-16', { note: 'Long walk' })] });

    await pickDay(app, '2027-03-16');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long walk');
  });

  test('carries no input to the other day', async () => {
    const app = await openQuickLog();
    await enterText('Note', 'Heavy legs');
    await pickDay(app, '2027-03-10');

    await answerConfirmation('Open 10 March?', 'Discard and open');
    await saveWithPain(app, 1);

    expect((await app.readDiary()).dayEntries).toMatchObject([
      { date: '2027-03-10', note: '' },
      { date: '2027-03-16' },
    ]);
  });

  test.each([
    ['2027-03-16', 0],
    ['2027-03-15', 1],
  ])('on %s shows the notice about a late entry %i times', async (date, noticeCount) => {
    const app = await openQuickLog({ dayEntries: [] });

    await pickDay(app, date);

    expect(screen.queryAllByText('The report counts this day as added later.')).toHaveLength(noticeCount);
  });

  test('refuses a day after today', async () => {
    const app = await openQuickLog();

    await pickDay(app, '2027-03-18');

    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
    expect(screen.getByText('Today, 17 Mar')).toBeOnTheScreen();
  });
});

describe('a reminder that is pressed while another day is open', () => {
  async function openEarlierDay() {
    const app = await openQuickLog({ now: '2027-03-17T20:05:00' });
    await pickDay(app, '2027-03-10');
    return app;
  }

  test('opens its day when nothing was entered', async () => {
    const app = await openEarlierDay();

    await app.pressReminder('evening');

    expect(screen.getByText('Today, 17 Mar')).toBeOnTheScreen();
  });

  test('leaves the input on its own day when the user keeps editing', async () => {
    const app = await openEarlierDay();
    await enterText('Note', 'Heavy legs');
    await app.pressReminder('evening');

    await answerConfirmation('Open 17 March?', 'Keep editing');
    await saveWithPain(app, 1);

    expect((await app.readDiary()).dayEntries).toMatchObject([
      { date: '2027-03-10', note: 'Heavy legs' },
      { date: '2027-03-16' },
    ]);
  });

  test('asks again when it is pressed again', async () => {
    const app = await openEarlierDay();
    await setPain(0);
    await app.pressReminder('evening');
    await answerConfirmation('Open 17 March?', 'Keep editing');

    await app.pressReminder('evening');

    expect(screen.getByText('Open 17 March?')).toBeOnTheScreen();
  });
});
