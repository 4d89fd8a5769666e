import { PageSizes, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

const MARGIN = 64;

/** Draws a letter with one page for each item of `pages`, each marked with `notice`. Returns a PDF as base64. */
export async function drawLetter(title: string, pages: string[][], notice: string): Promise<string> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  for (const lines of pages) {
    const page = pdf.addPage(PageSizes.A4);
    const top = page.getHeight() - MARGIN;
    page.drawText(notice, { x: MARGIN, y: top, font: boldFont, size: 11, color: rgb(0.78, 0.16, 0.16) });
    page.drawText(title, { x: MARGIN, y: top - 60, font: boldFont, size: 22 });
    page.drawLine({ start: { x: MARGIN, y: top - 76 }, end: { x: page.getWidth() - MARGIN, y: top - 76 } });
    page.drawText(['Sample Patient', '', ...lines].join('\n'), { x: MARGIN, y: top - 110, font, size: 12 });
  }
  return pdf.saveAsBase64();
}
