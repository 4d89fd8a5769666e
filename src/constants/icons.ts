import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ReminderKind, TherapyKind } from '../diary';
import type { Tone } from './theme';

export type IconName = MaterialDesignIconsIconName;

export const THERAPY_KIND_ICONS: Record<TherapyKind, { icon: IconName; tone: Tone }> = {
  mld: { icon: 'water-outline', tone: 'accent' },
  manual: { icon: 'hand-heart-outline', tone: 'purple' },
  exercise: { icon: 'swim', tone: 'teal' },
  nutrition: { icon: 'food-apple-outline', tone: 'orange' },
};

export const REMINDER_ICONS: Record<ReminderKind, { icon: IconName; tone: Tone }> = {
  morning: { icon: 'weather-sunset-up', tone: 'orange' },
  evening: { icon: 'weather-night', tone: 'purple' },
};
