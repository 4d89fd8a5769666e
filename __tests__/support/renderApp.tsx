import { act, render, screen } from '@testing-library/react-native';
import { parse } from 'date-fns';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DEFAULT_NOW } from '../../dev/fakes/defaultNow';
import { LOCALES } from '../../dev/fakes/locales';
import { createOutcomeStore } from '../../dev/fakes/outcomes';
import { createMemoryStores } from '../../dev/fakes/storage';
import { readStoredData, writeInitialState } from '../../dev/initialState';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const appStateListeners = new Set();

function subscribeToAppState(_eventName, listener) {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}

/** Runs `action`, then the promises and the timers of the next `durationMs`, and renders the result. */
function runInAct(action, durationMs = 0) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

async function mountApp(services) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await runInAct(() => undefined);
}

/**
 * Renders the real app on fakes, and resolves once it has loaded. `initialState` is an `InitialState`; `locale` is a
 * key of `LOCALES`; `launchReminder` is the kind of the reminder whose press starts the app.
 * Jest's fake timers are on afterwards: `findBy…`, `waitFor` and `advanceTime` advance them.
 */
export async function renderApp({ now = DEFAULT_NOW, locale = 'en-GB', launchReminder, ...initialState } = {}) {
  const stores = createMemoryStores();
  const outcomes = createOutcomeStore();
  const { services, controls } = createFakeServices({ stores, outcomes });
  controls.setNow(now);
  controls.setLocale(LOCALES[locale]);
  if (launchReminder) {
    controls.pressReminder(launchReminder);
  }

  // The sample diary's PDF writer awaits timers.
  jest.useRealTimers();
  await writeInitialState(initialState, { stores, outcomes, now: new Date(now) });
  jest.useFakeTimers({ now: new Date(now) });
  AppState.addEventListener.mockImplementation(subscribeToAppState);
  await mountApp(services);

  return {
    services,
    controls,
    readStoredData: () => readStoredData(stores),
    readDiary: async () => (await readStoredData(stores)).diary,
    /** Starts the app again on the same storage. */
    async restart() {
      screen.unmount();
      await mountApp(services);
    },
    /** Completes pending promises and timers. It does not move `services.clock`; `controls.setNow` does. */
    advanceTime: (durationMs = 0) => runInAct(() => undefined, durationMs),
    enterForeground: () => runInAct(() => appStateListeners.forEach((listener) => listener('active'))),
    pressReminder: (kind) => runInAct(() => controls.pressReminder(kind)),
    /** Confirms the open picker with `YYYY-MM-DD`. */
    pickDate: (date) => runInAct(() => controls.getOpenPicker().onConfirm(parse(date, 'yyyy-MM-dd', new Date(now)))),
    /** Confirms the open picker with `HH:mm`. */
    pickTime: (time) => runInAct(() => controls.getOpenPicker().onConfirm(parse(time, 'HH:mm', new Date(now)))),
  };
}
