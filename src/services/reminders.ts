import type { LocalTime, ReminderKind } from '../diary';

/** `undetermined`: the system has not asked yet. Android reports that state as `denied`. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface ReminderText {
  title: string;
  body: string;
  /** Names the Android notification channel in system settings. */
  channelName: string;
}

export interface Reminders {
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Schedules a daily notification, replacing the previous one of `kind`. Resolves with its id. */
  schedule(kind: ReminderKind, time: LocalTime, text: ReminderText): Promise<string>;
  /** Resolves when no notification has that id too. */
  cancel(id: string): Promise<void>;
  /**
   * Reports each press once. A press from before the subscription, such as the one that launched the app, may be
   * reported during this call. Returns the unsubscribe function.
   */
  subscribeToPresses(listener: (kind: ReminderKind) => void): () => void;
}

/** Each kind has one fixed notification id, so a stored `scheduledId` is never needed to cancel. */
export function getReminderId(kind: ReminderKind): string {
  return `reminder-${kind}`;
}
