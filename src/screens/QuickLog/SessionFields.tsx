import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, IconCircle, PrescriptionField, TextField } from '../../components';
import { THERAPY_KIND_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import type { LocalDate, TherapyKind } from '../../diary';
import { createThemedStyles, useIsLargeText } from '../../hooks';
import type { DayLogSectionProps } from './dayLogSchema';

interface SessionFieldsProps extends DayLogSectionProps {
  index: number;
  kind: TherapyKind;
  date: LocalDate;
  onRemove: (index: number) => void;
}

export function SessionFields({ control, index, kind, date, onRemove }: SessionFieldsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const number = index + 1;
  const kindName = t(`record.therapyKind.${kind}`);

  return (
    <View style={styles.session}>
      <View style={styles.titleRow}>
        {!isLargeText && <IconCircle {...THERAPY_KIND_ICONS[kind]} size={36} />}
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.flexible}>
          {kindName}
        </AppText>
        <IconButton
          icon="close"
          variant="plain"
          color="secondaryText"
          accessibilityLabel={t('quickLog.therapy.remove', { number, kind: kindName })}
          onPress={() => onRemove(index)}
        />
      </View>
      <View style={[styles.inputs, !isLargeText && styles.inputRow]}>
        <View style={!isLargeText && styles.duration}>
          <TextField
            control={control}
            name={`sessions.${index}.durationMin`}
            label={t('therapy.editor.duration')}
            accessibilityLabel={t('quickLog.therapy.field', { field: t('therapy.editor.duration'), number })}
            unit={t('therapy.editor.durationUnit')}
            inputMode="numeric"
          />
        </View>
        <View style={!isLargeText && styles.flexible}>
          <TextField
            control={control}
            name={`sessions.${index}.note`}
            label={t('common.note')}
            accessibilityLabel={t('quickLog.therapy.field', { field: t('common.note'), number })}
            isOptional
          />
        </View>
      </View>
      {kind === 'mld' && <PrescriptionField control={control} name={`sessions.${index}.prescriptionId`} date={date} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  session: { gap: SPACING.small, paddingBottom: SPACING.gutter, borderBottomWidth: 1, borderColor: colors.track },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  inputs: { gap: SPACING.small },
  inputRow: { flexDirection: 'row' },
  duration: { width: 116 },
  flexible: { flex: 1 },
}));
