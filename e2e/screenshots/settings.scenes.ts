import type { Scene, SceneContext } from '../support/scenes';
import { openSettings } from '../support/settings';

const openPaywall = (context: SceneContext) => openSettings(context, context.t('paywall.title'));

export const scenes: Scene[] = [
  { name: 'free', state: { sample: 'week' }, steps: (context) => openSettings(context) },
  {
    name: 'premium-notifications-denied',
    state: { sample: 'week', premium: true, outcomes: { notificationPermission: 'denied' } },
    async steps(context) {
      await openSettings(context);
      await context.page.getByRole('switch', { name: context.t('reminders.evening.label') }).click();
    },
  },
  {
    name: 'delete-all',
    state: { sample: 'fourMonths' },
    steps: (context) => openSettings(context, context.t('settings.deleteAll.label')),
  },
  { name: 'paywall', state: { sample: 'week' }, steps: openPaywall },
  { name: 'paywall-unavailable', state: { sample: 'week', outcomes: { billing: 'unavailable' } }, steps: openPaywall },
  {
    name: 'paywall-timeout',
    state: { sample: 'week', outcomes: { billing: 'timeout' } },
    async steps(context) {
      await openPaywall(context);
      await context.page.getByRole('button', { name: '€9.99' }).click();
    },
  },
];
