import { useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import type { Diary, Preferences } from '../diary';
import { DiaryStore, INITIAL_DATA, type StoredData, type StoreState } from '../storage';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './useServices';

const [StoreContext, useStore] = createRequiredContext<DiaryStore>('DiaryStore');
const [DiaryContext, useDiary] = createRequiredContext<Diary>('Diary');
export { DiaryContext, useDiary, useStore };

export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [store] = useState(() => new DiaryStore(services));
  useEffect(() => {
    store.load();
  }, [store]);
  return (
    <StoreContext value={store}>
      <DiaryProvider>{children}</DiaryProvider>
    </StoreContext>
  );
}

/** Serves what is drawn outside a screen, such as a sheet. The value is null until setup has created a diary. */
function DiaryProvider({ children }: PropsWithChildren) {
  return <DiaryContext value={useStoredData((data) => data.diary)}>{children}</DiaryContext>;
}

/** Renders again only when the result of `select` changes identity, so `select` must not create objects. */
export function useStoreState<T>(select: (state: StoreState) => T): T {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** While the store is loading or has failed, `select` receives the data of a fresh install. */
export function useStoredData<T>(select: (data: StoredData) => T): T {
  return useStoreState((state) => select(state.status === 'ready' ? state.data : INITIAL_DATA));
}

export function usePreferences(): Preferences {
  return useStoredData((data) => data.preferences);
}

/** The app's only premium check. */
export function useIsPremium(): boolean {
  return useStoredData((data) => data.entitlement.premium);
}
