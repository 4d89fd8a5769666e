import { useNavigation } from '@react-navigation/native';
import type { TherapyKind } from '../diary';

/** Returns functions that switch to a tab and return its stack to the first screen. */
export function useOpenTab() {
  const navigation = useNavigation();
  return {
    openCalendar: () => navigation.navigate('CalendarTab', { screen: 'Calendar', pop: true }),
    openTherapy: (kind?: TherapyKind) =>
      navigation.navigate('TherapyTab', { screen: 'Therapy', params: { kind }, pop: true }),
  };
}
