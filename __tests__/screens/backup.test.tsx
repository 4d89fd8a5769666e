import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { createDayEntries, createDiary, createDocument } from '../support/records';
import { renderApp } from '../support/renderApp';

const createDiaryThrough = (endDate, dayCount) => createDiary({ dayEntries: createDayEntries(endDate, dayCount) });

async function pressCreateBackup(initialState) {
  const app = await renderApp(initialState);
  await pressControl('Settings');
  await pressControl(/^Back up your diary/);
  await pressControl('Create backup');
  return app;
}

/** Resolves with a backup of ten days that was made on 15 February. */
async function createBackupFile() {
  const app = await pressCreateBackup({ diary: createDiaryThrough('2027-02-15', 10), now: '2027-02-15T21:00:00' });
  screen.unmount();
  return app.controls.calls.savedFiles[0];
}

async function chooseBackup(app, file) {
  app.controls.enqueueFile(file);
  await pressControl('Restore a backup');
  await pressControl('Choose backup file');
}

async function reviewOlderBackup() {
  const file = await createBackupFile();
  const app = await renderApp({ diary: createDiaryThrough('2027-03-15', 38) });
  await pressControl('Settings');
  await chooseBackup(app, file);
  return app;
}

async function readDayCount(app) {
  return (await app.readDiary()).dayEntries.length;
}

/** Starts the app on a diary of 10 days in February and 15 in March, after replacing the value of one key. */
async function renderDamagedApp(keyPart, value) {
  const app = await renderApp({ diary: createDiaryThrough('2027-03-15', 25) });
  const storage = app.services.keyValueStorage;
  const key = (await storage.getAllKeys()).find((candidate) => candidate.includes(keyPart));
  await storage.setMany({ [key]: value });
  await app.restart();
  return app;
}

describe('creating a backup', () => {
  test('shows its date once it is saved', async () => {
    await pressCreateBackup({ diary: createDiary() });
    expect(screen.getByRole('heading', { name: 'Last backup: 17 March' })).toBeOnTheScreen();
  });

  test('records no backup when the location is cancelled', async () => {
    await pressCreateBackup({ diary: createDiary(), outcomes: { saveFile: 'cancel' } });
    expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
  });

  test('warns that a file which is not on the phone will be left out', async () => {
    await pressCreateBackup({ diary: createDiary({ documents: [createDocument('2027-01-21')] }) });
    expect(screen.getByText('1 file is not on this phone')).toBeOnTheScreen();
  });

  test('reports a failed save', async () => {
    await pressCreateBackup({ diary: createDiary(), outcomes: { saveFile: 'fail' } });
    expect(screen.getByText(/^The file could not be saved/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('on a fresh install names the restored counts', async () => {
    const file = await createBackupFile();
    await chooseBackup(await renderApp(), file);
    await pressControl('Restore this backup');
    expect(await screen.findByText('Restored: 10 days, 0 sessions, 0 documents')).toBeOnTheScreen();
  });

  test('an older backup says how many newer days would be lost', async () => {
    await reviewOlderBackup();
    expect(screen.getByText('28 newer days would be lost')).toBeOnTheScreen();
  });

  test('an older backup offers a backup of the phone first', async () => {
    const app = await reviewOlderBackup();
    await pressControl('Back up this phone first');
    expect(app.controls.calls.savedFiles.map(({ name }) => name)).toEqual(['Semestra-backup-2027-03-17.zip']);
  });

  test('replaces the diary after confirmation', async () => {
    const app = await reviewOlderBackup();
    await pressControl('Replace my diary');
    expect(await readDayCount(app)).toBe(10);
  });

  test('changes nothing and leaves no staged file when the user goes back', async () => {
    const app = await reviewOlderBackup();
    await pressControl('Back');
    await app.advanceTime(2000);
    const { fileSystem } = app.services;
    expect(await readDayCount(app)).toBe(38);
    expect(await fileSystem.listDirectory(`${fileSystem.cacheDirectory}/temporary`)).toEqual([]);
  });

  test('cannot be left while the diary is being replaced', async () => {
    const app = await reviewOlderBackup();
    app.services.keyValueStorage.setMany = () => new Promise(() => undefined);
    await pressControl('Replace my diary');
    await pressControl('Back');
    await app.advanceTime(2000);
    expect(screen.getByText('Backup from 15 February 2027')).toBeOnTheScreen();
  });

  test('on a new phone asks for permission and schedules the restored reminder', async () => {
    const reminders = [
      { kind: 'morning', time: '07:30', enabled: false, scheduledId: null },
      { kind: 'evening', time: '21:00', enabled: true, scheduledId: null },
    ];
    const oldPhone = await pressCreateBackup({ diary: createDiary(), reminders });
    screen.unmount();
    const newPhone = await renderApp();
    await chooseBackup(newPhone, oldPhone.controls.calls.savedFiles[0]);
    await pressControl('Restore this backup');
    expect(newPhone.controls.getScheduledReminders()).toMatchObject([{ kind: 'evening', time: '21:00' }]);
  });

  test('a foreign file names the cause', async () => {
    await chooseBackup(await renderApp(), { name: 'notes.txt', base64: btoa('notes') });
    expect(screen.getByText('This is not a Semestra backup')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  test('opens the diary when a failed read succeeds on retry', async () => {
    const app = await renderApp({ diary: createDiary(), outcomes: { storageRead: 'fail' } });
    expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();
    app.controls.setOutcomes({ storageRead: 'succeed' });
    await pressControl('Try again');
    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });

  test('saves the raw data', async () => {
    const app = await renderDamagedApp('dayEntries/2027-02', '[{');
    await pressControl(/^Save the raw data/);
    expect(app.controls.calls.savedFiles.map(({ name }) => name)).toEqual(['Semestra-raw-data-2027-03-17.zip']);
  });

  test('names the month and number of unreadable days', async () => {
    await renderDamagedApp('dayEntries/2027-02', '[{');
    await pressControl(/^Keep what is readable/);
    expect(screen.getByText('Logged days, February 2027: 10')).toBeOnTheScreen();
  });

  test('continues with the readable days', async () => {
    const app = await renderDamagedApp('dayEntries/2027-02', '[{');
    await pressControl(/^Keep what is readable/);
    await pressControl('Continue with these');
    expect(await readDayCount(app)).toBe(15);
  });

  test('restores a backup over damaged data', async () => {
    const file = await createBackupFile();
    const app = await renderDamagedApp('dayEntries/2027-02', '[{');
    await chooseBackup(app, file);
    await pressControl('Replace my diary');
    expect(await readDayCount(app)).toBe(10);
  });

  test('offers no replacement for data of a newer version', async () => {
    await renderDamagedApp('schemaVersion', '{"schemaVersion":2,"revision":1}');
    expect(screen.getByText('Please update Semestra')).toBeOnTheScreen();
    expect(screen.queryByText('Restore a backup')).toBeNull();
  });
});
