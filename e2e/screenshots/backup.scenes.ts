import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Scene, SceneContext } from '../support/scenes';
import { openSettings } from '../support/settings';

const BACKUP_BYTES = readFileSync(path.join(__dirname, '../../__tests__/fixtures/backup-v1.zip'));

async function chooseBackup(context: SceneContext, buffer: Buffer) {
  const { page, app, t } = context;
  await openSettings(context, t('onboarding.restore'));
  await app.chooseFile(page.getByRole('button', { name: t('backup.restore.chooseFile') }), { name: 'a.zip', buffer });
}

async function damageOneMonth({ page, app }: SceneContext) {
  await page.evaluate(() => window.preview.damageValue('dayEntries/2027-02'));
  await app.reload();
}

export const scenes: Scene[] = [
  {
    name: 'first',
    state: { sample: 'fourMonths' },
    steps: (context) => openSettings(context, context.t('settings.createBackup')),
  },
  {
    name: 'saved',
    state: { sample: 'week' },
    async steps(context) {
      const { page, t } = context;
      await openSettings(context, t('settings.createBackup'));
      await page.getByRole('button', { name: t('backup.create') }).click();
      await page.getByText(t('backup.saved')).waitFor();
    },
  },
  { name: 'restore', steps: ({ page, t }) => page.getByRole('button', { name: t('onboarding.restore') }).click() },
  {
    name: 'restore-review',
    state: { sample: 'fourMonths' },
    async steps(context) {
      await chooseBackup(context, BACKUP_BYTES);
      await context.page.getByText(context.t('backup.restore.replace')).waitFor();
    },
  },
  {
    name: 'restore-refused',
    state: { sample: 'week' },
    async steps(context) {
      await chooseBackup(context, BACKUP_BYTES.subarray(0, 200));
      await context.page.getByText(context.t('backup.refusals.damaged.title')).waitFor();
    },
  },
  { name: 'recovery', state: { sample: 'fourMonths' }, steps: damageOneMonth },
  {
    name: 'recovery-salvage',
    state: { sample: 'fourMonths' },
    async steps(context) {
      await damageOneMonth(context);
      await context.page.getByRole('button', { name: context.t('recovery.salvage.open') }).click();
      await context.page.getByRole('dialog').waitFor();
    },
  },
];
