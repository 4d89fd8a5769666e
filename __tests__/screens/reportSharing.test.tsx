import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, pressControl } from '../support/interactions';
import { CREATE_LABEL, getSharedNames, openReport, runTask } from '../support/reportScreen';

describe('while the report is being printed', () => {
  async function startPrinting() {
    const app = await openReport();
    const { printHtml } = app.services.pdfPrinter;
    app.services.pdfPrinter.printHtml = (html) =>
      new Promise((resolve) => setTimeout(() => resolve(printHtml(html)), 5000));
    await runTask(app, CREATE_LABEL);
    return app;
  }

  test('progress is shown', async () => {
    await startPrinting();
    expect(screen.getByLabelText('Creating your report')).toBeOnTheScreen();
  });

  test('leaving the screen opens no share sheet', async () => {
    const app = await startPrinting();
    await pressControl('Back');
    await app.advanceTime(10_000);
    expect(getSharedNames(app)).toEqual([]);
  });
});

test('a double tap shares one file', async () => {
  const app = await openReport();
  const button = getButton(CREATE_LABEL);
  fireEvent.press(button);
  fireEvent.press(button);
  await app.advanceTime(1000);
  expect(getSharedNames(app)).toHaveLength(1);
});

test('Preview opens the PDF without sharing it', async () => {
  const app = await openReport();
  await runTask(app, 'Preview');
  expect(app.controls.calls).toMatchObject({ viewedPdfs: [{ mimeType: 'application/pdf' }], sharedFiles: [] });
});

test.each([
  [{ pdfPrinter: 'fail' }, CREATE_LABEL, /could not be created/],
  [{ disk: 'full' }, /Export as CSV/, /could not be created/],
  [{ sharing: 'fail' }, CREATE_LABEL, /could not be opened or shared/],
  [{ pdfViewer: 'noViewer' }, 'Preview', /No app on this phone can show a PDF/],
])('the outcome %j gives a message', async (outcomes, controlName, message) => {
  const app = await openReport();
  app.controls.setOutcomes(outcomes);
  await runTask(app, controlName);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a report can be created after a failure', async () => {
  const app = await openReport({}, { outcomes: { pdfPrinter: 'fail' } });
  await runTask(app, CREATE_LABEL);
  app.controls.setOutcomes({ pdfPrinter: 'print' });
  await runTask(app, CREATE_LABEL);
  expect(getSharedNames(app)).toHaveLength(1);
});

test('the Excel export shares one workbook', async () => {
  const app = await openReport();
  await runTask(app, /Export for Excel/);
  expect(getSharedNames(app)).toEqual(['Therapy-record_Ada-Example_2027-03-08_2027-03-17.xlsx']);
});

test('the CSV export shares one file for each table', async () => {
  const app = await openReport();
  await runTask(app, /Export as CSV/);
  expect(getSharedNames(app).map((name) => name.split('_')[2])).toEqual([
    'Days',
    'Therapy-sessions',
    'Weights',
    'Measurements',
    'Prescriptions',
  ]);
});
