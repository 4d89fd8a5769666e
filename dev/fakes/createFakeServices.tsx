import { View } from 'react-native';
import type { Appearance } from '../../src/diary';
import type { BlurSurfaceProps, LocaleSettings, Services } from '../../src/services';
import { createFakeAdBanner } from './adBanner';
import { createFakeBilling } from './billing';
import { createFakeDateTimePicker } from './dateTimePicker';
import { DEFAULT_NOW } from './defaultNow';
import { LOCALES } from './locales';
import { createFakeMedia } from './media';
import { createHeadlessMediaHost, type ExternalFile, type MediaHost } from './mediaHost';
import { createOutcomeStore, type OutcomeStore } from './outcomes';
import { createFakeReminders } from './reminders';
import { createFakeStorage, createMemoryStores, type BackingStores } from './storage';

interface FakeServicesOptions {
  outcomes?: OutcomeStore;
  stores?: BackingStores;
  mediaHost?: MediaHost;
}

function PlainSurface({ style, fallbackColor }: BlurSurfaceProps) {
  return <View style={[style, { backgroundColor: fallbackColor }]} />;
}

/** Returns every service as a stand-in or fake, and the controls that set outcomes and read recorded calls. */
export function createFakeServices({
  outcomes = createOutcomeStore(),
  stores = createMemoryStores(),
  mediaHost,
}: FakeServicesOptions = {}) {
  let now = new Date(DEFAULT_NOW);
  let locale: LocaleSettings = LOCALES['en-GB'];
  const pickQueue: ExternalFile[] = [];

  const storage = createFakeStorage(stores, outcomes);
  const media = createFakeMedia(storage.fileSystem, mediaHost ?? createHeadlessMediaHost(pickQueue), outcomes);
  const { reminders, pressReminder, getScheduledReminders } = createFakeReminders(outcomes);
  const { DateTimePicker, getOpenPicker } = createFakeDateTimePicker();
  const calls = {
    ...media.calls,
    haptics: [] as ('selection' | 'success')[],
    appearances: [] as Appearance[],
    appSettingsOpenCount: 0,
  };

  const services: Services = {
    ...storage,
    ...media.services,
    clock: { getNow: () => new Date(now) },
    deviceSettings: {
      getLocale: () => locale,
      setAppearance: (appearance) => calls.appearances.push(appearance),
      async openAppSettings() {
        calls.appSettingsOpenCount += 1;
      },
    },
    haptics: {
      playSelection: () => calls.haptics.push('selection'),
      playSuccess: () => calls.haptics.push('success'),
    },
    reminders,
    billing: createFakeBilling(outcomes),
    AdBanner: createFakeAdBanner(outcomes),
    BlurSurface: PlainSurface,
    DateTimePicker,
  };

  const controls = {
    calls,
    pressReminder,
    getScheduledReminders,
    getOpenPicker,
    setOutcomes: outcomes.set,
    setNow(value: Date | string) {
      now = new Date(value);
    },
    setLocale(value: LocaleSettings) {
      locale = value;
    },
    /** Queues the file that the next picker returns. */
    enqueueFile(file: ExternalFile) {
      pickQueue.push(file);
    },
  };

  return { services, controls };
}

export type FakeControls = ReturnType<typeof createFakeServices>['controls'];
