import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../diary';
import { useBodyFormatter, type BodyUnit } from './useBodyFormatter';
import { useConfirmation } from './useFeedback';
import { useFormatter } from './useLocalization';

/** Returns a function that asks before a weight or measurement replaces another, and resolves with the answer. */
export function useReplacementConfirmation(unit: BodyUnit) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatAmount } = useBodyFormatter();
  const requestConfirmation = useConfirmation();

  return (title: string, date: LocalDate, oldValue: number, newValue: number) =>
    requestConfirmation({
      title,
      message: t('weight.replace.message', {
        date: formatDate(date, 'long'),
        oldAmount: formatAmount(oldValue, unit),
        newAmount: formatAmount(newValue, unit),
      }),
      confirmLabel: t('weight.replace.confirm'),
    });
}
