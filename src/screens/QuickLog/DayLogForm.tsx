import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button, FormScreen, Notice, StackHeader } from '../../components';
import { SPACING } from '../../constants/theme';
import { createDayLogDraft, findOnDate, isLateEntry, toTimestamp } from '../../diary';
import { useSchemaForm } from '../../forms';
import { useDiary, useDiscardGuard, useServices } from '../../hooks';
import { CompressionCard } from './CompressionCard';
import { DateButton } from './DateButton';
import { createDayLogSchema, toDayLogValues } from './dayLogSchema';
import { NoteCard } from './NoteCard';
import { SymptomsCard } from './SymptomsCard';
import { TherapyCard } from './TherapyCard';
import { useDateRequest, type DateRequest } from './useDateRequest';
import { useSaveDayLog } from './useSaveDayLog';

export function DayLogForm(dateRequest: DateRequest) {
  const { date } = dateRequest;
  const { t } = useTranslation();
  const diary = useDiary();
  const { clock } = useServices();
  const storeDayLog = useSaveDayLog();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  const [initialValues] = useState(() => toDayLogValues(createDayLogDraft(diary, date)));
  const { control, formState, handleSubmit } = useSchemaForm(createDayLogSchema(t), initialValues);
  const closeForm = useDiscardGuard(formState.isDirty);
  const requestDate = useDateRequest(dateRequest, formState.isDirty);
  const isLate = isLateEntry(findOnDate(diary.dayEntries, date) ?? { date, createdAt: toTimestamp(clock.getNow()) });

  function scrollToView(view: View) {
    Keyboard.dismiss();
    if (content.current) {
      view.measureLayout(content.current, (_left, top) => scrollView.current?.scrollTo({ y: top - SPACING.gutter }));
    }
  }

  // The form focuses its first invalid field, which scrolls it into view unless it has the focus already.
  const handleSave = handleSubmit(
    async (log) => {
      if (await storeDayLog(log)) {
        closeForm();
      }
    },
    (errors) => {
      if (!errors.pain) {
        scrollView.current?.assureFocusedInputVisible();
      }
    },
  );

  return (
    <FormScreen
      scrollViewRef={scrollView}
      header={<StackHeader isModal title={<DateButton date={date} onChange={requestDate} />} />}
      footer={<Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={handleSave} />}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {isLate && <Notice tone="grey" icon="history" message={t('quickLog.addedLater')} />}
        <CompressionCard control={control} />
        <SymptomsCard control={control} onFocusPain={scrollToView} />
        <TherapyCard control={control} date={date} />
        <NoteCard control={control} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gap } });
