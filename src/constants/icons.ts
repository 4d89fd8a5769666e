import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { TherapyKind } from '../diary';
import type { Tone } from './theme';

export type IconName = MaterialDesignIconsIconName;

export const THERAPY_KIND_ICONS: Record<TherapyKind, { icon: IconName; tone: Tone }> = {
  mld: { icon: 'water-outline', tone: 'accent' },
  manual: { icon: 'hand-heart-outline', tone: 'purple' },
  exercise: { icon: 'swim', tone: 'teal' },
  nutrition: { icon: 'food-apple-outline', tone: 'orange' },
};
