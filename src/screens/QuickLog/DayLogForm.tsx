import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button, FormScreen, StackHeader } from '../../components';
import { createDayLogDraft, findOnDate, isLateEntry, toTimestamp } from '../../diary';
import { useSchemaForm } from '../../forms';
import { useDiary, useDiscardGuard, useServices } from '../../hooks';
import { DateButton } from './DateButton';
import { DayLogCards } from './DayLogCards';
import { createDayLogSchema, toDayLogValues } from './dayLogSchema';
import { useDateRequest, type DateRequest } from './useDateRequest';
import { useSaveDayLog } from './useSaveDayLog';

export function DayLogForm(dateRequest: DateRequest) {
  const { date } = dateRequest;
  const { t } = useTranslation();
  const diary = useDiary();
  const { clock } = useServices();
  const storeDayLog = useSaveDayLog();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  const [initialValues] = useState(() => toDayLogValues(createDayLogDraft(diary, date)));
  const schema = useMemo(() => createDayLogSchema(t), [t]);
  const { control, formState, handleSubmit } = useSchemaForm(schema, initialValues);
  const closeForm = useDiscardGuard(formState.isDirty);
  const requestDate = useDateRequest(dateRequest, formState.isDirty);
  const isLate = isLateEntry(findOnDate(diary.dayEntries, date) ?? { date, createdAt: toTimestamp(clock.getNow()) });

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
      <DayLogCards control={control} date={date} isLate={isLate} scrollView={scrollView} />
    </FormScreen>
  );
}
