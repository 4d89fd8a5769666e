import { createDiary, createSession } from '../../__tests__/support/records';
import type { Scene, SceneContext } from '../support/scenes';

async function openTherapy({ page, t }: SceneContext) {
  await page.getByRole('tab', { name: t('common.tabs.therapy') }).click();
  await page.getByRole('button', { name: t('therapy.addSession') }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'list', state: { sample: 'fourMonths' }, steps: openTherapy },
  { name: 'empty', state: { diary: createDiary() }, steps: openTherapy },
  {
    name: 'filter-empty',
    state: { diary: createDiary({ therapySessions: [createSession('2027-03-16')] }) },
    async steps(context) {
      const { page, t } = context;
      await openTherapy(context);
      await page.getByRole('radio', { name: t('record.therapyKindShort.nutrition') }).click();
      await page.getByText(t('therapy.empty.title')).waitFor();
    },
  },
  {
    name: 'new-session',
    state: { diary: createDiary() },
    async steps(context) {
      await openTherapy(context);
      await context.page.getByRole('button', { name: context.t('therapy.addSession') }).click();
      await context.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'edit-session',
    state: { sample: 'fourMonths' },
    async steps(context) {
      const { page, t } = context;
      await openTherapy(context);
      await page
        .getByRole('button', { name: new RegExp(`^${t('record.therapyKind.mld')}`) })
        .first()
        .click();
      await page.getByRole('dialog').waitFor();
    },
  },
];
