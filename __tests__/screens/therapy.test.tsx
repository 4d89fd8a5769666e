import { screen } from '@testing-library/react-native';
import { answerConfirmation, enterDate, enterText, pressControl, selectTab } from '../support/interactions';
import { createDiary, createPrescription, createSession } from '../support/records';
import { renderApp } from '../support/renderApp';

async function openTherapy(tables = {}) {
  const app = await renderApp({ diary: createDiary(tables) });
  await selectTab('Therapy');
  return app;
}

async function saveSessions(app) {
  await pressControl('Save');
  return (await app.readDiary()).therapySessions;
}

describe('the list', () => {
  test('puts a Sunday in the week that it ends, below the next Monday', async () => {
    await openTherapy({ therapySessions: [createSession('2027-03-14'), createSession('2027-03-15')] });

    const texts = screen.getAllByText(/^(This|Last) week$|^\w{3} \d+ Mar$/).map(({ props }) => props.children);

    expect(texts).toEqual(['This week', 'Mon 15 Mar', 'Last week', 'Sun 14 Mar']);
  });

  test('totals the sessions of a week', async () => {
    await openTherapy({ therapySessions: [createSession('2027-03-15'), createSession('2027-03-16')] });

    expect(screen.getByText('2 sessions · 1 h 30 min')).toBeOnTheScreen();
  });

  test('numbers the units of a prescription', async () => {
    const prescription = createPrescription('2027-03-01', '2027-05-01');
    const link = { prescriptionId: prescription.id };

    await openTherapy({
      prescriptions: [prescription],
      therapySessions: [createSession('2027-03-09', link), createSession('2027-03-16', link)],
    });

    expect(screen.getByText('Tue 16 Mar · unit 2 of 10')).toBeOnTheScreen();
  });

  test('shows only the selected kind', async () => {
    await openTherapy({
      therapySessions: [createSession('2027-03-15'), createSession('2027-03-16', { kind: 'exercise' })],
    });

    await pressControl('Exercise', 'radio');

    expect(screen.getByText('Tue 16 Mar')).toBeOnTheScreen();
    expect(screen.queryByText('Mon 15 Mar')).toBeNull();
  });

  test('is filtered when the exercise light opens it', async () => {
    await renderApp({ diary: createDiary({ therapySessions: [createSession('2027-03-15')] }) });

    await pressControl(/^Exercise/);
    await pressControl('Open exercise');

    expect(screen.getByRole('radio', { name: 'Exercise' })).toBeChecked();
  });
});

describe('a new session', () => {
  async function openEditor(tables) {
    const app = await openTherapy(tables);
    await pressControl('Add session');
    return app;
  }

  test('has the kind of the filter', async () => {
    const app = await openTherapy({ therapySessions: [createSession('2027-03-15')] });
    await pressControl('Nutrition', 'radio');

    await pressControl('Add session');

    expect((await saveSessions(app))[1]).toMatchObject({ kind: 'nutrition', date: '2027-03-17' });
  });

  test('takes the usual duration of the chosen kind', async () => {
    await openEditor();

    await pressControl('Exercise', 'radio');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('30');
  });

  test('keeps a typed duration when the kind changes', async () => {
    await openEditor();
    await enterText('Duration', '75');

    await pressControl('Exercise', 'radio');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('75');
  });

  test('links to the prescription that is valid on the chosen date', async () => {
    const january = createPrescription('2027-01-01', '2027-01-31');
    const app = await openEditor({ prescriptions: [january, createPrescription('2027-03-01', '2027-05-01')] });

    await enterDate(app, 'Date', '2027-01-20');

    expect(await saveSessions(app)).toMatchObject([{ date: '2027-01-20', prescriptionId: january.id }]);
  });

  test('stays unlinked after the link was removed, whatever the date', async () => {
    const app = await openEditor({ prescriptions: [createPrescription('2027-03-01', '2027-05-01')] });
    await pressControl('No prescription', 'radio');

    await enterDate(app, 'Date', '2027-03-10');

    expect(await saveSessions(app)).toMatchObject([{ prescriptionId: null }]);
  });

  test('drops a chosen prescription that is not valid on the new date', async () => {
    const app = await openEditor({ prescriptions: [createPrescription('2027-03-03', '2027-05-01')] });
    await pressControl('No prescription', 'radio');
    await pressControl(/^3 March/, 'radio');

    await enterDate(app, 'Date', '2027-03-01');

    expect(await saveSessions(app)).toMatchObject([{ prescriptionId: null }]);
  });

  test('refuses a date after today', async () => {
    const app = await openEditor();

    await enterDate(app, 'Date', '2027-03-18');

    expect(await saveSessions(app)).toEqual([]);
    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });

  test('keeps its input when the save fails', async () => {
    const app = await openEditor();
    await enterText('Note', 'Both legs');
    app.controls.setOutcomes({ disk: 'full' });

    expect(await saveSessions(app)).toEqual([]);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Both legs');
  });
});

describe('a stored session', () => {
  async function openEditor(session) {
    const app = await openTherapy({ therapySessions: [session] });
    await pressControl(/Lymphatic drainage/);
    return app;
  }

  test('stays editable while it is dated after today', async () => {
    const app = await openEditor(createSession('2027-03-18'));

    await enterText('Duration', '50');

    expect(await saveSessions(app)).toMatchObject([{ date: '2027-03-18', durationMin: 50 }]);
  });

  test('is deleted after confirmation', async () => {
    const app = await openEditor(createSession('2027-03-16'));

    await pressControl('Delete');
    await answerConfirmation('Delete this session?', 'Delete');

    expect((await app.readDiary()).therapySessions).toEqual([]);
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});
