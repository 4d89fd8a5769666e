import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { REMINDER_KINDS, type ReminderKind } from '../../diary';
import { getReminderId, type Reminders } from '../reminders';

/** A press carries no identity. It dismisses its notification, so a repeat within this interval is the same press. */
const DUPLICATE_INTERVAL_MS = 10_000;

/**
 * Registers Notifee's handlers and returns the function that subscribes to presses.
 * A press that arrives without a subscriber, as during a cold start, is kept for the next one.
 */
export function observeReminderPresses(): Reminders['subscribeToPresses'] {
  const listeners = new Set<(kind: ReminderKind) => void>();
  let pendingKind: ReminderKind | null = null;
  let lastPress: { kind: ReminderKind; timestamp: number } | null = null;

  function reportPress(notification: Notification | undefined): void {
    const kind = REMINDER_KINDS.find((candidate) => getReminderId(candidate) === notification?.id);
    const timestamp = Date.now();
    if (!kind || (lastPress?.kind === kind && Math.abs(timestamp - lastPress.timestamp) < DUPLICATE_INTERVAL_MS)) {
      return;
    }
    lastPress = { kind, timestamp };
    pendingKind = listeners.size === 0 ? kind : null;
    listeners.forEach((listener) => listener(kind));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS queues the event of the press that launched the app. Android drops it if JavaScript is not running yet.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(
      (initial) => reportPress(initial?.notification),
      // The app then opens on its first screen, as after any launch.
      () => undefined,
    );
  }

  return (listener) => {
    listeners.add(listener);
    if (pendingKind) {
      const kind = pendingKind;
      pendingKind = null;
      listener(kind);
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
