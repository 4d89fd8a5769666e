import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, getButton, pressControl, setPain } from '../support/interactions';
import { openQuickLog, saveWithPain } from '../support/quickLog';
import { createDayEntry } from '../support/records';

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
    expect((await app.readDiary()).dayEntries).toHaveLength(1);
  });

  test('twice in one frame stores one entry and one session', async () => {
    const app = await openQuickLog();
    await pressControl('Add session: Exercise');
    await setPain(1);
    const saveButton = getButton('Save');

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await app.advanceTime(1000);

    const { dayEntries, therapySessions } = await app.readDiary();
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

    expect((await app.readDiary()).dayEntries[1]).toMatchObject({ pain: 5, note: 'Heavy legs' });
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
