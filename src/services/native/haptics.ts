import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../device';

/** The library's default options respect the system's vibration settings. */
export const haptics: Haptics = {
  playSelection: () => trigger('selection'),
  playSuccess: () => trigger('notificationSuccess'),
};
