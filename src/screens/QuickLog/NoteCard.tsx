import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, TextField, ToggleRow } from '../../components';
import { usePreferences } from '../../hooks';
import type { DayLogSectionProps } from './dayLogSchema';

/** The day's circumstances and its free note. */
export function NoteCard({ control }: DayLogSectionProps) {
  const { t } = useTranslation();
  const { cycleTracking } = usePreferences();
  const { field: hotDay } = useController({ control, name: 'hotDay' });
  const { field: menstruating } = useController({ control, name: 'menstruating' });
  return (
    <Card>
      <ToggleRow
        label={t('quickLog.hotDay')}
        icon="white-balance-sunny"
        tone="orange"
        value={hotDay.value}
        onChange={hotDay.onChange}
      />
      {cycleTracking && (
        <ToggleRow
          label={t('quickLog.period')}
          icon="water"
          tone="red"
          value={menstruating.value}
          onChange={menstruating.onChange}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('quickLog.notePlaceholder')}
        isOptional
        multiline
      />
    </Card>
  );
}
