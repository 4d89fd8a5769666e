import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Card, TherapyKindGrid } from '../../components';
import { MAX_COUNTS } from '../../constants/limits';
import { createSessionDraft, type LocalDate, type TherapyKind } from '../../diary';
import { toSessionValues } from '../../forms';
import { useDiary, useToast } from '../../hooks';
import { createId } from '../../utils/createId';
import type { DayLogSectionProps } from './dayLogSchema';
import { SessionFields } from './SessionFields';

export function TherapyCard({ control, date }: DayLogSectionProps & { date: LocalDate }) {
  const { t } = useTranslation();
  const diary = useDiary();
  const toast = useToast();
  const { fields, append, remove } = useFieldArray({ control, name: 'sessions' });
  const sessionLinks = useWatch({
    control,
    name: 'sessions',
    compute: (sessions) => sessions.map(({ kind, prescriptionId }) => ({ kind, prescriptionId })),
  });

  function addSession(kind: TherapyKind) {
    if (fields.length >= MAX_COUNTS.sessionsPerDay) {
      toast.showError(t('common.limitReached.sessionsPerDay', { max: MAX_COUNTS.sessionsPerDay }));
      return;
    }
    const session = createSessionDraft(diary, { id: createId(), date, kind }, sessionLinks);
    // The suggested duration is usually right, so the keyboard stays closed.
    append(toSessionValues(session), { shouldFocus: false });
  }

  return (
    <Card>
      <AppText variant="section" role="heading">
        {t('common.tabs.therapy')}
      </AppText>
      {fields.map(({ id, kind }, index) => (
        <SessionFields key={id} control={control} index={index} kind={kind} date={date} onRemove={remove} />
      ))}
      <TherapyKindGrid
        getChipProps={(kind) => ({
          icon: 'plus',
          accessibilityLabel: t('quickLog.therapy.add', { kind: t(`record.therapyKindShort.${kind}`) }),
          onPress: () => addSession(kind),
        })}
      />
    </Card>
  );
}
