import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { enterText, pressControl, setPain } from '../support/interactions';
import { createDayEntry, createDiary, createPrescription, createSession } from '../support/records';
import { renderApp } from '../support/renderApp';

// The keyboard library's mock is a plain `ScrollView`, without this method of the real component.
const assureFocusedInputVisible = jest.fn();
Object.assign(ScrollView.prototype, { assureFocusedInputVisible });

async function openLogWithPain(tables = {}) {
  const app = await renderApp({ diary: createDiary({ dayEntries: [createDayEntry('2027-03-16')], ...tables }) });
  await pressControl('Log today');
  await setPain(0);
  return app;
}

async function saveSessions(app) {
  await pressControl('Save');
  return (await app.readDiary()).therapySessions;
}

test('each session has its own duration and note', async () => {
  const app = await openLogWithPain();
  await pressControl('Add session: Drainage');
  await pressControl('Add session: Exercise');
  await enterText('Duration, session 1', '60');
  await enterText('Note, session 2', 'Aqua class');

  expect(await saveSessions(app)).toMatchObject([
    { date: '2027-03-17', kind: 'mld', durationMin: 60, note: '' },
    { date: '2027-03-17', kind: 'exercise', durationMin: 30, note: 'Aqua class' },
  ]);
});

test('removing a row deletes that session and leaves the next one unchanged', async () => {
  const exercise = createSession('2027-03-17', { kind: 'exercise', durationMin: 20, note: 'Walk' });
  const app = await openLogWithPain({ therapySessions: [createSession('2027-03-17'), exercise] });

  await pressControl('Remove session 1: Lymphatic drainage');

  expect(await saveSessions(app)).toMatchObject([{ id: exercise.id, kind: 'exercise', durationMin: 20, note: 'Walk' }]);
});

test('a duration outside the range names the range and saves nothing', async () => {
  const app = await openLogWithPain();
  await pressControl('Add session: Exercise');
  await enterText('Duration, session 1', '0');

  expect(await saveSessions(app)).toEqual([]);
  expect(screen.getByText('Enter a value from 1 to 600.')).toBeOnTheScreen();
  expect(assureFocusedInputVisible).toHaveBeenCalled();
});

test('a thirteenth session names the limit and adds no row', async () => {
  await openLogWithPain({ therapySessions: Array.from({ length: 12 }, () => createSession('2027-03-17')) });

  await pressControl('Add session: Exercise');

  expect(screen.getByText('A day can hold up to 12 therapy sessions.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Duration, session 13')).toBeNull();
});

test('a drainage row has no prescription field without prescriptions', async () => {
  await openLogWithPain();

  await pressControl('Add session: Drainage');

  expect(screen.queryByText('Prescription')).toBeNull();
});

test('a second drainage row takes the next prescription once the first has used the last unit', async () => {
  const older = createPrescription('2027-02-01', '2027-04-01', { unitsPrescribed: 1 });
  const newer = createPrescription('2027-03-01', '2027-05-01');
  const app = await openLogWithPain({ prescriptions: [older, newer] });

  await pressControl('Add session: Drainage');
  await pressControl('Add session: Drainage');

  expect(await saveSessions(app)).toMatchObject([{ prescriptionId: older.id }, { prescriptionId: newer.id }]);
});

test('the link of a drainage row can be removed', async () => {
  const app = await openLogWithPain({ prescriptions: [createPrescription('2027-03-01', '2027-05-01')] });
  await pressControl('Add session: Drainage');
  expect(screen.getByRole('radio', { name: '1 March · 10 units' })).toBeChecked();

  await pressControl('No prescription', 'radio');

  expect(await saveSessions(app)).toMatchObject([{ prescriptionId: null }]);
});
