import type { ReminderKind } from '../../src/diary';
import type { StoredData } from '../../src/storage/storedData';
import type { FakeControls } from '../fakes/createFakeServices';
import type { OutcomeStore } from '../fakes/outcomes';
import type { InitialState } from '../initialState';
import type { PreviewSettings } from './settings';

/** What the app's page exposes as `window.preview`, for the panel and the Chromium tests. */
export interface PreviewApi extends Pick<FakeControls, 'calls' | 'getScheduledReminders'> {
  /** Stops the app, and replaces everything that it stored with `state`. */
  install(state: InitialState): Promise<void>;
  /** Starts the app, once for each page load. The page calls it unless its address has the parameter `paused`. */
  start(): Promise<void>;
  /** Reports a return from the background, on which the app reads the clock, the permission and the store again. */
  enterForeground(): void;
  pressReminder(kind: ReminderKind): void;
  readStoredData(): Promise<StoredData>;
  /** Resolves with the SHA-256 of each document and photo file, by file name. */
  readStoredFiles(): Promise<Record<string, string>>;
  /** Truncates the stored value whose key contains `keyPart`, so that the next launch shows the recovery screen. */
  damageValue(keyPart: string): Promise<void>;
  setOutcomes: OutcomeStore['set'];
  setSettings(changes: Partial<PreviewSettings>): void;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}
