import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { DARK_THEME, FONTS, LIGHT_THEME, type Theme } from '../constants/theme';
import { ThemeContext, useServices, useStoredData } from '../hooks';

function createPaperTheme({ colorScheme, colors, tones }: Theme) {
  const base = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.text,
      error: tones.red.foreground,
      backdrop: colors.backdrop,
    },
  };
}

/** Applies the appearance preference to the app's components, Paper and the system's views. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useStoredData((data) => data.preferences.appearance);
  const { deviceSettings } = useServices();
  useEffect(() => {
    deviceSettings.setAppearance(appearance);
  }, [deviceSettings, appearance]);

  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'light' ? LIGHT_THEME : DARK_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
