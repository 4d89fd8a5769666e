import type { ProgressListener, SharedFile } from '../../services';
import { createReportContext, type ReportContext } from '../context';
import type { ReportModel } from '../model';
import { writeOutputFile } from '../outputFile';
import { reportProgress } from '../progress';
import type { ExportServices } from '../services';
import { formatCsv } from './csv';
import { TABLE_FACTORIES, type ExportTable } from './tables';
import { createWorkbook } from './workbook';

/** The progress at which the tables are complete and writing begins. */
const WRITING_PROGRESS = 0.5;

async function createTables(context: ReportContext, onProgress: ProgressListener): Promise<ExportTable[]> {
  const tables: ExportTable[] = [];
  for (const createTable of TABLE_FACTORIES) {
    await reportProgress(onProgress, (WRITING_PROGRESS * tables.length) / TABLE_FACTORIES.length);
    tables.push(createTable(context));
  }
  await reportProgress(onProgress, WRITING_PROGRESS);
  return tables;
}

/** Writes one file for each table, with the separator and decimal mark of the phone's region. */
export async function createCsvFiles(
  model: ReportModel,
  { deviceSettings, fileSystem }: ExportServices,
  onProgress: ProgressListener,
): Promise<SharedFile[]> {
  const locale = deviceSettings.getLocale();
  const context = createReportContext(model, locale);
  const tables = await createTables(context, onProgress);
  return Promise.all(
    tables.map((table) =>
      writeOutputFile(fileSystem, context, {
        label: table.name,
        extension: 'csv',
        mimeType: 'text/csv',
        content: formatCsv(table, locale),
        encoding: 'utf8',
      }),
    ),
  );
}

export async function createExcelFile(
  model: ReportModel,
  { deviceSettings, fileSystem }: ExportServices,
  onProgress: ProgressListener,
): Promise<SharedFile> {
  const context = createReportContext(model, deviceSettings.getLocale());
  return writeOutputFile(fileSystem, context, {
    extension: 'xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    content: createWorkbook(await createTables(context, onProgress)),
    encoding: 'base64',
  });
}
