import { createDiary, createMeasurement } from '../../__tests__/support/records';
import type { Scene, SceneContext } from '../support/scenes';

async function openMeasurements({ page, t }: SceneContext) {
  await page.getByRole('button', { name: t('weight.measurements.title') }).click();
  await page.getByRole('heading', { name: t('weight.measurements.title'), exact: true }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'empty', state: { diary: createDiary() }, steps: openMeasurements },
  { name: 'chart', state: { sample: 'sevenMonths' }, steps: openMeasurements },
  {
    name: 'empty-site',
    state: { diary: createDiary({ measurements: [createMeasurement('2027-03-15', 'waist', 81)] }) },
    async steps(context) {
      await openMeasurements(context);
      await context.page.getByRole('radio', { name: context.t('record.measurementSite.leftThigh') }).click();
    },
  },
  {
    name: 'add',
    state: { diary: createDiary() },
    async steps(context) {
      await openMeasurements(context);
      await context.page.getByRole('button', { name: context.t('weight.measurements.add') }).click();
      await context.page.getByRole('dialog').waitFor();
    },
  },
];
