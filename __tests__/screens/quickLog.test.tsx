import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../support/interactions';
import { answerConfirmation, readDiary, setPain } from '../support/logging';
import { createDayEntry, createDiary } from '../support/records';
import { renderApp } from '../support/renderApp';

async function openQuickLog({ dayEntries = [createDayEntry('2027-03-16')], ...options } = {}) {
  const app = await renderApp({ diary: createDiary({ dayEntries }), ...options });
  await pressControl('Log today');
  return app;
}

async function saveWithPain(app, pain) {
  await setPain(pain);
  await pressControl('Save');
  return (await readDiary(app)).dayEntries.at(-1);
}

async function pickDay(app, date) {
  await pressControl(/Open another day/);
  await app.pickDate(date);
}

describe('a new entry', () => {
  test('takes hours, class and type from the latest worn day, and no symptoms', async () => {
    const app = await openQuickLog({
      dayEntries: [createDayEntry('2027-03-16', { compressionHours: 12, swelling: 'severe', painZones: ['knees'] })],
    });

    expect(await saveWithPain(app, 2)).toMatchObject({
      date: '2027-03-17',
      compressionHours: 12,
      compressionClass: 2,
      garmentType: 'flat',
      pain: 2,
      swelling: 'none',
      painZones: [],
    });
  });

  test('stores every field that was changed', async () => {
    const app = await openQuickLog({ preferences: { cycleTracking: true } });
    await pressControl('Increase Hours');
    await pressControl('3', 'radio');
    await pressControl('Round-knit', 'radio');
    await pressControl('Moderate', 'radio');
    await pressControl('Knees', 'checkbox');
    await pressControl('Hot day', 'switch');
    await pressControl('Period', 'switch');
    await enterText('Note', ' Heavy legs ');

    expect(await saveWithPain(app, 0)).toMatchObject({
      compressionHours: 11,
      compressionClass: 3,
      garmentType: 'round',
      pain: 0,
      swelling: 'moderate',
      painZones: ['knees'],
      hotDay: true,
      menstruating: true,
      note: 'Heavy legs',
    });
  });

  test('without compression stores the reason and no garment', async () => {
    const app = await openQuickLog();
    await pressControl('Compression worn', 'switch');
    await pressControl('Heat', 'radio');

    expect(await saveWithPain(app, 1)).toMatchObject({
      compressionWorn: false,
      compressionHours: null,
      compressionClass: null,
      garmentType: null,
      notWornReason: 'heat',
    });
  });

  test('has no period toggle while cycle tracking is off', async () => {
    await openQuickLog();

    expect(screen.queryByRole('switch', { name: 'Period' })).toBeNull();
  });

  test('plays one haptic for each step of the pain slider', async () => {
    const app = await openQuickLog();

    await setPain(2);

    expect(app.controls.calls.haptics).toEqual(['selection', 'selection', 'selection']);
  });
});

describe('saving', () => {
  test('names what was saved', async () => {
    const app = await openQuickLog();

    await saveWithPain(app, 4);

    expect(screen.getByText('17 March saved: compression 10 h, class 2, Flat-knit, pain 4')).toBeOnTheScreen();
  });

  test('asks for the pain while it is unset', async () => {
    const app = await openQuickLog();

    await pressControl('Save');

    expect(screen.getByText('Tap the scale to set your pain. 0 means none.')).toBeOnTheScreen();
    expect((await readDiary(app)).dayEntries).toHaveLength(1);
  });

  test('twice in one frame stores one entry and one session', async () => {
    const app = await openQuickLog();
    await pressControl('Add session: Exercise');
    await setPain(1);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await app.advanceTime(1000);

    const { dayEntries, therapySessions } = await readDiary(app);
    expect(dayEntries.map(({ date }) => date)).toEqual(['2027-03-16', '2027-03-17']);
    expect(therapySessions).toHaveLength(1);
  });

  test('on a full disk keeps the input for another attempt', async () => {
    const app = await openQuickLog();
    await enterText('Note', 'Heavy legs');
    app.controls.setOutcomes({ disk: 'full' });
    await saveWithPain(app, 5);
    expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();

    app.controls.setOutcomes({ disk: 'available' });
    await pressControl('Save');

    expect((await readDiary(app)).dayEntries[1]).toMatchObject({ pain: 5, note: 'Heavy legs' });
  });

  test('after midnight stores the day on which the form was opened', async () => {
    const app = await openQuickLog();
    app.controls.setNow('2027-03-18T00:05:00');
    await app.enterForeground();

    expect((await saveWithPain(app, 1)).date).toBe('2027-03-17');
  });
});

describe('closing', () => {
  test('an untouched form asks nothing', async () => {
    const app = await openQuickLog();

    await pressControl('Close');
    await app.advanceTime(1000);

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a changed form asks first', async () => {
    await openQuickLog();
    await setPain(0);

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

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

    expect((await readDiary(app)).dayEntries).toMatchObject([{ date: '2027-03-10', note: '' }, { date: '2027-03-16' }]);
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

    expect((await readDiary(app)).dayEntries).toMatchObject([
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
