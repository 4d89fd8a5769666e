import { useNavigation } from '@react-navigation/native';
import { useIsPremium } from '../hooks';
import type { PremiumScreenParams } from './routes';

/** Returns a function that opens a premium screen, or for a free user the paywall that leads to it. */
export function useOpenPremiumScreen(): (screen: keyof PremiumScreenParams) => void {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return (screen) =>
    isPremium ? navigation.navigate(screen) : navigation.navigate('Paywall', { destination: screen });
}
