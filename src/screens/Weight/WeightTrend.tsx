import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, LightPill, TrendCard } from '../../components';
import { getBmiLight, subtractDecimals, type WeightReading } from '../../diary';
import { useBodyFormatter, useDiary, useFormatter } from '../../hooks';

const METRICS = ['weight', 'bmi'] as const;
type Metric = (typeof METRICS)[number];

export function WeightTrend({ readings }: { readings: readonly WeightReading[] }) {
  const { t } = useTranslation();
  const { formatBmi, formatDecimal } = useFormatter();
  const { formatAmount, describeChange } = useBodyFormatter();
  const light = getBmiLight(useDiary());
  const hasBmi = light.status !== 'grey';
  const [chosenMetric, setChosenMetric] = useState<Metric>('weight');
  const isBmiShown = hasBmi && chosenMetric === 'bmi';

  const points = useMemo(
    () =>
      readings.map(({ entry, bmi }) => ({
        date: entry.date,
        value: isBmiShown && bmi ? bmi.value : entry.weightKg,
        weightKg: entry.weightKg,
        bmi,
      })),
    [readings, isBmiShown],
  );

  const threshold = hasBmi
    ? {
        value: isBmiShown ? light.threshold : light.thresholdWeightKg,
        label: t('weight.threshold', {
          threshold: formatDecimal(light.threshold),
          weight: formatAmount(light.thresholdWeightKg, 'kg'),
        }),
      }
    : undefined;

  return (
    <TrendCard
      title={t(isBmiShown ? 'weight.metric.bmi' : 'weight.metric.weight')}
      points={points}
      threshold={threshold}
      formatValue={({ weightKg, bmi }) =>
        isBmiShown && bmi ? t('weight.bmi', { value: formatBmi(bmi) }) : formatAmount(weightKg, 'kg')
      }
      describeChange={(point, firstPoint) =>
        describeChange(subtractDecimals(point.weightKg, firstPoint.weightKg), 'kg', firstPoint.date)
      }
      renderBadge={({ bmi }) =>
        bmi && (
          <LightPill
            status={bmi.status}
            label={isBmiShown ? t(`weight.bmiStatus.${bmi.status}`) : t('weight.bmi', { value: formatBmi(bmi) })}
          />
        )
      }
    >
      {hasBmi && (
        <ChipGroup
          accessibilityLabel={t('weight.metric.label')}
          options={METRICS}
          getLabel={(metric) => t(`weight.metric.${metric}`)}
          value={chosenMetric}
          onChange={setChosenMetric}
        />
      )}
    </TrendCard>
  );
}
