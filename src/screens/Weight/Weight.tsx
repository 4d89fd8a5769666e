import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton, Button, EmptyState, IconButton, Notice, ReadingList, Screen, StackHeader } from '../../components';
import { listWeightReadings, type WeightReading } from '../../diary';
import { useBodyFormatter, useDeleteReading, useDiary, useFormatter, useToday } from '../../hooks';
import { WeightTrend } from './WeightTrend';

export function Weight() {
  const { t } = useTranslation();
  const { formatBmi, formatRecentDate } = useFormatter();
  const { formatAmount, formatAmountDifference } = useBodyFormatter();
  const navigation = useNavigation();
  const { deleteWeight } = useDeleteReading();
  const diary = useDiary();
  const today = useToday();
  const readings = useMemo(() => listWeightReadings(diary), [diary]);
  const hasReadings = readings.length > 0;
  const openNewWeight = () => navigation.navigate('WeightEditor');

  function describeReading({ entry, bmi, differenceKg }: WeightReading) {
    const date = formatRecentDate(entry.date, today);
    return {
      title: formatAmount(entry.weightKg, 'kg'),
      subtitle: bmi ? `${date} · ${t('weight.bmi', { value: formatBmi(bmi) })}` : date,
      value: differenceKg === null ? undefined : formatAmountDifference(differenceKg, 'kg'),
    };
  }

  const measurementsButton = (
    <IconButton
      icon="ruler-square"
      accessibilityLabel={t('weight.measurements.title')}
      onPress={() => navigation.navigate('Measurements')}
    />
  );

  return (
    <Screen header={<StackHeader title={t('weight.title')} action={measurementsButton} />}>
      <ReadingList
        readings={readings}
        header={
          <>
            {diary.profile.heightCm === null && <MissingHeightNotice />}
            <WeightTrend readings={readings} />
          </>
        }
        emptyState={
          <EmptyState icon="scale-bathroom" title={t('weight.empty.title')} hint={t('weight.empty.hint')}>
            <Button icon="plus" label={t('weight.add')} onPress={openNewWeight} />
          </EmptyState>
        }
        getId={({ entry }) => entry.id}
        describeReading={describeReading}
        onEdit={({ entry }) => navigation.navigate('WeightEditor', { weightId: entry.id })}
        onDelete={({ entry }) => deleteWeight(entry)}
      />
      {hasReadings && <AddButton accessibilityLabel={t('weight.add')} onPress={openNewWeight} />}
    </Screen>
  );
}

function MissingHeightNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice tone="accent" icon="human-male-height-variant" message={t('weight.noHeight.message')}>
      <Button
        label={t('weight.noHeight.action')}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    </Notice>
  );
}
