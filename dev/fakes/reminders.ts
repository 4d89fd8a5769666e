import type { LocalTime, ReminderKind } from '../../src/diary';
import { getReminderId, type Reminders, type ReminderText } from '../../src/services';
import type { OutcomeStore } from './outcomes';

interface ScheduledReminder {
  kind: ReminderKind;
  time: LocalTime;
  text: ReminderText;
}

export function createFakeReminders(outcomes: OutcomeStore) {
  const scheduledById = new Map<string, ScheduledReminder>();
  const listeners = new Set<(kind: ReminderKind) => void>();
  const pendingPresses: ReminderKind[] = [];

  /** A press without a subscriber is delivered on subscription, as after a cold start. */
  function pressReminder(kind: ReminderKind): void {
    if (listeners.size === 0) {
      pendingPresses.push(kind);
    }
    listeners.forEach((listener) => listener(kind));
  }

  const reminders: Reminders = {
    getPermissionState: async () => outcomes.get().notificationPermission,
    async requestPermission() {
      if (outcomes.get().notificationPermission === 'undetermined') {
        outcomes.set({ notificationPermission: outcomes.get().notificationPrompt });
      }
      return outcomes.get().notificationPermission;
    },
    async schedule(kind, time, text) {
      const id = getReminderId(kind);
      scheduledById.set(id, { kind, time, text });
      return id;
    },
    async cancel(id) {
      scheduledById.delete(id);
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      // The native library reports the launching press asynchronously.
      Promise.resolve().then(() => pendingPresses.splice(0).forEach(pressReminder));
      return () => listeners.delete(listener);
    },
  };

  return { reminders, pressReminder, getScheduledReminders: () => [...scheduledById.values()] };
}
