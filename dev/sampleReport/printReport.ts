import type { Diary, LocalDate } from '../../src/diary';
import { createDefaultReportOptions, createReportModel, createReportPdf, type ReportOptions } from '../../src/report';
import type { PdfPrinter } from '../../src/services';
import { createId } from '../../src/utils/createId';
import { LOCALES } from '../fakes/locales';
import { printHtml } from '../server/printHtml';
import { createFileSystem, getParentPath } from '../standIns';

interface PrintRequest {
  diary: Diary;
  /** Base64 content by path, relative to the documents directory. */
  files?: Record<string, string>;
  today: LocalDate;
  options: Partial<ReportOptions>;
  /** Replaces the HTML before it is printed. */
  transformHtml?: (html: string) => string;
}

/** Runs the app's report code in Node, with Chromium as the printer. Resolves with the PDF. */
export async function printReport({ diary, files = {}, today, options, transformHtml }: PrintRequest): Promise<Buffer> {
  const fileSystem = createFileSystem();
  for (const [filePath, content] of Object.entries(files)) {
    const path = `${fileSystem.documentsDirectory}/${filePath}`;
    await fileSystem.makeDirectory(getParentPath(path));
    await fileSystem.writeFile(path, content, 'base64');
  }
  const pdfPrinter: PdfPrinter = {
    async printHtml(html) {
      const path = `${fileSystem.cacheDirectory}/${createId()}.pdf`;
      const pdf = await printHtml(transformHtml?.(html) ?? html);
      await fileSystem.writeFile(path, pdf.toString('base64'), 'base64');
      return path;
    },
  };
  const deviceSettings = { getLocale: () => LOCALES['en-GB'] };
  const model = createReportModel(diary, today, { ...createDefaultReportOptions(diary, today, 'en'), ...options });
  const { file } = await createReportPdf(model, { deviceSettings, fileSystem, pdfPrinter }, () => undefined);
  return Buffer.from(await fileSystem.readFile(file.path, 'base64'), 'base64');
}
