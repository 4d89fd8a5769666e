import { createFormatter, createI18n, type Formatter, type Translate } from '../i18n';
import type { LocaleSettings } from '../services';
import type { ReportModel } from './model';

/** A model with the text functions of its language, which can differ from the app's. */
export interface ReportContext extends ReportModel, Formatter {
  t: Translate;
}

/** Caches the results, because the tables of a long diary repeat a few labels thousands of times. */
function cacheTranslations(translate: Translate): Translate {
  const cache = new Map<string, string>();
  const translateKey = translate as (key: string, values?: object) => string;
  return ((key: string, values?: object) => {
    const cacheKey = values ? key + JSON.stringify(values) : key;
    const text = cache.get(cacheKey) ?? translateKey(key, values);
    cache.set(cacheKey, text);
    return text;
  }) as Translate;
}

/** The decimal mark follows the report's language, because the reader's conventions matter and not the phone's. */
export function createReportContext(model: ReportModel, locale: LocaleSettings): ReportContext {
  const { language } = model.options;
  const formatter = createFormatter(language, { ...locale, decimalSeparator: language === 'de' ? ',' : '.' });
  return { ...model, ...formatter, t: cacheTranslations(createI18n(language).t) };
}
