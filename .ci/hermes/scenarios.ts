// Runs on both Node and Hermes. Each scenario returns a value that JSON can hold.
import * as figures from '../../benchmarks/hermes/figures';
import { createServices } from '../../benchmarks/hermes/services';
import { BackupError } from '../../src/backup';
import { parseBackupData, serializeBackupData } from '../../src/backup/backupData';
import { LANGUAGES, toTimestamp, type Diary, type Language, type LocalDate } from '../../src/diary';
import * as report from '../../src/report';
import { createReportContext } from '../../src/report/context';
import { renderReportHtml } from '../../src/report/html/reportHtml';
import type { SharedFile } from '../../src/services';
import { DiaryStore, INITIAL_DATA } from '../../src/storage';
import { getRecordedFilePaths } from '../../src/storage/files';

export interface ScenarioInput {
  diary: Diary;
  today: LocalDate;
  files: Record<string, string>;
  printedPdf: string;
}

/** Each edit of data.json makes it invalid in a different way. */
const BACKUP_EDITS: [RegExp, string][] = [
  [/.{40}$/, ''],
  [/"schemaVersion":\d+/, '"schemaVersion":999'],
  [/"pain":\d+/, '"pain":11'],
  [/"date":"(\d+)-\d+-\d+"/, '"date":"$1-02-30"'],
  [/"prescriptionId":"[^"]+"/, '"prescriptionId":"absent"'],
];

const ignoreProgress = () => undefined;

function calculateRules({ diary, today }: ScenarioInput) {
  return {
    dashboard: figures.calculateDashboard(diary, today),
    insights: figures.calculateInsights(diary, today),
    calendar: figures.calculateCalendar(diary, today),
    therapy: figures.calculateTherapy(diary),
    bodyFigures: figures.calculateBodyFigures(diary, today),
    timestamps: ['2027-01-15T23:30:00Z', '2027-07-15T23:30:00Z'].map((instant) => toTimestamp(new Date(instant))),
  };
}

async function saveAndRelaunch({ diary, today }: ScenarioInput) {
  const values = {};
  const store = new DiaryStore(createServices({ values }));
  await store.load();
  await store.commit((data) => ({ ...data, diary }));
  await store.commit((data) => ({ ...data, diary: figures.createDayEdit(diary, today)() }));
  const nextStore = new DiaryStore(createServices({ values }));
  await nextStore.load();
  return { values, state: nextStore.getState() };
}

function getRefusalReason(text: string): string | null {
  try {
    parseBackupData(text);
    return null;
  } catch (error) {
    return error instanceof BackupError ? error.reason : String(error);
  }
}

function validateBackups({ diary, today }: ScenarioInput) {
  const files = [...getRecordedFilePaths(diary)].map((path) => ({ path, sha256: 'ab'.repeat(32) }));
  const text = serializeBackupData({ ...INITIAL_DATA, createdAt: `${today}T12:00:00+01:00`, diary, files });
  return {
    data: parseBackupData(text),
    refusals: BACKUP_EDITS.map(([pattern, replacement]) => getRefusalReason(text.replace(pattern, replacement))),
  };
}

function createModel({ diary, today }: ScenarioInput, language: Language) {
  return report.createReportModel(diary, today, {
    ...report.createDefaultReportOptions(diary, today, language),
    layout: 'detailed',
    documentIds: diary.documents.map(({ id }) => id),
    includesCycle: true,
  });
}

export async function runScenarios(input: ScenarioInput) {
  const services = createServices(input);
  const locale = services.deviceSettings.getLocale();
  const readOutput = async ({ path }: SharedFile) => ({
    name: path.slice(path.lastIndexOf('/') + 1),
    content: await services.fileSystem.readFile(path, 'base64'),
  });

  const model = createModel(input, 'de');
  const { file, attachments } = await report.createReportPdf(model, services, ignoreProgress);
  return {
    rules: calculateRules(input),
    storage: await saveAndRelaunch(input),
    backup: validateBackups(input),
    html: LANGUAGES.map((language) =>
      renderReportHtml(createReportContext(createModel(input, language), locale), attachments),
    ),
    attachments: Object.fromEntries(attachments.map(({ document, problem }) => [document.id, problem])),
    pdf: await readOutput(file),
    csv: await Promise.all((await report.createCsvFiles(model, services, ignoreProgress)).map(readOutput)),
    excel: await readOutput(await report.createExcelFile(model, services, ignoreProgress)),
  };
}

export type ScenarioResults = Awaited<ReturnType<typeof runScenarios>>;
