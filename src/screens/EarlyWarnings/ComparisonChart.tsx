import { View } from 'react-native';
import { RANGES } from '../../constants/limits';
import { RADII, type Tone } from '../../constants/theme';
import { SWELLING_LEVELS, WARNING_BASELINE_DAYS, type SymptomComparison, type WarningKind } from '../../diary';
import { createThemedStyles, useTheme } from '../../hooks';

const MAX_VALUES: Record<WarningKind, number> = {
  pain: RANGES.pain.max,
  swelling: SWELLING_LEVELS.length - 1,
  compression: 100,
};

/** Distinguishes a logged value of 0 from a day without an entry, which has no bar. */
const MIN_BAR_HEIGHT = 4;

interface ComparisonChartProps {
  comparison: SymptomComparison;
  height: number;
}

/** A bar for each of the 28 days and a line at the mean of each period. Decorative: the caller states both means. */
export function ComparisonChart({ comparison, height }: ComparisonChartProps) {
  const styles = useStyles();
  const { kind, series, baselineValue, recentValue, isWarning } = comparison;
  const toHeight = (value: number) => MIN_BAR_HEIGHT + (value / MAX_VALUES[kind]) * (height - MIN_BAR_HEIGHT);

  return (
    <View aria-hidden style={[styles.chart, { height }]}>
      <Period days={series.slice(0, WARNING_BASELINE_DAYS)} mean={baselineValue} tone="grey" toHeight={toHeight} />
      <Period
        days={series.slice(WARNING_BASELINE_DAYS)}
        mean={recentValue}
        tone={isWarning ? 'amber' : 'accent'}
        toHeight={toHeight}
      />
    </View>
  );
}

interface PeriodProps {
  days: SymptomComparison['series'];
  mean: number;
  tone: Tone;
  toHeight: (value: number) => number;
}

function Period({ days, mean, tone, toHeight }: PeriodProps) {
  const styles = useStyles();
  const { fill, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.period, { flex: days.length }]}>
      {days.map(({ date, value }) => (
        <View key={date} style={styles.track}>
          {value !== null && <View style={[styles.bar, { height: toHeight(value), backgroundColor: fill }]} />}
        </View>
      ))}
      <View style={[styles.meanLine, { bottom: toHeight(mean) - 1, backgroundColor: foreground }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: 6 },
  period: { flexDirection: 'row' },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    marginHorizontal: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  bar: { borderRadius: RADII.round, opacity: 0.55 },
  meanLine: { position: 'absolute', left: 0, right: 0, height: 2, borderRadius: RADII.round },
}));
