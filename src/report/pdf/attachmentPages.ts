import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import type { DiaryDocument } from '../../diary';
import type { FileSystem } from '../../services';
import type { AttachmentProblem } from '../attachment';
import { loadPdfLib } from '../libraries';

const IMAGE_MARGIN_POINTS = 36;
/** pdf-lib has no error class for a file that needs a password. */
const PASSWORD_ERROR_MESSAGE = 'NEEDS PASSWORD';

/** JPEG's end-of-image marker and PNG's last chunk type, as Latin-1. */
const IMAGE_END_MARKERS = { 'image/jpeg': '\xFF\xD9', 'image/png': 'IEND' };
const IMAGE_TAIL_BYTES = 1024;

type ImageType = keyof typeof IMAGE_END_MARKERS;

/** pdf-lib reads only a JPEG's header, so it would embed a truncated file without an error. */
function assertImageComplete(bytes: Uint8Array, mimeType: ImageType): void {
  if (!String.fromCharCode(...bytes.subarray(-IMAGE_TAIL_BYTES)).includes(IMAGE_END_MARKERS[mimeType])) {
    throw new Error(`The ${mimeType} file of ${bytes.length} bytes has no end marker`);
  }
}

/** pdf-lib skips an object that it cannot parse, which would leave the page that refers to it blank or garbled. */
function assertPagesComplete(source: PDFDocument): void {
  const { PDFArray, PDFDict, PDFName, PDFStream } = loadPdfLib();
  const pages = source.getPages();
  const declaredPageCount = source.catalog.Pages().Count().asNumber();
  if (pages.length === 0 || pages.length < declaredPageCount) {
    throw new Error(`The PDF declares ${declaredPageCount} pages, of which ${pages.length} are readable`);
  }
  pages.forEach(({ node }, pageIndex) => {
    const contents = node.Contents();
    const references = contents instanceof PDFArray ? contents.asArray() : [node.get(PDFName.of('Contents'))];
    if (references.some((reference) => reference && !(source.context.lookup(reference) instanceof PDFStream))) {
      throw new Error(`The content of the page at index ${pageIndex} is unreadable`);
    }
    const resources = ['Font', 'XObject'].flatMap(
      (kind) => node.Resources()?.lookupMaybe(PDFName.of(kind), PDFDict)?.values() ?? [],
    );
    if (resources.some((resource) => !source.context.lookup(resource))) {
      throw new Error(`A font or image of the page at index ${pageIndex} is unreadable`);
    }
  });
}

/** Returns copies of all pages of a PDF, which belong to `target` but are not yet part of its page tree. */
export async function copyPdfPages(target: PDFDocument, base64: string): Promise<PDFPage[]> {
  // The empty password decrypts files that only restrict editing; `ignoreEncryption` would garble their content.
  const source = await loadPdfLib().PDFDocument.load(base64, { password: '', updateMetadata: false });
  assertPagesComplete(source);
  return target.copyPages(source, source.getPageIndices());
}

/** Images are stored upright, so the page only has to match their orientation. */
async function createImagePage(target: PDFDocument, mimeType: ImageType, base64: string): Promise<PDFPage> {
  const { decodeFromBase64, PageSizes, PDFPage: Page } = loadPdfLib();
  const bytes = decodeFromBase64(base64);
  assertImageComplete(bytes, mimeType);
  const image = mimeType === 'image/png' ? await target.embedPng(bytes) : await target.embedJpg(bytes);
  const [shortEdge, longEdge] = PageSizes.A4;
  const [pageWidth, pageHeight] = image.width > image.height ? [longEdge, shortEdge] : [shortEdge, longEdge];
  const size = image.scaleToFit(pageWidth - 2 * IMAGE_MARGIN_POINTS, pageHeight - 2 * IMAGE_MARGIN_POINTS);
  const page = Page.create(target);
  page.setSize(pageWidth, pageHeight);
  page.drawImage(image, { ...size, x: (pageWidth - size.width) / 2, y: (pageHeight - size.height) / 2 });
  return page;
}

/** Returns either all pages of a document or the problem that prevents attaching it. */
export async function createAttachmentPages(
  target: PDFDocument,
  { filePath, mimeType }: DiaryDocument,
  fileSystem: FileSystem,
): Promise<{ pages: PDFPage[]; problem: AttachmentProblem | null }> {
  const path = `${fileSystem.documentsDirectory}/${filePath}`;
  if (!(await fileSystem.exists(path))) {
    return { pages: [], problem: 'missing' };
  }
  try {
    const base64 = await fileSystem.readFile(path, 'base64');
    const pages =
      mimeType === 'application/pdf'
        ? await copyPdfPages(target, base64)
        : [await createImagePage(target, mimeType, base64)];
    return { pages, problem: null };
  } catch (error) {
    const needsPassword = error instanceof Error && error.message === PASSWORD_ERROR_MESSAGE;
    return { pages: [], problem: needsPassword ? 'passwordProtected' : 'damaged' };
  }
}
