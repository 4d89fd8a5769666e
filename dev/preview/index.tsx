// The preview's entry point. It hands the app a stand-in for everything native.
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import { FILES_DIRECTORY } from '../../src/diary';
import type { Services } from '../../src/services';
import { resolveFilePath } from '../../src/storage';
import { createFakeServices } from '../fakes/createFakeServices';
import { LOCALES } from '../fakes/locales';
import type { BackingStores } from '../fakes/storage';
import { readStoredData, writeInitialState } from '../initialState';
import { clearStore } from '../standIns';
import { browserMediaHost } from './browserMediaHost';
import { CssBlurSurface } from './CssBlurSurface';
import { DateTimeDialog } from './DateTimeDialog';
import { emulateFontScale } from './fontScale';
import { createIndexedDbStore } from './indexedDbStore';
import { getPreviewNow, previewOutcomes, previewSettings } from './settings';

// The default on a phone. Without it, an inactive tab keeps its controls focusable.
enableScreens();

const stores: BackingStores = {
  values: createIndexedDbStore('preview.values'),
  files: createIndexedDbStore('preview.files'),
};

const { services: fakeServices, controls } = createFakeServices({
  stores,
  outcomes: previewOutcomes,
  mediaHost: browserMediaHost,
});

const services: Services = {
  ...fakeServices,
  clock: { getNow: getPreviewNow },
  deviceSettings: { ...fakeServices.deviceSettings, getLocale: () => LOCALES[previewSettings.get().locale] },
  BlurSurface: CssBlurSurface,
  DateTimePicker: DateTimeDialog,
};

const root = createRoot(document.getElementById('root') as HTMLElement);

window.preview = {
  calls: controls.calls,
  getScheduledReminders: controls.getScheduledReminders,
  pressReminder: controls.pressReminder,
  setOutcomes: previewOutcomes.set,
  setSettings: previewSettings.set,
  readStoredData: () => readStoredData(stores),
  async readStoredFiles() {
    const { fileSystem } = services;
    const entries = await fileSystem.listDirectory(resolveFilePath(fileSystem, FILES_DIRECTORY));
    const hashes = await Promise.all(entries.map(async ({ name, path }) => [name, await fileSystem.hashFile(path)]));
    return Object.fromEntries(hashes);
  },
  async damageValue(keyPart) {
    const keys = (await stores.values.getKeys()).filter((key) => key.includes(keyPart));
    await Promise.all(keys.map((key) => stores.values.set(key, '[{')));
  },
  enterForeground: () => document.dispatchEvent(new Event('visibilitychange')),
  async install(state) {
    root.render(null);
    await Promise.all([clearStore(stores.values), clearStore(stores.files)]);
    await writeInitialState(state, { stores, outcomes: previewOutcomes, now: getPreviewNow() });
  },
  async start() {
    // On a phone the fonts are present before the first layout.
    await Promise.all([...document.fonts].map((font) => font.load()));
    emulateFontScale(previewSettings.get().fontScale);
    root.render(<App services={services} />);
  },
};

if (!new URLSearchParams(location.search).has('paused')) {
  window.preview.start();
}
