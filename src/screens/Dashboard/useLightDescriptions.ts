import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { THERAPY_KIND_ICONS, type IconName } from '../../constants/icons';
import {
  BMI_AMBER_MARGIN,
  COMPRESSION_PERCENT_THRESHOLDS,
  EXERCISE_PER_WEEK_THRESHOLDS,
  getTrafficLights,
  subtractDecimals,
  THERAPY_PER_WEEK_THRESHOLDS,
  type BmiLight,
  type CompressionLight,
  type LightStatus,
  type LightThresholds,
  type SessionLight,
  type TrafficLights,
} from '../../diary';
import { useBodyFormatter, useDiary, useFormatter, useToday } from '../../hooks';
import { useOpenTab } from '../../navigation/useOpenTab';

export const RATED_STATUSES = ['green', 'amber', 'red'] as const;
type RatedStatus = (typeof RATED_STATUSES)[number];

/** One traffic light in the user's words. */
export interface LightDescription {
  kind: keyof TrafficLights;
  icon: IconName;
  status: LightStatus;
  statusLabels: Record<LightStatus, string>;
  value: string;
  unit?: string;
  /** The records behind `value`. */
  basis: string;
  /** The range of values that each colour covers. */
  ranges: Record<RatedStatus, string>;
  openScreen: () => void;
}

export function useLightDescriptions(): LightDescription[] {
  const { t } = useTranslation();
  const { formatBmi, formatDecimal, formatRecentDate } = useFormatter();
  const { formatAmount } = useBodyFormatter();
  const navigation = useNavigation();
  const { openCalendar, openTherapy } = useOpenTab();
  const diary = useDiary();
  const today = useToday();
  const lights = useMemo(() => getTrafficLights(diary, today), [diary, today]);
  const statusLabels = t('dashboard.lights.status', { returnObjects: true });

  function describeRanges(unit: 'percentOfDays' | 'perWeek', { green, amber }: LightThresholds) {
    return {
      green: t(`dashboard.lights.${unit}.from`, { value: formatDecimal(green) }),
      amber: t(`dashboard.lights.${unit}.from`, { value: formatDecimal(amber) }),
      red: t(`dashboard.lights.${unit}.below`, { value: formatDecimal(amber) }),
    };
  }

  function describeCompression({ status, wornDayCount, dayCount }: CompressionLight): LightDescription {
    const texts =
      dayCount === 0
        ? t('dashboard.lights.compression.missing', { returnObjects: true })
        : {
            value: t('dashboard.lights.compression.value', { wornDayCount, dayCount }),
            unit: t('dashboard.lights.compression.unit', { count: dayCount }),
            basis: t('dashboard.lights.compression.basis'),
          };
    return {
      kind: 'compression',
      icon: 'shield-check-outline',
      status,
      statusLabels,
      ...texts,
      ranges: describeRanges('percentOfDays', COMPRESSION_PERCENT_THRESHOLDS),
      openScreen: openCalendar,
    };
  }

  function describeBmi(light: BmiLight): LightDescription {
    const threshold = formatDecimal(diary.profile.bmiThreshold);
    const amberThreshold = formatDecimal(subtractDecimals(diary.profile.bmiThreshold, BMI_AMBER_MARGIN));
    const texts =
      light.status === 'grey'
        ? t(`dashboard.lights.bmi.missing.${light.missingInput}`, { returnObjects: true })
        : {
            value: formatBmi(light),
            basis: t('dashboard.lights.bmi.basis', {
              weight: formatAmount(light.weightEntry.weightKg, 'kg'),
              date: formatRecentDate(light.weightEntry.date, today),
            }),
          };
    return {
      kind: 'bmi',
      icon: 'scale-bathroom',
      status: light.status,
      statusLabels: t('weight.bmiStatus', { returnObjects: true }),
      ...texts,
      ranges: {
        green: t('dashboard.lights.bmi.below', { value: amberThreshold }),
        amber: t('dashboard.lights.bmi.from', { value: amberThreshold }),
        red: t('dashboard.lights.bmi.from', { value: threshold }),
      },
      openScreen: () => navigation.navigate('Weight'),
    };
  }

  function describeSessions(light: SessionLight, thresholds: LightThresholds) {
    const { status, sessionCount, sessionsPerWeek, weekCount, isGettingStarted } = light;
    const sessions = t('common.sessions', { count: sessionCount });
    const texts = isGettingStarted
      ? { value: sessions, basis: t('dashboard.lights.firstWeekBasis') }
      : {
          value: formatDecimal(sessionsPerWeek, 1),
          unit: t('dashboard.lights.perWeek.unit'),
          basis: t('dashboard.lights.sessionBasis', { sessions, count: weekCount }),
        };
    return { status, statusLabels, ...texts, ranges: describeRanges('perWeek', thresholds) };
  }

  return [
    describeCompression(lights.compression),
    describeBmi(lights.bmi),
    {
      kind: 'therapy',
      icon: THERAPY_KIND_ICONS.manual.icon,
      ...describeSessions(lights.therapy, THERAPY_PER_WEEK_THRESHOLDS),
      openScreen: () => openTherapy(),
    },
    {
      kind: 'exercise',
      icon: THERAPY_KIND_ICONS.exercise.icon,
      ...describeSessions(lights.exercise, EXERCISE_PER_WEEK_THRESHOLDS),
      openScreen: () => openTherapy('exercise'),
    },
  ];
}
