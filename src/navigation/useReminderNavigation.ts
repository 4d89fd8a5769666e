import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getReminderDate, type ReminderKind } from '../diary';
import { useServices, useStoredData } from '../hooks';

/** Opens the Quick Log for the day of a pressed evening reminder, including the press that launched the app. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { reminders: service, clock } = useServices();
  const evening = useStoredData((data) => data.reminders.find(({ kind }) => kind === 'evening'));

  const handlePress = useEffectEvent((kind: ReminderKind) => {
    if (kind === evening?.kind) {
      navigation.navigate('QuickLog', { date: getReminderDate(evening.time, clock.getNow()) });
    }
  });
  useEffect(() => service.subscribeToPresses((kind) => handlePress(kind)), [service]);
}
