import { createDiary, createWeightEntry } from '../../__tests__/support/records';
import type { Scene, SceneContext } from '../support/scenes';

async function openChecklist({ page, t }: SceneContext) {
  await page.getByRole('button', { name: t('dashboard.readiness.title') }).click();
  await page.getByText(t('checklist.explanation')).waitFor();
}

const newDiary = createDiary({ profile: { birthDate: null }, weightEntries: [createWeightEntry('2027-03-17', 90)] });

export const scenes: Scene[] = [
  { name: 'new', state: { diary: newDiary }, steps: openChecklist },
  { name: 'partial', state: { sample: 'fourMonths' }, steps: openChecklist },
  {
    name: 'clinic-criteria',
    state: { sample: 'fourMonths' },
    async steps(context) {
      await openChecklist(context);
      await context.page.getByText(context.t('checklist.clinics.title')).evaluate((title) => title.scrollIntoView());
    },
  },
  { name: 'complete', state: { sample: 'sevenMonths', premium: true }, steps: openChecklist },
];
