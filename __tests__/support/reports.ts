import { PDFDocument } from '@cantoo/pdf-lib';
import { createDefaultReportOptions, createReportModel } from '../../src/report';

export const TODAY = '2027-03-17';

export function createModel(diary, options = {}) {
  return createReportModel(diary, TODAY, { ...createDefaultReportOptions(diary, TODAY, 'en'), ...options });
}

/** Returns a PDF as base64, with one page for each of `pageTexts`. `prepare` can rotate or encrypt it. */
export async function createPdf(pageTexts, prepare = (_pdf) => undefined) {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) {
    pdf.addPage().drawText(text, { x: 60, y: 600 });
  }
  prepare(pdf);
  return pdf.saveAsBase64({ useObjectStreams: false });
}
