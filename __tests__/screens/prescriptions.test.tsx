import { fireEvent, screen } from '@testing-library/react-native';
import { openAnalysis } from '../support/insights';
import { enterDate, enterText, getButton, pressControl, selectTab } from '../support/interactions';
import { createDiary, createDocument, createPrescription, createSession } from '../support/records';
import { renderApp } from '../support/renderApp';

const prescription = createPrescription('2027-02-01', '2027-04-30');
const linkedSession = createSession('2027-02-09', { prescriptionId: prescription.id });
const unlinkedSessions = [createSession('2027-03-02'), createSession('2027-03-09')];

const openTracker = (tables) => openAnalysis('Prescriptions', tables);

async function enterNewPrescription(tables) {
  const app = await openTracker(tables);
  await pressControl('Add prescription');
  await enterText('Prescribed units', '6');
  await enterDate(app, 'Issued on', '2027-03-01');
  await enterDate(app, 'Valid until', '2027-05-31');
  return app;
}

describe('the tracker', () => {
  test.each([
    ['2027-03-24', 'Expires in 7 days'],
    ['2027-03-18', 'Expires tomorrow'],
    ['2027-03-17', 'Expires today'],
    ['2027-03-16', 'Follow-up prescription due'],
  ])('labels a prescription valid until %s "%s"', async (validUntil, expectedLabel) => {
    await openTracker({ prescriptions: [createPrescription('2027-02-01', validUntil)] });
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('counts the units that are left', async () => {
    await openTracker({ prescriptions: [prescription], therapySessions: [linkedSession] });
    expect(screen.getByRole('heading', { name: 'Your current prescription has 9 units left' })).toBeOnTheScreen();
  });

  test('leads with the prescription in use, not its follow-up', async () => {
    const followUp = createPrescription('2027-03-15', '2027-06-15', { unitsPrescribed: 6 });
    await openTracker({ prescriptions: [prescription, followUp], therapySessions: [linkedSession] });
    expect(screen.getByText('1 of 10 units used. Valid until 30 April.')).toBeOnTheScreen();
  });

  test('leads with an expiring prescription although a later one exists', async () => {
    const expiring = createPrescription('2027-01-01', '2027-03-20', { unitsPrescribed: 4 });
    await openTracker({ prescriptions: [expiring, prescription] });
    expect(screen.getByRole('heading', { name: '4 units are about to expire' })).toBeOnTheScreen();
  });

  test('opens a linked session in its editor', async () => {
    await openTracker({ prescriptions: [prescription], therapySessions: [linkedSession] });
    await pressControl('Unit 1, 9 Feb');
    expect(screen.getByRole('heading', { name: 'Edit session' })).toBeOnTheScreen();
  });
});

describe('tracking a document', () => {
  const document = createDocument('2027-03-01', { title: 'March slip', category: 'prescription' });

  test('prefills the document and its date', async () => {
    await renderApp({ diary: createDiary({ documents: [document] }), premium: true });
    await selectTab('Documents');
    await pressControl('Options for March slip');
    await pressControl('Track prescription');
    expect(getButton('Issued on: 1 March 2027')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'March slip · 1 March' })).toBeChecked();
  });
});

describe('adding a prescription', () => {
  test('stores the entered values', async () => {
    const app = await enterNewPrescription();
    await pressControl('Save');
    expect((await app.readDiary()).prescriptions).toMatchObject([
      { unitsPrescribed: 6, issuedDate: '2027-03-01', validUntil: '2027-05-31', documentId: null },
    ]);
  });

  test('stores one record when Save is tapped twice', async () => {
    const app = await enterNewPrescription();
    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await app.advanceTime();
    expect((await app.readDiary()).prescriptions).toHaveLength(1);
  });

  test('links the unlinked sessions of its period', async () => {
    await enterNewPrescription({ therapySessions: unlinkedSessions });
    await pressControl('Save');
    expect(await screen.findByText('2 linked sessions')).toBeOnTheScreen();
  });

  test('links no session when the offer is switched off', async () => {
    const app = await enterNewPrescription({ therapySessions: unlinkedSessions });
    await pressControl('Link 2 sessions', 'switch');
    await pressControl('Save');
    expect((await app.readDiary()).therapySessions).toEqual(unlinkedSessions);
  });

  test('stores the chosen document', async () => {
    const document = createDocument('2027-03-01', { title: 'March slip', category: 'prescription' });
    const app = await enterNewPrescription({ documents: [document] });
    await pressControl('March slip · 1 March', 'radio');
    await pressControl('Save');
    expect((await app.readDiary()).prescriptions[0].documentId).toBe(document.id);
  });

  test('does not offer the document of another prescription', async () => {
    const document = createDocument('2027-02-01', { category: 'prescription' });
    await enterNewPrescription({
      documents: [document],
      prescriptions: [{ ...prescription, documentId: document.id }],
    });
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test.each([
    ['0', 'Enter a value from 1 to 200.'],
    ['201', 'Enter a value from 1 to 200.'],
    ['2,5', 'Enter a whole number.'],
    ['', 'Please fill this in.'],
  ])('rejects "%s" units', async (text, expectedMessage) => {
    await enterNewPrescription();
    await enterText('Prescribed units', text);
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('requires the end of validity', async () => {
    await openTracker();
    await pressControl('Add prescription');
    await enterText('Prescribed units', '6');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
  });

  test('rejects an end of validity before the issue date', async () => {
    const app = await enterNewPrescription();
    await enterDate(app, 'Valid until', '2027-02-28');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose the issue date or a later one.');
  });

  test('clears that error when the issue date is corrected', async () => {
    const app = await enterNewPrescription();
    await enterDate(app, 'Valid until', '2027-02-28');
    await enterDate(app, 'Issued on', '2027-02-28');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the input when the disk is full', async () => {
    const app = await enterNewPrescription();
    app.controls.setOutcomes({ disk: 'full' });
    await pressControl('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Prescribed units')).toHaveDisplayValue('6');
  });

  test('asks before Close discards the input', async () => {
    await enterNewPrescription();
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored prescription', () => {
  async function openEditor() {
    const therapySessions = [linkedSession, ...unlinkedSessions];
    const app = await openTracker({ prescriptions: [prescription], therapySessions });
    await pressControl(/Drainage, 10 units/);
    return app;
  }

  test('is edited in place', async () => {
    const app = await openEditor();
    await enterText('Prescribed units', '12');
    await pressControl('Save');
    expect((await app.readDiary()).prescriptions).toEqual([{ ...prescription, unitsPrescribed: 12 }]);
  });

  test('links further sessions only on request', async () => {
    await openEditor();
    expect(screen.getByRole('switch', { name: 'Link 2 sessions' })).not.toBeChecked();
  });

  test('is deleted after confirmation, and its sessions stay', async () => {
    const app = await openEditor();
    await pressControl('Delete prescription');
    await pressControl('Delete');
    expect(await app.readDiary()).toMatchObject({
      prescriptions: [],
      therapySessions: [{ ...linkedSession, prescriptionId: null }, ...unlinkedSessions],
    });
  });
});
