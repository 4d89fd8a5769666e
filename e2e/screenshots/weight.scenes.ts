import { createDiary, createWeightEntry } from '../../__tests__/support/records';
import type { Scene, SceneContext } from '../support/scenes';

const weightEntries = [createWeightEntry('2027-03-02', 90.6), createWeightEntry('2027-03-17', 90)];

async function openWeight({ page, t }: SceneContext) {
  await page.getByRole('button', { name: t('dashboard.links.weight') }).click();
  await page.getByRole('heading', { name: t('weight.title'), exact: true }).waitFor();
}

async function submitWeight(context: SceneContext, text: string) {
  const { page, t } = context;
  await openWeight(context);
  await page.getByRole('button', { name: t('weight.add') }).click();
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: t('common.save') }).click();
}

export const scenes: Scene[] = [
  { name: 'empty', state: { diary: createDiary() }, steps: openWeight },
  { name: 'single', state: { diary: createDiary({ weightEntries: weightEntries.slice(1) }) }, steps: openWeight },
  {
    name: 'no-height',
    state: { diary: createDiary({ profile: { heightCm: null }, weightEntries }) },
    steps: openWeight,
  },
  { name: 'chart', state: { sample: 'fourMonths' }, steps: openWeight },
  {
    name: 'ten-years-bmi',
    state: { sample: 'tenYears' },
    async steps(context) {
      await openWeight(context);
      await context.page.getByRole('radio', { name: 'BMI' }).click();
      await context.page.getByRole('slider').click();
    },
  },
  {
    name: 'edit',
    state: { diary: createDiary({ weightEntries }) },
    async steps(context) {
      await openWeight(context);
      await context.page.getByRole('button', { name: /^90[.,]6/ }).click();
      await context.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'invalid',
    state: { diary: createDiary() },
    async steps(context) {
      await submitWeight(context, '935');
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'replace',
    state: { diary: createDiary({ weightEntries }) },
    async steps(context) {
      await submitWeight(context, '89,5');
      await context.page.getByRole('alertdialog').waitFor();
    },
  },
];
