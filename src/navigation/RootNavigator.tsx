import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Theme } from '../constants/theme';
import { useStoreState, useTheme } from '../hooks';
import { Launch } from '../screens/Launch';
import type { StoreState } from '../storage';
import { MainNavigator } from './MainNavigator';
import { RecoveryNavigator } from './RecoveryNavigator';
import { SetupNavigator } from './SetupNavigator';

const NAVIGATORS = { failed: RecoveryNavigator, setup: SetupNavigator, main: MainNavigator };

function getPhase(state: StoreState) {
  if (state.status !== 'ready') {
    return state.status;
  }
  return state.data.diary ? 'main' : 'setup';
}

function createNavigationTheme({ colorScheme, colors, tones }: Theme): NavigationTheme {
  const { action, background, card, text, border } = colors;
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: action, background, card, text, border, notification: tones.red.fill },
  };
}

/** Each phase has its own container, so that no screen outlives the diary that it shows. */
export function RootNavigator() {
  const phase = useStoreState(getPhase);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  if (phase === 'loading') {
    return <Launch />;
  }
  const Navigator = NAVIGATORS[phase];
  return (
    <NavigationContainer key={phase} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Navigator />
    </NavigationContainer>
  );
}
