import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfPrinter } from '../media';
import { discardLeftovers, moveToTemporaryDirectory, PRINT_OUTPUT_NAME } from './libraryOutput';

/** A4 in points. `padding` and `bgColor` apply on iOS only; Android takes its margins from `@page`. */
const PAGE_OPTIONS = { width: 595, height: 842, padding: 36, bgColor: '#FFFFFF' };

/**
 * Gives WebKit the page box that Android's WebView has. WebKit subtracts `@page` margins from the padded area a
 * second time, and lays out 1.25 CSS pixels per point instead of 4/3 unless wider content makes it scale down.
 */
const IOS_PAGE_STYLE = '<style>@page { margin: 0 } html { width: 697px; -webkit-text-size-adjust: none }</style>';

/** iOS never settles when its web view fails. Longer than Android's own timeout, which also resets the converter. */
const TIMEOUT_MS = 130_000;

function rejectAfterTimeout<T>(task: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`generatePDF timed out after ${TIMEOUT_MS} ms`)), TIMEOUT_MS);
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function printDocument(html: string): Promise<string> {
  const platformHtml = Platform.OS === 'ios' ? html.replace('</head>', `${IOS_PAGE_STYLE}</head>`) : html;
  try {
    const { filePath } = await rejectAfterTimeout(
      generatePDF({ ...PAGE_OPTIONS, html: platformHtml, fileName: PRINT_OUTPUT_NAME }),
    );
    return await moveToTemporaryDirectory(filePath, `${PRINT_OUTPUT_NAME}.pdf`);
  } catch (error) {
    await discardLeftovers('pdfPrinter');
    throw error;
  }
}

/** Calls run one after another: the library has one web view, and on iOS a second call replaces the first's promise. */
export function createPdfPrinter(): PdfPrinter {
  let queue: Promise<unknown> = Promise.resolve();
  return {
    printHtml(html) {
      const result = queue.then(() => printDocument(html));
      queue = result.catch(() => undefined);
      return result;
    },
  };
}
