import { createDiary, createProgressPhoto } from '../../__tests__/support/records';
import type { OpenOptions } from '../support/AppDriver';
import { createPhotoFile } from '../support/files';
import type { Scene, SceneContext } from '../support/scenes';

const EMPTY: OpenOptions = { diary: createDiary(), premium: true };
const SAMPLE: OpenOptions = { sample: 'fourMonths', premium: true };
const MISSING_FILE: OpenOptions = {
  diary: createDiary({ progressPhotos: [createProgressPhoto('2027-01-21')] }),
  premium: true,
};

async function openPhotos({ page, t }: SceneContext) {
  await page.getByRole('tab', { name: t('common.tabs.insights') }).click();
  await page.getByRole('button', { name: t('insights.analyses.Photos.name') }).click();
  await page.getByRole('heading', { name: t('photos.title') }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'empty', state: EMPTY, steps: openPhotos },
  { name: 'grid', state: SAMPLE, steps: openPhotos },
  { name: 'single-missing-file', state: MISSING_FILE, steps: openPhotos },
  {
    name: 'editor',
    state: EMPTY,
    async steps(context) {
      const { page, app, t } = context;
      await openPhotos(context);
      await page.getByRole('button', { name: t('photos.add') }).click();
      const libraryButton = page.getByRole('button', { name: t('documents.sources.library'), exact: true });
      await app.chooseFile(libraryButton, createPhotoFile(600, 800));
      await page.getByRole('button', { name: t('photos.editor.removePhoto') }).waitFor();
    },
  },
  {
    name: 'editor-missing-file',
    state: MISSING_FILE,
    async steps(context) {
      const { page, t } = context;
      await openPhotos(context);
      await page.getByRole('button', { name: new RegExp(t('photos.editPhoto', { name: '.+' })) }).click();
      await page.getByText(t('documents.missing.title')).waitFor();
    },
  },
  {
    name: 'comparison',
    state: SAMPLE,
    async steps(context) {
      const { page, t } = context;
      await openPhotos(context);
      await page.getByRole('button', { name: t('photos.compare'), exact: true }).click();
      await page.getByRole('slider').waitFor();
    },
  },
];
