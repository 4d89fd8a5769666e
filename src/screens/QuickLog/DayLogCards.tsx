import { memo, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Notice } from '../../components';
import { SPACING } from '../../constants/theme';
import type { LocalDate } from '../../diary';
import { CompressionCard } from './CompressionCard';
import type { DayLogSectionProps } from './dayLogSchema';
import { NoteCard } from './NoteCard';
import { SymptomsCard } from './SymptomsCard';
import { TherapyCard } from './TherapyCard';

interface DayLogCardsProps extends DayLogSectionProps {
  date: LocalDate;
  isLate: boolean;
  scrollView: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** Each field subscribes to its own value, so a change of the form's dirty or submitting state renders no card. */
export const DayLogCards = memo(function DayLogCardsContent({ control, date, isLate, scrollView }: DayLogCardsProps) {
  const { t } = useTranslation();
  const content = useRef<View>(null);

  function scrollToView(view: View) {
    Keyboard.dismiss();
    if (content.current) {
      view.measureLayout(content.current, (_left, top) => scrollView.current?.scrollTo({ y: top - SPACING.gutter }));
    }
  }

  return (
    <View ref={content} collapsable={false} style={styles.content}>
      {isLate && <Notice tone="grey" icon="history" message={t('quickLog.addedLater')} />}
      <CompressionCard control={control} />
      <SymptomsCard control={control} onFocusPain={scrollToView} />
      <TherapyCard control={control} date={date} />
      <NoteCard control={control} />
    </View>
  );
});

const styles = StyleSheet.create({ content: { gap: SPACING.gap } });
