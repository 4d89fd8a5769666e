import type { SceneContext } from './scenes';

/** Opens Settings from the dashboard and, with `rowTitle`, the row that starts with that text. */
export async function openSettings({ page, t }: Omit<SceneContext, 'app'>, rowTitle?: string) {
  await page.getByRole('button', { name: t('dashboard.settings'), exact: true }).click();
  await page.getByRole('heading', { name: t('reminders.title') }).waitFor();
  if (rowTitle) {
    await page.getByRole('button', { name: rowTitle }).click();
  }
}
