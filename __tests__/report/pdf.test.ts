import { createFakeStorage, createMemoryStores } from '../../dev/fakes/storage';
import { LOCALES } from '../../dev/fakes/locales';
import { createOutcomeStore } from '../../dev/fakes/outcomes';
import { drawGarmentLabel } from '../../dev/sampleDiary/images';
import { createReportPdf } from '../../src/report';
import { createDayEntries, createDiary, createDocument } from '../support/records';
import { createModel, createPdf, TODAY } from '../support/reports';

const GREY_JPEG =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAQAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AD//Z';

async function createReport({ content, mimeType = 'application/pdf', fullName = null, onProgress = jest.fn() } = {}) {
  const { fileSystem } = createFakeStorage(createMemoryStores(), createOutcomeStore());
  const document = createDocument(TODAY, { mimeType });
  if (content !== undefined) {
    await fileSystem.makeDirectory(`${fileSystem.documentsDirectory}/files`);
    await fileSystem.writeFile(`${fileSystem.documentsDirectory}/${document.filePath}`, content, 'base64');
  }
  const printedPath = `${fileSystem.cacheDirectory}/printed.pdf`;
  await fileSystem.writeFile(printedPath, await createPdf(['Summary']), 'base64');
  const services = {
    fileSystem,
    deviceSettings: { getLocale: () => LOCALES['en-GB'] },
    pdfPrinter: { printHtml: async () => printedPath },
  };
  const diary = createDiary({ profile: { fullName }, dayEntries: createDayEntries(TODAY, 3), documents: [document] });
  const { file, attachments } = await createReportPdf(
    createModel(diary, { documentIds: [document.id] }),
    services,
    onProgress,
  );
  return { fileName: file.path.split('/').at(-1), attachment: attachments[0], fileSystem, printedPath };
}

const editBytes = (base64, edit) =>
  Buffer.from(edit(Buffer.from(base64, 'base64').toString('latin1')), 'latin1').toString('base64');

test('a readable PDF is attached with all its pages', async () => {
  const { attachment } = await createReport({ content: await createPdf(['One', 'Two', 'Three']) });
  expect(attachment).toMatchObject({ pageCount: 3, problem: null });
});

test('a document without its file is reported as missing', async () => {
  expect((await createReport()).attachment.problem).toBe('missing');
});

test('a PDF that needs a password is reported as password-protected', async () => {
  const content = await createPdf(['One'], (pdf) => pdf.encrypt({ userPassword: 'secret' }));
  expect((await createReport({ content })).attachment.problem).toBe('passwordProtected');
});

test.each([
  ['is empty', () => ''],
  ['is not a PDF', () => 'Dear patient'],
  ['is cut in half', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['has lost the content of a page', (bytes) => bytes.replace(/\/Contents \[ \d+/, '/Contents [ 99')],
  ['has lost a font', (bytes) => bytes.replace(/(\/Helvetica-\d+) \d+/, '$1 99')],
])('a file that %s is reported as damaged', async (_name, edit) => {
  const content = editBytes(await createPdf(['One', 'Two', 'Three']), edit);
  expect((await createReport({ content })).attachment).toMatchObject({ pageCount: 0, problem: 'damaged' });
});

describe.each([
  ['image/jpeg', GREY_JPEG],
  ['image/png', drawGarmentLabel()],
])('an %s', (mimeType, content) => {
  test('is attached as one page', async () => {
    expect((await createReport({ content, mimeType })).attachment).toMatchObject({ pageCount: 1, problem: null });
  });

  test('that is truncated is reported as damaged', async () => {
    const truncatedContent = editBytes(content, (bytes) => bytes.slice(0, -20));
    expect((await createReport({ content: truncatedContent, mimeType })).attachment.problem).toBe('damaged');
  });
});

test.each([
  ['Jördis Müller', 'Therapy-record_Jördis-Müller_2027-03-15_2027-03-17.pdf'],
  ['../A/B: 100% #1', 'Therapy-record_A-B-100-1_2027-03-15_2027-03-17.pdf'],
  [null, 'Therapy-record_2027-03-15_2027-03-17.pdf'],
])('the name %s gives the file name %s', async (fullName, expectedFileName) => {
  expect((await createReport({ fullName })).fileName).toBe(expectedFileName);
});

test('the longest name gives a file name within 255 bytes', async () => {
  const { fileName } = await createReport({ fullName: '語'.repeat(120) });
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('the printer’s temporary file is removed', async () => {
  const { fileSystem, printedPath } = await createReport();
  expect(await fileSystem.exists(printedPath)).toBe(false);
});

test('progress rises with each step', async () => {
  const onProgress = jest.fn();
  await createReport({ onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0, 0, 0.3, 0.45, 0.7, 0.85]);
});
