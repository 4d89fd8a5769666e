import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../diary';
import { useFormatter } from './useLocalization';
import { useToday } from './useToday';

export type BodyUnit = 'kg' | 'cm';

interface BodyFormatter {
  /** `90.0 kg`, or `93.55 kg` for a value with two decimals. */
  formatAmount(value: number, unit: BodyUnit): string;
  /** As `formatAmount`, with a sign. */
  formatAmountDifference(difference: number, unit: BodyUnit): string;
  /** `2.4 kg less than on 1 February`. */
  describeChange(difference: number, unit: BodyUnit, earlierDate: LocalDate): string;
}

const NO_BREAK_SPACE = '\u00A0';

/** Formats weights and circumferences with their unit. */
export function useBodyFormatter(): BodyFormatter {
  const { t } = useTranslation();
  const { formatReading, formatReadingDifference, formatRecentDate } = useFormatter();
  const today = useToday();

  function formatAmount(value: number, unit: BodyUnit) {
    return formatReading(value) + NO_BREAK_SPACE + unit;
  }

  return {
    formatAmount,
    formatAmountDifference: (difference, unit) => formatReadingDifference(difference) + NO_BREAK_SPACE + unit,
    describeChange(difference, unit, earlierDate) {
      const date = formatRecentDate(earlierDate, today);
      if (difference === 0) {
        return t('weight.change.none', { date });
      }
      const amount = formatAmount(Math.abs(difference), unit);
      return t(difference < 0 ? 'weight.change.less' : 'weight.change.more', { amount, date });
    },
  };
}
