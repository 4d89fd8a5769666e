import { useMemo, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from '../diary';
import { createFormatter, createI18n, resolveLanguage, type Formatter } from '../i18n';
import { createRequiredContext } from './createRequiredContext';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';
import { useStoredData } from './useStore';

const [LanguageContext, useLanguage] = createRequiredContext<Language>('Language');
const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('Formatter');
export { useFormatter, useLanguage };

export function LocalizationProvider({ children }: PropsWithChildren) {
  const { deviceSettings } = useServices();
  const preference = useStoredData((data) => data.preferences.language);
  const [locale, setLocale] = useState(() => deviceSettings.getLocale());
  useOnForeground(() => setLocale(deviceSettings.getLocale()));

  const { languageTags, region, decimalSeparator, uses24HourClock } = locale;
  const language = resolveLanguage(preference, languageTags);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(language, { region, decimalSeparator, uses24HourClock }),
    [language, region, decimalSeparator, uses24HourClock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
