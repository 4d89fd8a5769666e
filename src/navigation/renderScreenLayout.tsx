import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type PropsWithChildren } from 'react';
import { DiaryContext, useStoredData } from '../hooks';

/** A covered screen or an inactive tab receives a changed diary in a background render, which delays no tap. */
function ScreenDiaryProvider({ children }: PropsWithChildren) {
  const diary = useStoredData((data) => data.diary);
  const deferredDiary = useDeferredValue(diary);
  return <DiaryContext value={useIsFocused() ? diary : deferredDiary}>{children}</DiaryContext>;
}

/** The `screenLayout` of the stacks that show the diary. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return <ScreenDiaryProvider>{children}</ScreenDiaryProvider>;
}
