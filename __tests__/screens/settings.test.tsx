import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { createDayEntries, createDiary } from '../support/records';
import { renderApp } from '../support/renderApp';

async function openSettings(initialState = {}) {
  const app = await renderApp({
    diary: createDiary({ dayEntries: createDayEntries('2027-03-16', 3) }),
    ...initialState,
  });
  await pressControl('Settings');
  return app;
}

test('switches the language at once', async () => {
  await openSettings();
  await pressControl('Deutsch', 'radio');
  expect(screen.getByText('Erinnerungen')).toBeOnTheScreen();
});

test('switches the appearance at once', async () => {
  await openSettings();
  await pressControl('Light', 'radio');
  expect(screen.getByText('Reminders')).toHaveStyle({ color: '#15171A' });
});

test('passes the appearance on to the system views', async () => {
  const app = await openSettings();
  await pressControl('Light', 'radio');
  expect(app.controls.calls.appearances).toEqual(['dark', 'light']);
});

test('stores cycle tracking', async () => {
  const app = await openSettings();
  await pressControl('Cycle tracking', 'switch');
  expect((await app.readStoredData()).preferences.cycleTracking).toBe(true);
});

test('shows the date of the last backup', async () => {
  await openSettings({ preferences: { lastBackupAt: '2027-02-01T10:00:00+01:00' } });
  expect(screen.getByText('Last backup: 1 February')).toBeOnTheScreen();
});

test('keeps the diary when deleting all data is cancelled', async () => {
  const app = await openSettings();
  await pressControl('Delete all data');
  await pressControl('Cancel');
  expect((await app.readDiary()).dayEntries).toHaveLength(3);
});

test('returns to the welcome screen after deleting all data', async () => {
  const app = await openSettings();
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  expect(await screen.findByText('Get started')).toBeOnTheScreen();
  expect(await app.readDiary()).toBeNull();
});

test('hides the screen from screen readers while a dialog is open', async () => {
  await openSettings();
  await pressControl('Delete all data');
  expect(screen.queryByRole('switch', { name: 'Cycle tracking' })).toBeNull();
});
