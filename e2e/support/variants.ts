import type { Appearance, Language } from '../../src/diary';

export interface Variant {
  appearance: Appearance;
  language: Language;
  fontScale: number;
  viewport: { width: number; height: number };
}

const STANDARD_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 693 };

export const VARIANTS = {
  dark: { appearance: 'dark', language: 'en', fontScale: 1, viewport: STANDARD_PHONE },
  light: { appearance: 'light', language: 'en', fontScale: 1, viewport: STANDARD_PHONE },
  german: { appearance: 'dark', language: 'de', fontScale: 1, viewport: STANDARD_PHONE },
  narrow: { appearance: 'light', language: 'de', fontScale: 1, viewport: SMALL_PHONE },
  largeText: { appearance: 'dark', language: 'de', fontScale: 2, viewport: STANDARD_PHONE },
  narrowLargeText: { appearance: 'light', language: 'de', fontScale: 2, viewport: SMALL_PHONE },
} satisfies Record<string, Variant>;
