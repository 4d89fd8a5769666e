import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';
import { createRequiredContext } from './createRequiredContext';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('Theme');

/** Returns a hook that yields the style sheet for the current theme. Both sheets are created once. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(define: (theme: Theme) => T): () => T {
  const sheets = { dark: StyleSheet.create(define(DARK_THEME)), light: StyleSheet.create(define(LIGHT_THEME)) };
  return function useStyles() {
    return sheets[useTheme().colorScheme];
  };
}
