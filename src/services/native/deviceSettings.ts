import { Appearance, Linking } from 'react-native';
import { getCountry, getLocales, getNumberFormatSettings, uses24HourClock } from 'react-native-localize';
import type { DeviceSettings } from '../device';

export const deviceSettings: DeviceSettings = {
  getLocale: () => ({
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    region: getCountry(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    uses24HourClock: uses24HourClock(),
  }),
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  openAppSettings: () => Linking.openSettings(),
};
