import {
  DEFAULT_PREFERENCES,
  DEFAULT_REMINDERS,
  FREE_ENTITLEMENT,
  type Diary,
  type Entitlement,
  type Preferences,
  type Reminder,
} from '../diary';

/** Everything that `DiaryStore` persists. Immutable: a commit returns a copy that shares the unchanged parts. */
export interface StoredData {
  /** Null until setup is complete. */
  diary: Diary | null;
  preferences: Preferences;
  reminders: readonly Reminder[];
  entitlement: Entitlement;
}

export const INITIAL_DATA: StoredData = {
  diary: null,
  preferences: DEFAULT_PREFERENCES,
  reminders: DEFAULT_REMINDERS,
  entitlement: FREE_ENTITLEMENT,
};
