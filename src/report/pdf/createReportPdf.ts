import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import type { ProgressListener, SharedFile } from '../../services';
import { discardPath } from '../../utils/temporaryFiles';
import type { Attachment } from '../attachment';
import { createReportContext, type ReportContext } from '../context';
import { renderReportHtml } from '../html/reportHtml';
import { loadPdfLib } from '../libraries';
import type { ReportModel } from '../model';
import { writeOutputFile } from '../outputFile';
import { reportProgress } from '../progress';
import type { PdfServices } from '../services';
import { copyPdfPages, createAttachmentPages } from './attachmentPages';
import { drawPageLabel } from './pageLabel';

/** The progress at which each step begins. */
const PROGRESS = { attachments: 0, html: 0.3, printing: 0.45, merging: 0.7, saving: 0.85 };

interface ReportPdf {
  file: SharedFile;
  attachments: Attachment[];
}

interface LabelledPage {
  page: PDFPage;
  /** Precedes the page number. */
  prefix: string;
}

async function readAttachments(
  pdf: PDFDocument,
  { documents, t }: ReportContext,
  { fileSystem }: PdfServices,
  onProgress: ProgressListener,
) {
  const attachments: Attachment[] = [];
  const attachmentPages: LabelledPage[] = [];
  for (const [index, document] of documents.entries()) {
    await reportProgress(onProgress, (PROGRESS.html * index) / documents.length);
    const { pages, problem } = await createAttachmentPages(pdf, document, fileSystem);
    const number = index + 1;
    const prefix = `${t('reportDocument.attachments.label', { number })} · `;
    attachments.push({ document, number, pageCount: pages.length, problem });
    attachmentPages.push(...pages.map((page) => ({ page, prefix })));
  }
  return { attachments, attachmentPages };
}

async function printToBase64(html: string, { fileSystem, pdfPrinter }: PdfServices): Promise<string> {
  const path = await pdfPrinter.printHtml(html);
  try {
    return await fileSystem.readFile(path, 'base64');
  } finally {
    await discardPath(fileSystem, path);
  }
}

function addNumberedPages(pdf: PDFDocument, pages: LabelledPage[]): void {
  const font = pdf.embedStandardFont(loadPdfLib().StandardFonts.Helvetica);
  pages.forEach(({ page, prefix }, index) => {
    drawPageLabel(pdf.addPage(page), `${prefix}${index + 1} / ${pages.length}`, font);
  });
}

/** Reads the attachments before printing, so that the index can name those that are not included. */
export async function createReportPdf(
  model: ReportModel,
  services: PdfServices,
  onProgress: ProgressListener,
): Promise<ReportPdf> {
  await reportProgress(onProgress, PROGRESS.attachments);
  const context = createReportContext(model, services.deviceSettings.getLocale());
  const pdf = await loadPdfLib().PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(context.t('reportDocument.title'));
  pdf.setCreator(context.t('common.appName'));
  pdf.setLanguage(model.options.language);
  const { attachments, attachmentPages } = await readAttachments(pdf, context, services, onProgress);

  await reportProgress(onProgress, PROGRESS.html);
  const html = renderReportHtml(context, attachments);

  await reportProgress(onProgress, PROGRESS.printing);
  const printedPdf = await printToBase64(html, services);

  await reportProgress(onProgress, PROGRESS.merging);
  const reportPages = await copyPdfPages(pdf, printedPdf);
  addNumberedPages(pdf, [...reportPages.map((page) => ({ page, prefix: '' })), ...attachmentPages]);

  await reportProgress(onProgress, PROGRESS.saving);
  const file = await writeOutputFile(services.fileSystem, context, {
    extension: 'pdf',
    mimeType: 'application/pdf',
    content: await pdf.saveAsBase64(),
    encoding: 'base64',
  });
  return { file, attachments };
}
