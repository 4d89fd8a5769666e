import { screen } from '@testing-library/react-native';
import { enterText, getButton, pressControl } from '../support/interactions';
import {
  createDayEntries,
  createDiary,
  createPrescription,
  createSession,
  createWeightEntry,
} from '../support/records';
import { renderApp } from '../support/renderApp';

const TODAY = '2027-03-17';

const weightEntries = [createWeightEntry(TODAY, 90)];
const getRow = (title) => getButton(new RegExp(title));
const renderDiary = (tables, { premium = true, lastBackupAt = null } = {}) =>
  renderApp({ diary: createDiary(tables), premium, preferences: { remindersOffered: true, lastBackupAt } });

function createPrescriptionTables(validUntil, usedUnits) {
  const prescription = createPrescription('2027-02-20', validUntil);
  const therapySessions = Array.from({ length: usedUnits }, () =>
    createSession(TODAY, { prescriptionId: prescription.id }),
  );
  return { prescriptions: [prescription], therapySessions };
}

function createChangedWeekTables(changes) {
  return { dayEntries: [...createDayEntries('2027-03-10', 21), ...createDayEntries(TODAY, 7, changes)] };
}

test.each([
  ['Follow-up prescription due', '1 unit left, valid until 30 April.', createPrescriptionTables('2027-04-30', 9)],
  ['Follow-up prescription due', 'All units are used.', createPrescriptionTables('2027-04-30', 10)],
  ['Follow-up prescription due', 'Yours was valid until 10 March.', createPrescriptionTables('2027-03-10', 0)],
  ['Your prescription expires soon', '10 units left, valid until 20 March.', createPrescriptionTables('2027-03-20', 0)],
  ['Your pain rose this week', '6.0 on average, up from 3.0', createChangedWeekTables({ pain: 6 })],
  ['Your swelling rose this week', '2.0 of 3 on average', createChangedWeekTables({ swelling: 'moderate' })],
  ['Fewer compression days', '0% of logged days, after 100%', createChangedWeekTables({ compressionWorn: false })],
  ['Log yesterday', 'still counts as on time', { dayEntries: createDayEntries('2027-03-15', 3) }],
  ['Back up your diary', 'keeps your record safe', { dayEntries: createDayEntries(TODAY, 31) }],
  ['Every compression day counts', 'Worn on 3 of 6 days.', { dayEntries: createDayEntries('2027-03-13', 3) }],
  [
    'Add a therapy session',
    'One drainage or manual therapy session a week',
    { dayEntries: createDayEntries(TODAY, 7) },
  ],
  ['Add some exercise', 'A walk or a swim counts.', { dayEntries: createDayEntries(TODAY, 7) }],
  ['Add your first weight', 'at least 90 days apart', {}],
  ['Add a current weight', 'completes this step', { weightEntries: [createWeightEntry('2026-12-17', 90)] }],
  ['Complete your profile', 'Add your date of birth', { profile: { birthDate: null } }],
  ['Complete your profile', 'Add your height and date of birth', { profile: { heightCm: null, birthDate: null } }],
])('"%s" explains: %s', async (title, expectedHint, tables) => {
  await renderDiary(tables);

  expect(getRow(title)).toHaveTextContent(expectedHint, { exact: false });
});

test('the backup row names the age of the last backup', async () => {
  await renderDiary({}, { lastBackupAt: '2027-02-05T10:00:00+01:00' });

  expect(screen.getByText('Your last backup was 40 days ago.')).toBeOnTheScreen();
});

test('a complete record recommends the report', async () => {
  await renderApp({ sample: 'sevenMonths' });

  expect(getRow('Your record is complete')).toHaveTextContent(/Create the report for your clinic/);
});

test('a free user sees no early warning', async () => {
  await renderDiary(createChangedWeekTables({ pain: 6 }), { premium: false });

  expect(screen.queryByText('Your pain rose this week')).toBeNull();
});

test('without recommendations the section says that nothing is open', async () => {
  await renderDiary({ weightEntries });

  expect(screen.getByText('You are up to date')).toBeOnTheScreen();
});

test('a recommendation disappears once its screen has resolved it', async () => {
  const app = await renderDiary({});

  await pressControl(/Add your first weight/);
  await enterText('Weight', '90');
  await pressControl('Save');
  await app.advanceTime(1000);

  expect(screen.getByText('You are up to date')).toBeOnTheScreen();
});
