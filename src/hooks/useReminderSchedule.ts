import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { changeReminder, type Reminder } from '../diary';
import type { Translate } from '../i18n';
import { getReminderId, type Reminders } from '../services';
import type { DiaryStore } from '../storage';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';
import { useStore, useStoreState } from './useStore';

/** Resolves with the id of the scheduled notification, or with null after cancelling it. */
async function applyReminder(service: Reminders, { kind, time, enabled }: Reminder, t: Translate) {
  if (!enabled || (await service.getPermissionState()) !== 'granted') {
    await service.cancel(getReminderId(kind));
    return null;
  }
  return service.schedule(kind, time, {
    title: t(`reminders.notification.${kind}.title`),
    body: t(`reminders.notification.${kind}.body`),
    channelName: t('reminders.title'),
  });
}

async function applyStoredReminders(store: DiaryStore, service: Reminders, t: Translate) {
  const state = store.getState();
  if (state.status !== 'ready') {
    return;
  }
  for (const reminder of state.data.reminders) {
    const scheduledId = await applyReminder(service, reminder, t);
    if (scheduledId !== reminder.scheduledId) {
      await store.commit((data) => ({
        ...data,
        reminders: changeReminder(data.reminders, reminder.kind, { scheduledId }),
      }));
    }
  }
}

/**
 * Keeps the phone's notifications equal to the stored reminders: after a change, a restore or a language change,
 * and on every foreground, because a repeating notification drifts with daylight saving and travel.
 */
export function useReminderSchedule(): void {
  const store = useStore();
  const { reminders: service } = useServices();
  const { t } = useTranslation();
  const storedReminders = useStoreState((state) => (state.status === 'ready' ? state.data.reminders : null));
  const queue = useRef(Promise.resolve());

  function updateSchedule() {
    // A failed attempt is repeated at the next foreground.
    queue.current = queue.current.then(() => applyStoredReminders(store, service, t)).catch(() => undefined);
  }

  const handleChange = useEffectEvent(updateSchedule);
  useEffect(() => handleChange(), [storedReminders, t]);
  useOnForeground(updateSchedule);
}
