interface PdfPage {
  /** The text in drawing order, with runs of white space reduced to one space. */
  text: string;
  /** As displayed, in points. */
  width: number;
  height: number;
  imageCount: number;
  /** The displayed origin of the text drawn last, as fractions of the width and height from the top left. */
  lastTextPosition: { x: number; y: number };
}

/** Reads a PDF with pdf.js, which shares no code with the libraries that write it. */
export async function readPdf(buffer: Buffer): Promise<PdfPage[]> {
  const { getDocument, OPS, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(buffer), verbosity: VerbosityLevel.ERRORS }).promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1 });
    const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const [x, y] = viewport.convertToViewportPoint(items.at(-1)?.transform[4], items.at(-1)?.transform[5]);
    pages.push({
      text: items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
      width: viewport.width,
      height: viewport.height,
      imageCount: (await page.getOperatorList()).fnArray.filter((operator) => operator === OPS.paintImageXObject)
        .length,
      lastTextPosition: { x: x / viewport.width, y: y / viewport.height },
    });
  }
  await pdf.destroy();
  return pages;
}
