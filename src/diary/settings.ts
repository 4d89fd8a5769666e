// Records that are stored beside the diary and describe how this phone uses it.
import { z } from 'zod';
import { timestampSchema } from './records';

export const LANGUAGES = ['en', 'de'] as const;
export const APPEARANCES = ['dark', 'light', 'system'] as const;
export const REMINDER_KINDS = ['morning', 'evening'] as const;

export const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(APPEARANCES),
  cycleTracking: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
  /** True once the offer that follows the first saved entry has been answered. */
  remindersOffered: z.boolean(),
});

export const reminderSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  enabled: z.boolean(),
  scheduledId: z.string().max(64).nullable(),
});

export const entitlementSchema = z.object({
  premium: z.boolean(),
  purchaseToken: z.string().nullable(),
  verifiedAt: timestampSchema.nullable(),
});

export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type ReminderKind = (typeof REMINDER_KINDS)[number];
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

export type Preferences = z.infer<typeof preferencesSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  appearance: 'dark',
  cycleTracking: false,
  lastBackupAt: null,
  remindersOffered: false,
};

export const DEFAULT_REMINDERS: readonly Reminder[] = [
  { kind: 'morning', time: '07:30', enabled: false, scheduledId: null },
  { kind: 'evening', time: '20:00', enabled: false, scheduledId: null },
];

export const FREE_ENTITLEMENT: Entitlement = { premium: false, purchaseToken: null, verifiedAt: null };

export function parseLocalTime(time: LocalTime): { hours: number; minutes: number } {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3)) };
}

export function changeReminder(
  reminders: readonly Reminder[],
  kind: ReminderKind,
  changes: Partial<Reminder>,
): Reminder[] {
  return reminders.map((reminder) => (reminder.kind === kind ? { ...reminder, ...changes } : reminder));
}
