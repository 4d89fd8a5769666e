import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddButton,
  Button,
  ChipStrip,
  EmptyState,
  ReadingList,
  Screen,
  StackHeader,
  TrendCard,
} from '../../components';
import { listMeasurementReadings, MEASUREMENT_SITES, subtractDecimals, type MeasurementReading } from '../../diary';
import { useBodyFormatter, useDeleteReading, useDiary, useFormatter, useToday } from '../../hooks';
import { useShownSite } from './useShownSite';

export function Measurements() {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatter();
  const { formatAmount, formatAmountDifference, describeChange } = useBodyFormatter();
  const navigation = useNavigation();
  const { deleteMeasurement } = useDeleteReading();
  const diary = useDiary();
  const today = useToday();
  const [site, setSite] = useShownSite(diary.measurements);
  const readings = useMemo(() => listMeasurementReadings(diary, site), [diary, site]);
  const points = useMemo(
    () => readings.map(({ measurement }) => ({ date: measurement.date, value: measurement.circumferenceCm })),
    [readings],
  );
  const siteName = t(`record.measurementSite.${site}`);
  const hasMeasurements = diary.measurements.length > 0;
  const emptyStateKey = hasMeasurements ? 'weight.measurements.emptySite' : 'weight.measurements.empty';
  const openNewMeasurement = () => navigation.navigate('MeasurementEditor', { site });

  function describeReading({ measurement, differenceCm }: MeasurementReading) {
    return {
      title: formatAmount(measurement.circumferenceCm, 'cm'),
      subtitle: formatRecentDate(measurement.date, today),
      value: differenceCm === null ? undefined : formatAmountDifference(differenceCm, 'cm'),
    };
  }

  return (
    <Screen header={<StackHeader title={t('weight.measurements.title')} />}>
      {hasMeasurements && (
        <ChipStrip
          accessibilityLabel={t('weight.measurements.site')}
          options={MEASUREMENT_SITES}
          getLabel={(option) => t(`record.measurementSite.${option}`)}
          value={site}
          onChange={setSite}
        />
      )}
      <ReadingList
        readings={readings}
        header={
          <TrendCard
            title={siteName}
            points={points}
            formatValue={({ value }) => formatAmount(value, 'cm')}
            describeChange={(point, firstPoint) =>
              describeChange(subtractDecimals(point.value, firstPoint.value), 'cm', firstPoint.date)
            }
          />
        }
        emptyState={
          <EmptyState
            icon="ruler-square"
            tone="teal"
            title={t(`${emptyStateKey}.title`, { site: siteName })}
            hint={t(`${emptyStateKey}.hint`)}
          >
            <Button icon="plus" label={t('weight.measurements.add')} onPress={openNewMeasurement} />
          </EmptyState>
        }
        getId={({ measurement }) => measurement.id}
        describeReading={describeReading}
        onEdit={({ measurement }) => navigation.navigate('MeasurementEditor', { measurementId: measurement.id })}
        onDelete={({ measurement }) => deleteMeasurement(measurement)}
      />
      {readings.length > 0 && (
        <AddButton accessibilityLabel={t('weight.measurements.add')} onPress={openNewMeasurement} />
      )}
    </Screen>
  );
}
