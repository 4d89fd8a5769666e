import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COUNTS } from '../constants/limits';
import { LimitError, type Diary, type Preferences } from '../diary';
import type { StoredData } from '../storage';
import { useToast } from './useFeedback';
import { useFormatter } from './useLocalization';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** Resolves with true once the change is stored. After a failure it tells the user and resolves with false. */
type Commit<T> = (update: (current: T) => T, successMessage?: string) => Promise<boolean>;

export function useCommit(): Commit<StoredData> {
  const store = useStore();
  const toast = useToast();
  const { haptics } = useServices();
  const { t } = useTranslation();
  const { formatCount } = useFormatter();

  return useCallback(
    async (update, successMessage) => {
      try {
        await store.commit(update);
      } catch (error) {
        toast.showError(
          error instanceof LimitError
            ? t(`common.limitReached.${error.limit}`, { max: formatCount(MAX_COUNTS[error.limit]) })
            : t('common.saveFailed'),
        );
        return false;
      }
      if (successMessage) {
        haptics.playSuccess();
        toast.showSuccess(successMessage);
      }
      return true;
    },
    [store, toast, haptics, t, formatCount],
  );
}

export function useCommitDiary(): Commit<Diary> {
  const commit = useCommit();
  return useCallback(
    (edit, successMessage) => commit((data) => ({ ...data, diary: data.diary && edit(data.diary) }), successMessage),
    [commit],
  );
}

export function useCommitPreferences(): (changes: Partial<Preferences>) => Promise<boolean> {
  const commit = useCommit();
  return useCallback(
    (changes) => commit((data) => ({ ...data, preferences: { ...data.preferences, ...changes } })),
    [commit],
  );
}
