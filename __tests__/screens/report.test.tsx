import { screen } from '@testing-library/react-native';
import { enterDate, enterText, getButton, pressControl, selectTab } from '../support/interactions';
import { createDayEntries, createDayEntry, createDiary, createDocument, createSession } from '../support/records';
import { renderApp } from '../support/renderApp';
import { CREATE_LABEL, getSharedNames, openReport, runTask } from '../support/reportScreen';

const MEGABYTE = 1024 * 1024;

async function chooseCustomPeriod(app, start, end) {
  await pressControl('Custom', 'radio');
  await enterDate(app, 'From', start);
  await enterDate(app, 'To', end);
}

const getPrintedHtml = (app) => app.controls.calls.printedHtml[0];

test('an empty diary offers the Quick Log in place of a report', async () => {
  await renderApp({ diary: createDiary(), premium: true });
  await selectTab('Insights');
  await pressControl('Report');
  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
});

test('shows the period that the report will cover', async () => {
  await openReport();
  expect(screen.getByText('8 Mar – 17 Mar')).toBeOnTheScreen();
});

test('counts the days and sessions that the report will contain', async () => {
  await openReport({
    dayEntries: [createDayEntry('2027-03-05', { compressionWorn: false }), ...createDayEntries('2027-03-17', 10)],
    therapySessions: [createSession('2027-03-09')],
  });
  expect(screen.getAllByText(/^\d+$/).map(({ props }) => props.children)).toEqual(['11', '10', '1']);
});

test('shares the whole diary as a PDF named after the patient and the period', async () => {
  const app = await openReport();
  await runTask(app, CREATE_LABEL);
  expect(getSharedNames(app)).toEqual(['Therapy-record_Ada-Example_2027-03-08_2027-03-17.pdf']);
});

test('the last six months leave out older days', async () => {
  const app = await openReport({ dayEntries: createDayEntries('2027-03-17', 250) });
  await pressControl('Last 6 months', 'radio');
  await runTask(app, CREATE_LABEL);
  expect(getPrintedHtml(app)).toContain('18 September 2026 to 17 March 2027');
});

test('the report’s language can differ from the app’s', async () => {
  const app = await openReport();
  await pressControl('Deutsch', 'radio');
  await runTask(app, CREATE_LABEL);
  expect(getPrintedHtml(app)).toContain('Nachweis der konservativen Therapie');
});

describe('the detailed report', () => {
  const dayEntries = [createDayEntry('2027-03-17', { note: 'Heavy legs', menstruating: true })];

  async function printDetailedReport(switchLabels) {
    const app = await openReport({ dayEntries });
    await pressControl('Detailed', 'radio');
    for (const label of switchLabels) {
      await pressControl(label, 'switch');
    }
    await runTask(app, CREATE_LABEL);
    return getPrintedHtml(app).match(/Heavy legs|Menstruation/g);
  }

  test('has notes and no cycle data by default', async () => {
    expect(await printDetailedReport([])).toEqual(['Heavy legs']);
  });

  test('follows the switches', async () => {
    expect(await printDetailedReport(['Include notes', 'Include cycle data'])).toEqual(['Menstruation']);
  });
});

describe('a custom period', () => {
  test('limits the report', async () => {
    const app = await openReport();
    await chooseCustomPeriod(app, '2027-03-10', '2027-03-12');
    await runTask(app, CREATE_LABEL);
    expect(getPrintedHtml(app)).toContain('10 March 2027 to 12 March 2027');
  });

  test.each([
    ['without records', '2027-01-01', '2027-01-31', 'Nothing in this period'],
    ['that ends before it starts', '2027-03-12', '2027-03-10', 'The end cannot be before the start.'],
  ])('%s gives a message and no report', async (_name, start, end, message) => {
    await chooseCustomPeriod(await openReport(), start, end);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton(CREATE_LABEL)).toBeDisabled();
  });
});

describe('without a name in the profile', () => {
  const tables = { profile: { fullName: null } };

  test('a typed name is printed', async () => {
    const app = await openReport(tables);
    await enterText('Your name', ' Ada Example ');
    await runTask(app, CREATE_LABEL);
    expect(getPrintedHtml(app)).toContain('<b>Ada Example</b>');
  });

  test('a typed name is saved to the profile', async () => {
    const app = await openReport(tables);
    await enterText('Your name', 'Ada Example');
    await runTask(app, CREATE_LABEL);
    expect((await app.readDiary()).profile.fullName).toBe('Ada Example');
  });

  test('a name above the limit gives a message and no report', async () => {
    const app = await openReport(tables);
    await enterText('Your name', 'a'.repeat(121));
    await runTask(app, CREATE_LABEL);
    expect(screen.getByText('Up to 120 characters fit here. Remove 1.')).toBeOnTheScreen();
    expect(getSharedNames(app)).toEqual([]);
  });

  test.each([
    ['Add my name', []],
    ['Continue without', ['Therapy-record_2027-03-08_2027-03-17.pdf']],
  ])('a blank name is queried, and “%s” decides', async (answer, expectedNames) => {
    const app = await openReport(tables);
    await pressControl(CREATE_LABEL);
    await runTask(app, answer);
    expect(getSharedNames(app)).toEqual(expectedNames);
  });

  test('leaving with a typed name asks first', async () => {
    await openReport(tables);
    await enterText('Your name', 'Ada');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  async function createWithMissingFile() {
    const app = await openReport({ documents: [createDocument('2027-01-21')] });
    await pressControl(/Diagnosis/, 'checkbox');
    await runTask(app, CREATE_LABEL);
    return app;
  }

  test('a missing file is named before anything is shared', async () => {
    const app = await createWithMissingFile();
    expect(screen.getByText(/Diagnosis: the file is not on this phone\./)).toBeOnTheScreen();
    expect(getSharedNames(app)).toEqual([]);
  });

  test('the report can be shared without the missing file', async () => {
    const app = await createWithMissingFile();
    await runTask(app, 'Continue anyway');
    expect(getSharedNames(app)).toHaveLength(1);
  });

  test('a selection above 25 MB is refused with the limit', async () => {
    const documents = ['First', 'Second'].map((title) =>
      createDocument('2027-01-21', { title, sizeBytes: 13 * MEGABYTE }),
    );
    await openReport({ documents });
    await pressControl(/First/, 'checkbox');
    await pressControl(/Second/, 'checkbox');
    expect(screen.getByText(/A report holds up to 25 MB/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Second/ })).not.toBeChecked();
  });

  test('older documents appear on request', async () => {
    await openReport({ documents: Array.from({ length: 7 }, () => createDocument('2027-01-21')) });
    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
    await pressControl('Show more');
    expect(screen.getAllByRole('checkbox')).toHaveLength(7);
  });
});
