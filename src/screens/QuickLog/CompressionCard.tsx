import type { PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ChipField, ChipGroup, Field, Stepper, ToggleRow } from '../../components';
import { RANGES } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { COMPRESSION_CLASSES, GARMENT_TYPES, NOT_WORN_REASONS } from '../../diary';
import { useFormatter, useIsLargeText } from '../../hooks';
import type { DayLogSectionProps } from './dayLogSchema';

export function CompressionCard({ control }: DayLogSectionProps) {
  const { t } = useTranslation();
  const { field: isWorn } = useController({ control, name: 'compressionWorn' });
  return (
    <Card style={styles.card}>
      <ToggleRow
        label={t('quickLog.compression.worn')}
        labelVariant="section"
        value={isWorn.value}
        onChange={isWorn.onChange}
      />
      {isWorn.value ? <GarmentFields control={control} /> : <ReasonField control={control} />}
    </Card>
  );
}

function GarmentFields({ control }: DayLogSectionProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { field: hours } = useController({ control, name: 'compressionHours' });
  const { field: compressionClass } = useController({ control, name: 'compressionClass' });
  const { field: garmentType } = useController({ control, name: 'garmentType' });
  return (
    <>
      <LabelledRow label={t('quickLog.compression.hours')}>
        <Stepper
          label={t('quickLog.compression.hours')}
          value={hours.value}
          valueText={t('quickLog.compression.hoursValue', { hours: formatDecimal(hours.value) })}
          range={RANGES.compressionHours}
          onChange={hours.onChange}
        />
      </LabelledRow>
      <LabelledRow label={t('quickLog.compression.class')}>
        <ChipGroup
          accessibilityLabel={t('quickLog.compression.class')}
          options={COMPRESSION_CLASSES}
          getLabel={String}
          value={compressionClass.value}
          onChange={compressionClass.onChange}
          onClear={() => compressionClass.onChange(null)}
          style={styles.classes}
        />
      </LabelledRow>
      <ChipGroup
        accessibilityLabel={t('quickLog.compression.garmentType')}
        options={GARMENT_TYPES}
        getLabel={(type) => t(`record.garmentType.${type}`)}
        value={garmentType.value}
        onChange={garmentType.onChange}
        onClear={() => garmentType.onChange(null)}
      />
    </>
  );
}

function ReasonField({ control }: DayLogSectionProps) {
  const { t } = useTranslation();
  return (
    <ChipField
      control={control}
      name="notWornReason"
      label={t('quickLog.compression.reason')}
      isOptional
      options={NOT_WORN_REASONS}
      getLabel={(reason) => t(`record.notWornReason.${reason}`)}
    />
  );
}

/** The label stands beside the control, which keeps the pain slider on the first screenful. */
function LabelledRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return useIsLargeText() ? (
    <Field label={label}>{children}</Field>
  ) : (
    <View style={styles.row}>
      <AppText variant="secondary">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingTop: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.small },
  // On a phone, Yoga stretches a group of growing chips to the full width of the row.
  classes: { flexShrink: 1 },
});
