// The panel and the app's frame share these values through localStorage, so they also survive a reload.
import type { LocaleTag } from '../fakes/locales';
import { DEFAULT_OUTCOMES, type OutcomeStore } from '../fakes/outcomes';

export interface PreviewSettings {
  locale: LocaleTag;
  /** Added to the computer's time. */
  clockOffsetMs: number;
  /** Read when the app starts. */
  fontScale: number;
}

function createLocalStore<Values>(key: string, defaults: Values) {
  const get = (): Values => ({ ...defaults, ...JSON.parse(localStorage.getItem(key) ?? '{}') });
  return {
    get,
    set: (changes: Partial<Values>) => localStorage.setItem(key, JSON.stringify({ ...get(), ...changes })),
  };
}

export const previewSettings = createLocalStore<PreviewSettings>('preview.settings', {
  locale: 'en-GB',
  clockOffsetMs: 0,
  fontScale: 1,
});

export const previewOutcomes: OutcomeStore = createLocalStore('preview.outcomes', DEFAULT_OUTCOMES);

export function getPreviewNow(): Date {
  return new Date(Date.now() + previewSettings.get().clockOffsetMs);
}
