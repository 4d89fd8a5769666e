import { readFileSync } from 'node:fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfPrinter } from '../../src/services/native/pdfPrinter';
import {
  createDirectories,
  createFile,
  listFileNames,
  removeDirectories,
  TemporaryDirectoryPath,
} from './nodeBackedFs';
import { createNativeError, describeOn } from './platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeBackedFs'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const HTML = '<html><head><style>@page { size: A4; margin: 36pt }</style></head><body>Report</body></html>';
const OUTPUT_PATH = `${TemporaryDirectoryPath}/printed.pdf`;

const readPrintedHtml = async (path: Promise<string>) => readFileSync(await path, 'utf8');

beforeEach(() => {
  jest.useFakeTimers();
  createDirectories();
  // As on iOS, every call writes to the same path. The file holds the HTML that the library received.
  jest.mocked(generatePDF).mockImplementation(async ({ html }) => ({ filePath: createFile(OUTPUT_PATH, html) }));
});
afterEach(() => {
  jest.useRealTimers();
  removeDirectories();
});

test('prints on white A4 pages with 36-point margins', async () => {
  await createPdfPrinter().printHtml(HTML);

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842, padding: 36, bgColor: '#FFFFFF' }),
  );
});

test('gives each of two concurrent calls its own document', async () => {
  const printer = createPdfPrinter();

  const results = [printer.printHtml('first'), printer.printHtml('second')];

  await expect(Promise.all(results.map(readPrintedHtml))).resolves.toEqual(['first', 'second']);
});

test('rejects and removes the partial file when printing fails', async () => {
  createFile(OUTPUT_PATH);
  jest.mocked(generatePDF).mockRejectedValueOnce(createNativeError('PDF_WRITE_FAILED'));

  await expect(createPdfPrinter().printHtml(HTML)).rejects.toThrow('PDF_WRITE_FAILED');
  expect(listFileNames()).toEqual([]);
});

test('rejects when the library never settles', async () => {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));

  const outcome = createPdfPrinter()
    .printHtml(HTML)
    .catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(130_000);

  await expect(outcome).resolves.toBe('generatePDF timed out after 130000 ms');
});

test('prints again after a failure', async () => {
  const printer = createPdfPrinter();
  jest.mocked(generatePDF).mockRejectedValueOnce(createNativeError('PDF_WRITE_FAILED'));
  await printer.printHtml('first').catch(() => undefined);

  await expect(readPrintedHtml(printer.printHtml('second'))).resolves.toBe('second');
});

describeOn('ios', () => {
  test("overrides the document's page margin and width", async () => {
    await expect(readPrintedHtml(createPdfPrinter().printHtml(HTML))).resolves.toMatch(
      /margin: 36pt }<\/style><style>@page { margin: 0 } html { width: 697px;.*<\/head>/,
    );
  });
});

describeOn('android', () => {
  test('passes the document unchanged', async () => {
    await expect(readPrintedHtml(createPdfPrinter().printHtml(HTML))).resolves.toBe(HTML);
  });
});
