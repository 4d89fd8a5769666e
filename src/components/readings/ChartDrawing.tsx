import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { SPACING } from '../../constants/theme';
import { useFormatter, useTheme } from '../../hooks';
import { AppText } from '../display/AppText';
import { DATE_LABEL_WIDTH, PLOT_INSET, type ChartLayout } from './chartLayout';

export const PLOT_HEIGHT = 164;
export const VALUE_LABEL_WIDTH = 34;
export const THRESHOLD_STROKE = { strokeWidth: 1.5, strokeDasharray: [5, 4] };
const MAX_DOT_COUNT = 24;
const MAX_VERTEX_COUNT_FOR_THICK_LINE = 80;

interface ChartDrawingProps {
  layout: ChartLayout;
  plotWidth: number;
  threshold?: number;
}

/** The axes and the line. Memoized, so that a drag redraws only the selection marker. */
export const ChartDrawing = memo(function ChartDrawingContent({ layout, plotWidth, threshold }: ChartDrawingProps) {
  const gradientId = useId();
  const { vertices, valueTicks, dateTicks, getX, getY } = layout;
  const { colors, tones } = useTheme();
  const { formatDate, formatDecimal } = useFormatter();
  const { fill } = tones.accent;
  const linePath = `M${vertices.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const getRule = (value: number) => ({ x1: 0, x2: plotWidth, y1: getY(value), y2: getY(value) });

  return (
    <View aria-hidden>
      <Svg width={plotWidth} height={PLOT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={fill} stopOpacity={0.3} />
            <Stop offset={1} stopColor={fill} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {valueTicks.map((tick) => (
          <Line key={tick} {...getRule(tick)} stroke={colors.border} />
        ))}
        {vertices.length > 1 && (
          <Path d={`${linePath}V${PLOT_HEIGHT - PLOT_INSET}H${PLOT_INSET}Z`} fill={`url(#${gradientId})`} />
        )}
        {threshold !== undefined && (
          <Line testID="threshold-line" {...getRule(threshold)} {...THRESHOLD_STROKE} stroke={tones.red.fill} />
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={fill}
          strokeWidth={vertices.length > MAX_VERTEX_COUNT_FOR_THICK_LINE ? 1.5 : 2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {vertices.length <= MAX_DOT_COUNT &&
          vertices.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={3} fill={fill} />)}
      </Svg>
      {valueTicks.map((tick) => (
        <AppText key={tick} variant="caption" allowFontScaling={false} style={[styles.valueLabel, { top: getY(tick) }]}>
          {formatDecimal(tick)}
        </AppText>
      ))}
      {dateTicks.map(({ date, style }) => (
        <AppText
          key={date}
          variant="caption"
          isCentered
          allowFontScaling={false}
          style={[styles.dateLabel, { left: Math.max(getX(date) - DATE_LABEL_WIDTH / 2, -SPACING.small) }]}
        >
          {formatDate(date, style)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', right: 0, marginTop: -8, fontVariant: ['tabular-nums'] },
  dateLabel: { position: 'absolute', top: PLOT_HEIGHT, minWidth: DATE_LABEL_WIDTH },
});
