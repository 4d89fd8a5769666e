import { toTimestamp, toLocalDate, type Diary, type Language, type Preferences, type Reminder } from '../src/diary';
import { DiaryStore } from '../src/storage/DiaryStore';
import { readSnapshot } from '../src/storage/snapshot';
import type { StoredData } from '../src/storage/storedData';
import { FAKE_PURCHASE_TOKEN } from './fakes/billing';
import { createOutcomeStore, DEFAULT_OUTCOMES, type Outcomes, type OutcomeStore } from './fakes/outcomes';
import { createFakeStorage, type BackingStores } from './fakes/storage';
import { createSampleDiary, type SampleSize } from './sampleDiary';
import { getParentPath } from './standIns';

/** The state of the phone before the app starts. The empty object is a fresh install. */
export interface InitialState {
  /** Generates `diary` and `files`. */
  sample?: SampleSize;
  sampleLanguage?: Language;
  diary?: Diary;
  /** Base64 content by path, relative to the documents directory. */
  files?: Record<string, string>;
  preferences?: Partial<Preferences>;
  reminders?: Reminder[];
  /** Stores the entitlement, and records the purchase in the fake store. */
  premium?: boolean;
  outcomes?: Partial<Outcomes>;
}

interface Device {
  stores: BackingStores;
  outcomes: OutcomeStore;
  now: Date;
}

/** Ignores the device's outcomes, so that a full disk or a failing read affects only the app. */
function openStorage(stores: BackingStores) {
  return createFakeStorage(stores, createOutcomeStore());
}

/** Writes `state` to empty stores, through `DiaryStore`. */
export async function writeInitialState(state: InitialState, { stores, outcomes, now }: Device): Promise<void> {
  const { sample, sampleLanguage, preferences, reminders, premium } = state;
  outcomes.set({ ...DEFAULT_OUTCOMES, ownership: premium ? 'owned' : 'notOwned', ...state.outcomes });

  const { diary, files = {} } = sample
    ? await createSampleDiary({ size: sample, today: toLocalDate(now), language: sampleLanguage })
    : state;
  if (!diary && !preferences && !reminders && !premium) {
    return;
  }

  const storage = openStorage(stores);
  const diaryStore = new DiaryStore(storage);
  await diaryStore.load();
  await diaryStore.commit((data) => ({
    diary: diary ?? null,
    preferences: { ...data.preferences, ...preferences },
    reminders: reminders ?? data.reminders,
    entitlement: premium
      ? { premium, purchaseToken: FAKE_PURCHASE_TOKEN, verifiedAt: toTimestamp(now) }
      : data.entitlement,
  }));

  for (const [relativePath, base64] of Object.entries(files)) {
    const path = `${storage.fileSystem.documentsDirectory}/${relativePath}`;
    await storage.fileSystem.makeDirectory(getParentPath(path));
    await storage.fileSystem.writeFile(path, base64, 'base64');
  }
}

/** Resolves with what the next launch would load. Writes nothing. */
export async function readStoredData(stores: BackingStores): Promise<StoredData> {
  return (await readSnapshot(openStorage(stores))).data;
}
