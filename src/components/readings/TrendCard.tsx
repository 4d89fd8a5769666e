import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { selectInRange, shiftMonths } from '../../diary';
import { useFormatter, useToday } from '../../hooks';
import { ChipGroup } from '../controls/ChipGroup';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import type { ChartPoint } from './chartLayout';
import { LineChart, type ChartThreshold } from './LineChart';

const PERIODS = ['sixMonths', 'year', 'all'] as const;
const PERIOD_MONTHS = { sixMonths: 6, year: 12 };
type Period = (typeof PERIODS)[number];

interface TrendCardProps<Point> extends PropsWithChildren {
  title: string;
  /** Memoized, and in ascending date order. Without points the card renders nothing. */
  points: readonly Point[];
  threshold?: ChartThreshold;
  formatValue: (point: Point) => string;
  describeChange: (point: Point, firstPoint: Point) => string;
  renderBadge?: (point: Point) => ReactNode;
}

/** A period ends at the latest point, so that it is never empty. */
function selectPeriod<Point extends ChartPoint>(points: readonly Point[], period: Period): readonly Point[] {
  const end = points[points.length - 1]?.date;
  return period === 'all' || !end
    ? points
    : selectInRange(points, { start: shiftMonths(end, -PERIOD_MONTHS[period]), end });
}

/** A line chart under a headline that states the selected point, which is at first the latest. */
export function TrendCard<Point extends ChartPoint>(props: TrendCardProps<Point>) {
  const { title, points, threshold, formatValue, describeChange, renderBadge, children } = props;
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatter();
  const today = useToday();
  const [chosenPeriod, setChosenPeriod] = useState<Period>('all');
  const exceedsYear = selectPeriod(points, 'year').length < points.length;
  const period = exceedsYear ? chosenPeriod : 'all';
  const shownPoints = useMemo(() => selectPeriod(points, period), [points, period]);

  // A selection belongs to the array it was made in, so a save or another period returns to the latest point.
  const [selection, setSelection] = useState<{ points: readonly Point[]; index: number } | null>(null);
  const lastIndex = shownPoints.length - 1;
  const selectedIndex = selection?.points === shownPoints ? selection.index : lastIndex;
  const point = shownPoints[selectedIndex];
  const [firstPoint] = shownPoints;
  if (!point || !firstPoint) {
    return null;
  }

  const date = formatRecentDate(point.date, today);
  const firstPointText = t(points.length === 1 ? 'weight.trend.onlyValue' : 'weight.trend.firstValue');
  return (
    <Card>
      <View accessible style={styles.headline}>
        <AppText variant="secondary">{selectedIndex === lastIndex ? t('weight.trend.latest', { date }) : date}</AppText>
        <View style={styles.valueRow}>
          <AppText variant="title" style={styles.value}>
            {formatValue(point)}
          </AppText>
          {renderBadge?.(point)}
        </View>
        <AppText variant="secondary">
          {point === firstPoint ? firstPointText : describeChange(point, firstPoint)}
        </AppText>
      </View>
      <LineChart
        accessibilityLabel={t('weight.trend.chart', { title })}
        points={shownPoints}
        threshold={threshold}
        selectedIndex={selectedIndex}
        selectionText={`${date}: ${formatValue(point)}`}
        onSelect={(index) => setSelection({ points: shownPoints, index })}
      />
      {exceedsYear && (
        <ChipGroup
          accessibilityLabel={t('weight.trend.period.label')}
          options={PERIODS}
          getLabel={(option) => t(`weight.trend.period.${option}`)}
          value={period}
          onChange={setChosenPeriod}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  value: { fontVariant: ['tabular-nums'] },
});
