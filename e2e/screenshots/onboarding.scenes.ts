import type { Scene, SceneContext } from '../support/scenes';

async function openProfileSetup({ page, t }: SceneContext) {
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: t('onboarding.getStarted') }).click();
  await page.getByLabel(t('onboarding.profile.height')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'welcome' },
  {
    name: 'disclaimer-required',
    steps: ({ page, t }) => page.getByRole('button', { name: t('onboarding.getStarted') }).click(),
  },
  { name: 'profile', steps: openProfileSetup },
  {
    name: 'profile-invalid',
    async steps(context) {
      const { page, t } = context;
      await openProfileSetup(context);
      await page.getByLabel(t('onboarding.profile.height')).fill('1,65');
      await page.getByRole('button', { name: t('onboarding.profile.startDiary') }).click();
    },
  },
  {
    name: 'discard-dialog',
    async steps(context) {
      const { page, t } = context;
      await openProfileSetup(context);
      await page.getByLabel(t('onboarding.profile.height')).fill('165');
      await page.getByRole('button', { name: t('common.back') }).click();
    },
  },
];
