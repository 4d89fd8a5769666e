import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import { LANGUAGES, type Language, type Preferences } from '../diary';
import { de } from './de';
import { en } from './en';

export * from './formatter';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

export function createI18n(language: Language): I18n {
  const instance = createInstance({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // React renders values as text, and the report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  instance.init();
  return instance;
}

/** Resolves `system` to the first supported language of `languageTags`, or to English. */
export function resolveLanguage(preference: Preferences['language'], languageTags: string[]): Language {
  if (preference !== 'system') {
    return preference;
  }
  const languageCodes = languageTags.map((tag) => tag.split('-')[0]);
  return languageCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}
