import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type PropsWithChildren } from 'react';
import { ScreenOpeningContext } from '../components';
import { DiaryContext, useStoredData } from '../hooks';

/** Moves the work that a tap need not wait for into background renders, which the next tap can interrupt. */
function ScreenLayout({ children }: PropsWithChildren) {
  const isOpening = useDeferredValue(false, true);
  const diary = useStoredData((data) => data.diary);
  // For a covered screen or an inactive tab.
  const deferredDiary = useDeferredValue(diary);
  return (
    <ScreenOpeningContext value={isOpening}>
      <DiaryContext value={useIsFocused() ? diary : deferredDiary}>{children}</DiaryContext>
    </ScreenOpeningContext>
  );
}

/** The `screenLayout` of the stacks that show the diary. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return <ScreenLayout>{children}</ScreenLayout>;
}
