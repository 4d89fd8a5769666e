import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationProvider, ErrorBoundary, OverlayHost, ThemeProvider, ToastProvider } from './src/components';
import {
  LocalizationProvider,
  ServicesContext,
  StoreProvider,
  TodayProvider,
  useEntitlementRefresh,
  useReminderSchedule,
} from './src/hooks';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider>
              <TodayProvider>
                <LocalizationProvider>
                  <ThemeProvider>
                    <Content />
                  </ThemeProvider>
                </LocalizationProvider>
              </TodayProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Toasts draw above sheets and dialogs, and those above the screens. */
function Content() {
  useReminderSchedule();
  useEntitlementRefresh();
  return (
    <ToastProvider>
      <OverlayHost>
        <ConfirmationProvider>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </ConfirmationProvider>
      </OverlayHost>
    </ToastProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
