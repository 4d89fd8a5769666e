import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { RADII, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createThemedStyles, useServices, useTheme } from '../../hooks';
import { createAdjustableProps } from '../controls/adjustableProps';
import { AppText } from '../display/AppText';
import { ChartDrawing, PLOT_HEIGHT, THRESHOLD_STROKE, VALUE_LABEL_WIDTH } from './ChartDrawing';
import { createChartLayout, PLOT_INSET, type ChartPoint } from './chartLayout';

const DRAG_ACTIVATION_DISTANCE = 6;
const MARKER_SIZE = 14;
const LEGEND_LINE_WIDTH = 23;

export interface ChartThreshold {
  value: number;
  label: string;
}

interface LineChartProps {
  accessibilityLabel: string;
  /** Not empty, and in ascending date order. */
  points: readonly ChartPoint[];
  threshold?: ChartThreshold;
  selectedIndex: number;
  /** The selected point as a screen reader speaks it. */
  selectionText: string;
  onSelect: (index: number) => void;
}

/** Values over time. A tap, a horizontal drag or a screen reader's swipe selects a point. */
export function LineChart(props: LineChartProps) {
  const { accessibilityLabel, points, threshold, selectedIndex, selectionText, onSelect } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  const [plotWidth, setPlotWidth] = useState(0);
  const thresholdValue = threshold?.value;
  const layout = useMemo(
    () => (plotWidth > 0 ? createChartLayout(points, { width: plotWidth, height: PLOT_HEIGHT }, thresholdValue) : null),
    [points, plotWidth, thresholdValue],
  );
  const selectedPoint = points[selectedIndex];

  function selectNearestPoint(x: number) {
    const index = layout?.findNearestIndex(x) ?? selectedIndex;
    if (index !== selectedIndex) {
      haptics.playSelection();
      onSelect(index);
    }
  }

  const pan = usePanGesture({
    // A vertical drag scrolls the screen instead.
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetY: [-2 * DRAG_ACTIVATION_DISTANCE, 2 * DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => scheduleOnRN(selectNearestPoint, x),
  });
  const tap = useTapGesture({
    maxDistance: 2 * DRAG_ACTIVATION_DISTANCE,
    onActivate: ({ x }) => scheduleOnRN(selectNearestPoint, x),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <View style={styles.container}>
      {threshold && <ThresholdLegend label={threshold.label} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...createAdjustableProps({
            label: accessibilityLabel,
            value: selectedIndex,
            valueText: selectionText,
            range: { min: 0, max: points.length - 1 },
            onChange: onSelect,
          })}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - VALUE_LABEL_WIDTH)}
          style={styles.chart}
        >
          {layout && <ChartDrawing layout={layout} plotWidth={plotWidth} threshold={thresholdValue} />}
          {layout && selectedPoint && (
            <View style={[styles.cursor, { left: layout.getX(selectedPoint.date) - MARKER_SIZE / 2 }]}>
              <View style={styles.cursorLine} />
              <View style={[styles.marker, { top: layout.getY(selectedPoint.value) - MARKER_SIZE / 2 }]} />
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

/** Stands above the plot, where the line of values cannot cross it. */
function ThresholdLegend({ label }: { label: string }) {
  const styles = useStyles();
  const { fill } = useTheme().tones.red;
  return (
    <View style={styles.legend}>
      <Svg width={LEGEND_LINE_WIDTH} height={2}>
        <Line x1={0} x2={LEGEND_LINE_WIDTH} y1={1} y2={1} {...THRESHOLD_STROKE} stroke={fill} />
      </Svg>
      <AppText variant="captionStrong" color="red" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.tiny },
  chart: { height: PLOT_HEIGHT + TYPOGRAPHY.caption.lineHeight },
  cursor: { position: 'absolute', width: MARKER_SIZE, height: PLOT_HEIGHT, alignItems: 'center' },
  cursorLine: { flex: 1, width: 1, marginVertical: PLOT_INSET, backgroundColor: colors.track },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  legendLabel: { flex: 1 },
}));
