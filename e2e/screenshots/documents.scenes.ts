import { createDiary, createDocument } from '../../__tests__/support/records';
import type { OpenOptions } from '../support/AppDriver';
import { getButton } from '../support/controls';
import { PDF_FILE, SCAN_FILE } from '../support/files';
import type { Scene, SceneContext } from '../support/scenes';

const LONG_TITLE = 'Befundbericht der phlebologischen Gemeinschaftspraxis zur Kostenübernahme';
const letter = createDocument('2027-01-21', { title: LONG_TITLE });

const EMPTY: OpenOptions = { diary: createDiary() };
const PREMIUM: OpenOptions = { sample: 'fourMonths', premium: true };
const MISSING_FILE: OpenOptions = { diary: createDiary({ documents: [letter] }) };
const ONE_DOCUMENT: OpenOptions = { ...MISSING_FILE, files: { [letter.filePath]: PDF_FILE.buffer.toString('base64') } };

function openList({ page, t }: SceneContext) {
  return page.getByRole('tab', { name: t('common.tabs.documents') }).click();
}

async function openEditor(context: SceneContext) {
  await openList(context);
  await getButton(context.page, context.t('documents.add')).click();
}

async function openLetter(context: SceneContext) {
  await openList(context);
  await context.page.getByText(LONG_TITLE).click();
}

async function chooseFile(context: SceneContext, file = SCAN_FILE) {
  await openEditor(context);
  await context.app.chooseFile(getButton(context.page, context.t('documents.sources.files')), file);
}

export const scenes: Scene[] = [
  { name: 'empty', state: EMPTY, steps: openList },
  { name: 'list', state: PREMIUM, steps: openList },
  { name: 'list-free', state: ONE_DOCUMENT, steps: openList },
  { name: 'list-after-refund', state: { sample: 'fourMonths' }, steps: openList },
  { name: 'list-missing-file', state: MISSING_FILE, steps: openList },
  {
    name: 'menu',
    state: ONE_DOCUMENT,
    async steps(context) {
      await openList(context);
      await getButton(context.page, context.t('documents.options', { title: LONG_TITLE })).click();
    },
  },
  { name: 'editor', state: EMPTY, steps: openEditor },
  {
    name: 'editor-with-file',
    state: EMPTY,
    async steps(context) {
      await chooseFile(context);
      await getButton(context.page, context.t('documents.editor.removeFile')).waitFor();
    },
  },
  {
    name: 'editor-unsupported',
    state: EMPTY,
    async steps(context) {
      await chooseFile(context, { name: 'notes.txt', buffer: Buffer.from('Notes') });
      await context.page.getByText(context.t('documents.problems.unsupportedType.title')).waitFor();
    },
  },
  {
    name: 'editor-denied',
    state: { ...EMPTY, outcomes: { imagePicker: 'denied' } },
    async steps(context) {
      await openEditor(context);
      await getButton(context.page, context.t('documents.sources.camera')).click();
      await getButton(context.page, context.t('common.openSettings')).waitFor();
    },
  },
  {
    name: 'tracking-offer',
    state: { ...EMPTY, premium: true },
    async steps(context) {
      const { page, t } = context;
      await chooseFile(context);
      await getButton(context.page, t('documents.editor.removeFile')).waitFor();
      await page.getByRole('radio', { name: t('record.documentCategory.prescription') }).click();
      await getButton(context.page, t('common.save')).click();
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'viewer',
    state: PREMIUM,
    async steps(context) {
      await openList(context);
      await context.page.getByText(context.t('documents.types.image')).click();
      await getButton(context.page, context.t('common.share')).waitFor();
    },
  },
  { name: 'viewer-missing-file', state: MISSING_FILE, steps: openLetter },
  {
    name: 'viewer-pdf',
    state: MISSING_FILE,
    async steps(context) {
      await openLetter(context);
      await context.app.chooseFile(getButton(context.page, context.t('documents.sources.files')), PDF_FILE);
      await getButton(context.page, context.t('documents.pdf.open')).waitFor();
    },
  },
  {
    name: 'no-pdf-viewer',
    state: { ...ONE_DOCUMENT, outcomes: { pdfViewer: 'noViewer' } },
    async steps(context) {
      await openLetter(context);
      await context.page.getByRole('alertdialog').waitFor();
    },
  },
];
