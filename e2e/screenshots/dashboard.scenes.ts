import { createDayEntries, createDayEntry, createDiary, createSession } from '../../__tests__/support/records';
import type { Scene } from '../support/scenes';

const loggedDiary = createDiary({
  dayEntries: [
    ...createDayEntries('2027-03-13', 9),
    createDayEntry('2027-03-14', { compressionWorn: false }),
    createDayEntry('2027-03-15'),
    createDayEntry('2027-03-17', { pain: 4, swelling: 'mild', note: 'Legs felt lighter after the drainage.' }),
  ],
  therapySessions: [createSession('2027-03-17')],
});

function createLightScene(kind: 'compression' | 'bmi' | 'exercise'): Scene {
  return {
    name: `${kind}-rule`,
    state: { sample: 'fourMonths' },
    async steps({ page, t }) {
      await page.getByRole('button', { name: new RegExp(`^${t(`dashboard.lights.${kind}.title`)}:`) }).click();
      await page.getByText(t(`dashboard.lights.${kind}.rule`)).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'empty', state: { diary: createDiary({ profile: { heightCm: null } }) } },
  { name: 'logged', state: { diary: loggedDiary, preferences: { remindersOffered: true } } },
  { name: 'warnings', state: { sample: 'fourMonths', premium: true } },
  { name: 'complete', state: { sample: 'sevenMonths' } },
  {
    name: 'ad',
    state: { sample: 'fourMonths' },
    steps: ({ page }) => page.getByTestId('ad-slot').evaluate((slot) => slot.scrollIntoView({ block: 'center' })),
  },
  createLightScene('compression'),
  createLightScene('bmi'),
  createLightScene('exercise'),
];
