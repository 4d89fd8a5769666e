import type { LocaleSettings } from '../../src/services';

export const LOCALES = {
  'en-GB': { languageTags: ['en-GB'], region: 'GB', decimalSeparator: '.', uses24HourClock: true },
  'en-US': { languageTags: ['en-US'], region: 'US', decimalSeparator: '.', uses24HourClock: false },
  'en-DE': { languageTags: ['en-DE'], region: 'DE', decimalSeparator: ',', uses24HourClock: true },
  'de-DE': { languageTags: ['de-DE'], region: 'DE', decimalSeparator: ',', uses24HourClock: true },
  'de-CH': { languageTags: ['de-CH'], region: 'CH', decimalSeparator: '.', uses24HourClock: true },
} satisfies Record<string, LocaleSettings>;

export type LocaleTag = keyof typeof LOCALES;
