import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../diary';
import { useBodyFormatter, type BodyUnit } from './useBodyFormatter';
import { useConfirmation } from './useFeedback';
import { useFormatter } from './useLocalization';

/** The questions that precede the loss of a weight or a measurement. Each resolves with true when the user agrees. */
export function useReadingConfirmations(unit: BodyUnit) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatAmount } = useBodyFormatter();
  const requestConfirmation = useConfirmation();

  return {
    confirmDeletion: (title: string, date: LocalDate, value: number) =>
      requestConfirmation({
        title,
        message: t('weight.deleteMessage', { amount: formatAmount(value, unit), date: formatDate(date, 'long') }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }),
    confirmReplacement: (title: string, date: LocalDate, oldValue: number, newValue: number) =>
      requestConfirmation({
        title,
        message: t('weight.replace.message', {
          date: formatDate(date, 'long'),
          oldAmount: formatAmount(oldValue, unit),
          newAmount: formatAmount(newValue, unit),
        }),
        confirmLabel: t('weight.replace.confirm'),
      }),
  };
}
