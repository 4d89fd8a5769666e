import { createDayEntries, createDiary, createDocument } from '../../__tests__/support/records';
import type { Scene, SceneContext } from '../support/scenes';

const sampleState = { sample: 'sevenMonths', premium: true } as const;
const dayEntries = createDayEntries('2027-03-16', 12);
const documents = [createDocument('2027-01-21'), createDocument('2027-02-02', { title: 'Arztbrief März (1)' })];

async function openReport({ page, t }: SceneContext) {
  await page
    .getByRole('button', { name: t('checklist.report.title') })
    .first()
    .click();
  await page.getByRole('heading', { name: t('report.title') }).waitFor();
}

async function pickDate({ page, app }: SceneContext, label: string, date: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await app.pickDate(date);
}

export const scenes: Scene[] = [
  { name: 'options', state: sampleState, steps: openReport },
  { name: 'withoutName', state: { diary: createDiary({ dayEntries }), premium: true }, steps: openReport },
  {
    name: 'emptyDiary',
    state: { diary: createDiary(), premium: true },
    async steps({ page, t }) {
      await page.getByRole('tab', { name: t('common.tabs.insights') }).click();
      await page.getByRole('button', { name: t('insights.report'), exact: true }).click();
      await page.getByText(t('report.emptyDiary.title')).waitFor();
    },
  },
  {
    name: 'emptyPeriod',
    state: sampleState,
    async steps(context) {
      const { page, t } = context;
      await openReport(context);
      await page.getByRole('radio', { name: t('report.periods.custom') }).click();
      await pickDate(context, t('report.start'), '2025-01-01');
      await pickDate(context, t('report.end'), '2025-01-31');
      await page.getByText(t('report.emptyPeriod.title')).waitFor();
    },
  },
  {
    name: 'progress',
    state: sampleState,
    async steps(context) {
      const { page, t } = context;
      await openReport(context);
      await page.getByRole('radio', { name: t('report.layouts.detailed') }).click();
      await page.getByRole('checkbox').first().click();
      // The request to print is never answered.
      await page.route('**/preview/print', () => undefined);
      await page.getByRole('button', { name: t('report.create') }).click();
      await page.getByRole('progressbar', { name: t('report.progress.pdf') }).waitFor();
    },
  },
  {
    name: 'attachmentProblems',
    state: {
      diary: createDiary({ profile: { fullName: 'Sample Patient' }, dayEntries, documents }),
      files: { [documents[1].filePath]: btoa('not a PDF') },
      premium: true,
    },
    async steps(context) {
      const { page, t } = context;
      await openReport(context);
      for (const { title } of documents) {
        await page.getByRole('checkbox', { name: title }).click();
      }
      await page.getByRole('button', { name: t('report.create') }).click();
      await page.getByRole('alertdialog').waitFor({ timeout: 60_000 });
    },
  },
];
