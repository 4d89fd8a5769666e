import { createDiary, createPrescription, createSession } from '../../__tests__/support/records';
import type { Scene, SceneContext } from '../support/scenes';
import { createAnalysisSteps } from './insights.scenes';

const FILLED = { sample: 'fourMonths', premium: true } as const;
const UNLINKED = {
  diary: createDiary({ therapySessions: [createSession('2027-03-02'), createSession('2027-03-09')] }),
  premium: true,
};
const EXTREMES = {
  diary: createDiary({
    prescriptions: [
      createPrescription('2026-10-01', '2026-12-31', { unitsPrescribed: 24 }),
      createPrescription('2027-01-04', '2027-03-20', { id: 'large', unitsPrescribed: 200 }),
      createPrescription('2027-03-10', '2027-03-17', { unitsPrescribed: 1 }),
    ],
    therapySessions: [createSession('2027-03-02', { prescriptionId: 'large' })],
  }),
  premium: true,
};

const openTracker = createAnalysisSteps('Prescriptions');

async function openNewPrescription(context: SceneContext) {
  await openTracker(context);
  await context.page.getByRole('button', { name: context.t('prescriptions.add') }).click();
}

export const scenes: Scene[] = [
  { name: 'list', state: FILLED, steps: openTracker },
  { name: 'list-extremes', state: EXTREMES, steps: openTracker },
  { name: 'empty', state: UNLINKED, steps: openTracker },
  {
    name: 'editor',
    state: FILLED,
    async steps(context) {
      const { page, t } = context;
      await openTracker(context);
      await page
        .getByRole('button', { name: t('prescriptions.cardTitle', { count: 10 }) })
        .first()
        .click();
      await page.getByRole('dialog', { name: t('prescriptions.editor.editTitle') }).waitFor();
    },
  },
  {
    name: 'editor-link-offer',
    state: UNLINKED,
    async steps(context) {
      const { page, app, t } = context;
      await openNewPrescription(context);
      await page.getByLabel(t('prescriptions.editor.units')).fill('6');
      await page.getByRole('button', { name: t('prescriptions.editor.issuedDate') }).click();
      await app.pickDate('2027-03-01');
      await page.getByRole('button', { name: `${t('prescriptions.editor.validUntil')}:` }).click();
      await app.pickDate('2027-05-31');
      await page.getByRole('switch').waitFor();
    },
  },
  {
    name: 'editor-errors',
    state: UNLINKED,
    async steps(context) {
      await openNewPrescription(context);
      await context.page.getByRole('button', { name: context.t('common.save') }).click();
      await context.page.getByRole('alert').first().waitFor();
    },
  },
];
