import { screen } from '@testing-library/react-native';
import { pressControl, setPain } from '../support/interactions';
import { createDiary } from '../support/records';
import { renderApp } from '../support/renderApp';

const LATE_EVENING_REMINDERS = [
  { kind: 'morning', time: '07:30', enabled: false, scheduledId: null },
  { kind: 'evening', time: '23:30', enabled: true, scheduledId: null },
];

function renderWithReminder(options = {}) {
  return renderApp({
    diary: createDiary(),
    reminders: LATE_EVENING_REMINDERS,
    outcomes: { notificationPermission: 'granted' },
    ...options,
  });
}

function listScheduledTimes(app) {
  return app.controls.getScheduledReminders().map(({ kind, time }) => `${kind} ${time}`);
}

async function saveOpenQuickLog() {
  await setPain(0);
  await pressControl('Save');
}

async function logFirstDay() {
  const app = await renderApp({ diary: createDiary() });
  await pressControl('Log today');
  await saveOpenQuickLog();
  return app;
}

describe('the schedule', () => {
  test('gains a reminder that is turned on', async () => {
    const app = await renderApp({ diary: createDiary() });
    await pressControl('Settings');
    await pressControl('Morning', 'switch');
    expect(listScheduledTimes(app)).toEqual(['morning 07:30']);
  });

  test('loses a reminder that is turned off', async () => {
    const app = await renderWithReminder();
    await pressControl('Settings');
    await pressControl('Evening', 'switch');
    expect(listScheduledTimes(app)).toEqual([]);
  });

  test('follows a changed time', async () => {
    const app = await renderWithReminder();
    await pressControl('Settings');
    await pressControl('Evening reminder time: 23:30');
    await app.pickTime('21:15');
    expect(listScheduledTimes(app)).toEqual(['evening 21:15']);
  });

  test('follows a changed language', async () => {
    const app = await renderWithReminder();
    await pressControl('Settings');
    await pressControl('Deutsch', 'radio');
    expect(app.controls.getScheduledReminders()[0].text.title).toBe('Wie war dein Tag?');
  });

  test('is renewed at the same local time on foreground', async () => {
    const app = await renderWithReminder();
    await app.services.reminders.cancel('reminder-evening');
    await app.enterForeground();
    expect(listScheduledTimes(app)).toEqual(['evening 23:30']);
  });

  test('is emptied by deleting all data', async () => {
    const app = await renderWithReminder();
    await pressControl('Settings');
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    expect(listScheduledTimes(app)).toEqual([]);
  });

  test('stores the id of the notification', async () => {
    const app = await renderWithReminder();
    expect((await app.readStoredData()).reminders[1].scheduledId).toBe('reminder-evening');
  });
});

describe('denied permission', () => {
  async function openSettingsWithoutPermission() {
    const app = await renderWithReminder({ outcomes: { notificationPermission: 'denied' } });
    await pressControl('Settings');
    return app;
  }

  test('links to system settings', async () => {
    const app = await openSettingsWithoutPermission();
    await pressControl('Open phone settings');
    expect(app.controls.calls.appSettingsOpenCount).toBe(1);
  });

  test('stops showing its banner once permission is granted', async () => {
    const app = await openSettingsWithoutPermission();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    app.controls.setOutcomes({ notificationPermission: 'granted' });
    await app.enterForeground();
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('postpones an enabled reminder until permission is granted', async () => {
    const app = await openSettingsWithoutPermission();
    expect(listScheduledTimes(app)).toEqual([]);
    app.controls.setOutcomes({ notificationPermission: 'granted' });
    await app.enterForeground();
    expect(listScheduledTimes(app)).toEqual(['evening 23:30']);
  });
});

describe('a pressed reminder', () => {
  test('at 00:10 logs the day of the 23:30 reminder, from a cold start', async () => {
    const app = await renderWithReminder({ now: '2027-03-18T00:10:00', launchReminder: 'evening' });
    await saveOpenQuickLog();
    expect((await app.readDiary()).dayEntries.map(({ date }) => date)).toEqual(['2027-03-17']);
  });

  test('in the morning opens no form', async () => {
    const app = await renderWithReminder();
    await app.pressReminder('morning');
    expect(screen.queryByRole('adjustable', { name: 'Pain' })).toBeNull();
  });
});

describe('the offer after the first entry', () => {
  test('is not yet open when the second tap of a double tap arrives', async () => {
    const app = await logFirstDay();
    await app.advanceTime(450);
    expect(screen.queryByText('Not now')).toBeNull();
  });

  test('turns on both reminders', async () => {
    const app = await logFirstDay();
    await pressControl('Turn on reminders');
    expect(listScheduledTimes(app).sort()).toEqual(['evening 20:00', 'morning 07:30']);
  });

  test('schedules nothing when declined', async () => {
    const app = await logFirstDay();
    await pressControl('Not now');
    expect(screen.queryByText('Your first day is logged')).toBeNull();
    expect(listScheduledTimes(app)).toEqual([]);
  });
});
