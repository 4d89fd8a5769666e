import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_LENGTHS } from '../../constants/limits';
import { saveProfile, type LocalDate } from '../../diary';
import { createOptionalField, createPastDateField, createTextField, useSchemaForm } from '../../forms';
import { useCommitDiary, useConfirmation, useDiary, useDiscardGuard, useLanguage, useToday } from '../../hooks';
import type { Translate } from '../../i18n';
import { createDefaultReportOptions, createReportModel, type ReportModel, type ReportOptions } from '../../report';

function createReportSchema(t: Translate, today: LocalDate) {
  return z.object({
    fullName: createOptionalField(createTextField(t, MAX_LENGTHS.fullName)),
    start: createPastDateField(t, today),
    end: createPastDateField(t, today),
  });
}

export function useReportForm() {
  const { t } = useTranslation();
  const diary = useDiary();
  const today = useToday();
  const language = useLanguage();
  const commitDiary = useCommitDiary();
  const requestConfirmation = useConfirmation();

  const [defaults] = useState(() => createDefaultReportOptions(diary, today, language));
  // The field stays after the name is saved, so that the user can correct it.
  const [asksForName] = useState(diary.profile.fullName === null);
  const [choices, setChoices] = useState(defaults);
  const schema = createReportSchema(t, today);
  const form = useSchemaForm(schema, { fullName: diary.profile.fullName ?? '', ...defaults.customRange });
  const [typedName, start, end] = useWatch({ control: form.control, name: ['fullName', 'start', 'end'] });
  useDiscardGuard(asksForName && typedName.trim() !== (diary.profile.fullName ?? ''));

  const { period } = choices;
  const options: ReportOptions = { ...choices, customRange: { start, end } };
  // Depends on the period alone, so that the other choices do not summarize the diary again.
  const periodModel = useMemo(
    () =>
      period === 'custom' && start > end
        ? null
        : createReportModel(diary, today, { ...defaults, period, customRange: { start, end } }),
    [diary, today, defaults, period, start, end],
  );

  function confirmMissingName() {
    return requestConfirmation({
      title: t('report.name.missingTitle'),
      message: t('report.name.missingMessage'),
      confirmLabel: t('report.name.continue'),
      cancelLabel: t('report.name.add'),
    });
  }

  /** Saves a typed name. Resolves with null when the input is invalid, the save fails, or the user opts to add a name. */
  async function submitForm({ expectsName }: { expectsName: boolean }): Promise<ReportModel | null> {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) {
      return null;
    }
    const { fullName } = schema.parse(form.getValues());
    if (expectsName && fullName === null && !(await confirmMissingName())) {
      form.setFocus('fullName');
      return null;
    }
    if (fullName !== diary.profile.fullName && !(await commitDiary((current) => saveProfile(current, { fullName })))) {
      return null;
    }
    return createReportModel(saveProfile(diary, { fullName }), today, options);
  }

  return {
    control: form.control,
    asksForName,
    options,
    /** Null while a custom period ends before it starts. */
    periodModel,
    changeOptions: (changes: Partial<ReportOptions>) => setChoices((current) => ({ ...current, ...changes })),
    submitForm,
  };
}

export type ReportFormState = ReturnType<typeof useReportForm>;
