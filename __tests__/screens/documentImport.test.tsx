import { fireEvent, screen } from '@testing-library/react-native';
import { JPEG_FILE, listAllFiles, PDF_FILE } from '../support/files';
import { enterText, getButton, pressControl, selectTab } from '../support/interactions';
import { createDiary, createProgressPhoto } from '../support/records';
import { renderApp } from '../support/renderApp';

const MEGABYTE = 1024 * 1024;

async function openEditor(initialState = {}) {
  const app = await renderApp({ diary: createDiary(), ...initialState });
  await selectTab('Documents');
  await pressControl('Add document');
  return app;
}

async function chooseFile(app, file, source = 'Files') {
  app.controls.enqueueFile(file);
  await pressControl(source);
}

async function addPrescription(initialState) {
  const app = await openEditor(initialState);
  await chooseFile(app, PDF_FILE);
  await pressControl('Prescription', 'radio');
  await pressControl('Save');
  return app;
}

const readDocuments = async (app) => (await app.readDiary()).documents;

describe('adding a document', () => {
  test('takes the title from the file name and the date from today', async () => {
    const app = await openEditor();
    await chooseFile(app, PDF_FILE);
    await pressControl('Save');
    expect(await readDocuments(app)).toMatchObject([{ title: 'Arztbrief März (1)', documentDate: '2027-03-17' }]);
  });

  test('names a camera photo after its category', async () => {
    const app = await openEditor();
    await chooseFile(app, JPEG_FILE, 'Camera');
    await pressControl('Certificate', 'radio');
    await pressControl('Save');
    expect(await readDocuments(app)).toMatchObject([{ title: 'Certificate', mimeType: 'image/jpeg' }]);
  });

  test('keeps a title that was typed before the file was chosen', async () => {
    const app = await openEditor();
    await enterText('Title', 'Diagnosis');
    await chooseFile(app, PDF_FILE);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Diagnosis');
  });

  test('replaces the suggested title with the file', async () => {
    const app = await openEditor();
    await chooseFile(app, PDF_FILE);
    await pressControl('Remove file');
    await chooseFile(app, JPEG_FILE);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('scan');
  });

  test('stores one record and one file when Save is tapped twice', async () => {
    const app = await openEditor();
    await chooseFile(app, PDF_FILE);
    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await app.advanceTime();
    await app.advanceTime(1000);
    const [{ filePath }, ...otherDocuments] = await readDocuments(app);
    expect(otherDocuments).toEqual([]);
    expect(await listAllFiles(app)).toEqual([`/container/Documents/${filePath}`]);
  });

  test('asks for a file when Save is tapped without one', async () => {
    await openEditor();
    await pressControl('Save');
    expect(screen.getByText('Take a photo or choose a file first.')).toBeOnTheScreen();
  });

  test('rejects a date after today', async () => {
    const app = await openEditor();
    await chooseFile(app, PDF_FILE);
    await pressControl(/^Date on the document/);
    await app.pickDate('2027-03-18');
    await pressControl('Save');
    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
    expect(await readDocuments(app)).toEqual([]);
  });

  test('leaves no file after the form is discarded', async () => {
    const app = await openEditor();
    await chooseFile(app, PDF_FILE);
    await pressControl('Close');
    await pressControl('Discard');
    await app.advanceTime(1000);
    expect(await listAllFiles(app)).toEqual([]);
  });
});

describe('a failed import', () => {
  test.each([
    ['Nothing selected', 'Files', { filePicker: 'cancel' }, PDF_FILE],
    ['That did not work', 'Files', { filePicker: 'fail' }, PDF_FILE],
    ['Camera access is off', 'Camera', { imagePicker: 'denied' }, JPEG_FILE],
    ['Photo access is off', 'Gallery', { imagePicker: 'denied' }, JPEG_FILE],
    ['No camera available', 'Camera', { imagePicker: 'unavailable' }, JPEG_FILE],
    ['Your phone’s storage is full', 'Files', { disk: 'full' }, PDF_FILE],
    ['This file type is not supported', 'Files', {}, { name: 'letter.pdf', base64: btoa('Plain text') }],
  ])('says "%s" and leaves no file', async (title, source, outcomes, file) => {
    const app = await openEditor({ outcomes });
    await chooseFile(app, file, source);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(await listAllFiles(app)).toEqual([]);
  });

  test('names the size limit for an oversized file', async () => {
    const app = await openEditor();
    jest.spyOn(app.services.fileSystem, 'getSize').mockResolvedValue(20 * MEGABYTE + 1);
    await chooseFile(app, PDF_FILE);
    expect(screen.getByText(/A file can be up to 20 MB/)).toBeOnTheScreen();
  });

  test('names the limit on all files', async () => {
    const sizes = [...Array(102).fill(20 * MEGABYTE), 8 * MEGABYTE];
    const progressPhotos = sizes.map((sizeBytes) => createProgressPhoto('2027-01-05', { sizeBytes }));
    const app = await openEditor({ diary: createDiary({ progressPhotos }) });
    await chooseFile(app, PDF_FILE);
    await pressControl('Save');
    expect(screen.getByText(/can take up 2 GB together/)).toBeOnTheScreen();
  });

  test('links to system settings after a denial, and keeps the form', async () => {
    const app = await openEditor({ outcomes: { imagePicker: 'denied' } });
    await enterText('Title', 'Diagnosis');
    await pressControl('Camera');
    await pressControl('Open phone settings');
    expect(app.controls.calls.appSettingsOpenCount).toBe(1);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Diagnosis');
  });

  test('can be saved again after the disk was full', async () => {
    const app = await openEditor();
    await chooseFile(app, PDF_FILE);
    app.controls.setOutcomes({ disk: 'full' });
    await pressControl('Save');
    expect(screen.getByText(/Your phone’s storage is full/)).toBeOnTheScreen();
    app.controls.setOutcomes({ disk: 'available' });
    await pressControl('Save');
    expect(await readDocuments(app)).toHaveLength(1);
  });
});

describe('a new prescription', () => {
  test('leads a premium user to the tracker', async () => {
    const app = await addPrescription({ premium: true });
    await app.advanceTime(1000);
    await pressControl('Track prescription');
    expect(await screen.findByText('New prescription')).toBeOnTheScreen();
  });

  test('asks a free user nothing', async () => {
    await addPrescription();
    expect(screen.getByText('Document saved')).toBeOnTheScreen();
    expect(screen.queryByText('Track this prescription?')).toBeNull();
  });
});
