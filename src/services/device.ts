import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Appearance } from '../diary';

export interface Clock {
  getNow(): Date;
}

export interface LocaleSettings {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** ISO 3166 country code of the phone's region. */
  region: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

export interface DeviceSettings {
  getLocale(): LocaleSettings;
  /** Sets the colour scheme of the system's own views in this app, such as the keyboard and the date dialog. */
  setAppearance(appearance: Appearance): void;
  /** Opens this app's page in system settings. */
  openAppSettings(): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface BlurSurfaceProps {
  style: StyleProp<ViewStyle>;
  colorScheme: 'dark' | 'light';
  /** Fills the surface where the platform does not blur. */
  fallbackColor: string;
}

/** Blurs what lies behind it on iOS. A plain surface on Android. */
export type BlurSurface = ComponentType<BlurSurfaceProps>;

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The accessible name and, where the platform shows one, the heading. */
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Selects a picker style in which a distant year takes few gestures, for a birth date. */
  prefersYearSelection?: boolean;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** The platform's picker. It opens when mounted; the caller unmounts it after either callback. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
