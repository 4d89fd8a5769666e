import { screen } from '@testing-library/react-native';
import { listAllFiles, PDF_FILE } from '../support/files';
import { enterText, pressControl, selectTab } from '../support/interactions';
import { createDiary, createDocument, createPrescription } from '../support/records';
import { renderApp } from '../support/renderApp';

const letter = createDocument('2027-01-21', { title: 'Diagnosis' });

async function openList(tables, initialState = {}) {
  const files = Object.fromEntries(tables.documents.map(({ filePath }) => [filePath, PDF_FILE.base64]));
  const app = await renderApp({ diary: createDiary(tables), files, ...initialState });
  await selectTab('Documents');
  return app;
}

async function chooseMenuAction(label) {
  await pressControl('Options for Diagnosis');
  await pressControl(label);
}

describe('the list', () => {
  const prescriptionDocument = createDocument('2027-03-01', { title: 'Drainage', category: 'prescription' });
  const trackedTables = {
    documents: [prescriptionDocument],
    prescriptions: [createPrescription('2027-03-01', '2027-06-01', { documentId: prescriptionDocument.id })],
  };

  test('groups by category, newest first', async () => {
    await openList({ documents: [letter, createDocument('2027-02-10', { title: 'Check-up' }), prescriptionDocument] });
    const texts = screen.getAllByText(/^(Prescriptions|Doctor’s letters|Diagnosis|Check-up|Drainage)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Prescriptions',
      'Drainage',
      'Doctor’s letters',
      'Check-up',
      'Diagnosis',
    ]);
  });

  test('shows a premium user the units left on a tracked prescription', async () => {
    await openList(trackedTables, { premium: true });
    expect(screen.getByText('10 left')).toBeOnTheScreen();
  });

  test('shows a free user her allowance in place of the tracker', async () => {
    await openList(trackedTables);
    expect(screen.getByText('1 of 2 free documents used')).toBeOnTheScreen();
    expect(screen.queryByText('10 left')).toBeNull();
  });
});

describe('a document', () => {
  test('is shared as a copy named after its title', async () => {
    const app = await openList({ documents: [letter] });
    await chooseMenuAction('Share');
    expect(app.controls.calls.sharedFiles).toEqual([
      { name: 'Diagnosis.pdf', mimeType: 'application/pdf', base64: PDF_FILE.base64 },
    ]);
  });

  test('can be shared when no app opens PDFs', async () => {
    const app = await openList({ documents: [letter] }, { outcomes: { pdfViewer: 'noViewer' } });
    await pressControl(/^Diagnosis/);
    expect(screen.getByText('No app for PDFs')).toBeOnTheScreen();
    await pressControl('Share');
    expect(app.controls.calls.sharedFiles).toHaveLength(1);
  });

  test('is deleted with its file after confirmation', async () => {
    const app = await openList({ documents: [letter] });
    await chooseMenuAction('Delete');
    await pressControl('Delete');
    expect(screen.getByText('Your paperwork, in one place')).toBeOnTheScreen();
    expect(await listAllFiles(app)).toEqual([]);
  });

  test('stays when the deletion is cancelled', async () => {
    const app = await openList({ documents: [letter] });
    await chooseMenuAction('Delete');
    await pressControl('Cancel');
    expect((await app.readDiary()).documents).toEqual([letter]);
  });

  test('opens after an update has moved the app’s container', async () => {
    const app = await openList({ documents: [letter] });
    const { fileSystem } = app.services;
    await fileSystem.makeDirectory('/updated');
    await fileSystem.moveFile(fileSystem.documentsDirectory, '/updated/Documents');
    fileSystem.documentsDirectory = '/updated/Documents';
    await app.restart();
    await selectTab('Documents');
    await pressControl(/^Diagnosis/);
    expect(app.controls.calls.viewedPdfs).toMatchObject([{ base64: PDF_FILE.base64 }]);
  });
});

describe('a missing file', () => {
  test('is marked in the list', async () => {
    await openList({ documents: [letter] }, { files: {} });
    expect(screen.getByText('File missing')).toBeOnTheScreen();
  });

  test('opens once it is attached again', async () => {
    const app = await openList({ documents: [letter] }, { files: {} });
    await pressControl(/^Diagnosis/);
    app.controls.enqueueFile(PDF_FILE);
    await pressControl('Files');
    await pressControl('Open PDF');
    expect(app.controls.calls.viewedPdfs).toMatchObject([{ base64: PDF_FILE.base64 }]);
  });
});

describe('three documents after a refund', () => {
  const documents = [letter, ...['Fitting', 'Check-up'].map((title) => createDocument('2027-02-10', { title }))];
  const openRefundedList = () => openList({ documents }, { premium: true, outcomes: { ownership: 'notOwned' } });

  test('still open', async () => {
    const app = await openRefundedList();
    await pressControl(/^Check-up/);
    expect(app.controls.calls.viewedPdfs).toHaveLength(1);
  });

  test('can still be renamed', async () => {
    const app = await openRefundedList();
    await chooseMenuAction('Edit');
    await enterText('Title', 'First diagnosis');
    await pressControl('Save');
    expect((await app.readDiary()).documents[0]).toEqual({ ...letter, title: 'First diagnosis' });
  });

  test('lead to the paywall when another is added', async () => {
    await openRefundedList();
    await pressControl('Add document');
    expect(await screen.findByText('Semestra Premium')).toBeOnTheScreen();
  });
});
