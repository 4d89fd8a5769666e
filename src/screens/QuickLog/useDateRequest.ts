import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../diary';
import { useConfirmation, useFormatter, useToday } from '../../hooks';

export interface DateRequest {
  /** The date that the form saves to. */
  date: LocalDate;
  /** The route's date, which the date button and a pressed reminder change. */
  requestedDate: LocalDate;
  onOpenDate: (date: LocalDate) => void;
}

/** Opens `requestedDate`, asking first if there are unsaved changes. Returns the function that requests a date. */
export function useDateRequest({ date, requestedDate, onOpenDate }: DateRequest, hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'QuickLog'>>();
  const { formatRecentDate } = useFormatter();
  const today = useToday();
  const requestConfirmation = useConfirmation();

  function requestDate(nextDate: LocalDate) {
    navigation.setParams({ date: nextDate });
  }

  function confirmDiscard() {
    return requestConfirmation({
      title: t('quickLog.switchDay.title', { date: formatRecentDate(requestedDate, today) }),
      message: t('quickLog.switchDay.message', { date: formatRecentDate(date, today) }),
      confirmLabel: t('quickLog.switchDay.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  const handleRequest = useEffectEvent(async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onOpenDate(requestedDate);
    } else {
      // Withdraws the request, so that the same date can be requested again.
      requestDate(date);
    }
  });

  useEffect(() => {
    if (requestedDate !== date) {
      handleRequest();
    }
  }, [requestedDate, date]);

  return requestDate;
}
