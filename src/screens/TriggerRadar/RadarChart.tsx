import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Text as SvgText } from 'react-native-svg';
import { AppText } from '../../components';
import { FONTS, RADII, SPACING } from '../../constants/theme';
import type { TriggerComparison } from '../../diary';
import { useTheme } from '../../hooks';
import { createValueAxis } from '../../utils/chartScale';
import { GROUP_TONES } from './PairedMeans';

export const RADAR_AXIS_COUNT = 3;

const RADIUS = 100;
const LABEL_SIZE = 12;
const GROUP_NAMES = ['withFactor', 'withoutFactor'] as const;

/** Axis 0 points up, and the others follow clockwise. */
function getPoint(axisIndex: number, distance: number) {
  const angle = (2 * Math.PI * axisIndex) / RADAR_AXIS_COUNT;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

/** Takes one comparison for each axis. Hidden from screen readers, because the paired means state every value. */
export function RadarChart({ comparisons }: { comparisons: TriggerComparison[] }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const means = comparisons.flatMap((comparison) => GROUP_NAMES.map((groupName) => comparison[groupName].meanPain));
  const { max, ticks } = createValueAxis([0, 4, ...means]);
  const toDistance = (pain: number) => (pain / max) * RADIUS;

  return (
    <View aria-hidden style={styles.chart}>
      <AppText variant="bodyStrong">{t('insights.triggers.chartTitle')}</AppText>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="-160 -126 320 232" style={StyleSheet.absoluteFill}>
          {ticks.slice(1).map((tick) => (
            <Circle key={tick} r={toDistance(tick)} fill="none" stroke={colors.track} />
          ))}
          {comparisons.map(({ factor }, axisIndex) => {
            const { x, y } = getPoint(axisIndex, RADIUS);
            const isTopAxis = axisIndex === 0;
            return (
              <G key={factor}>
                <Line x1={0} y1={0} x2={x} y2={y} stroke={colors.track} />
                <SvgText
                  x={x * 1.36}
                  y={isTopAxis ? y - LABEL_SIZE : y + 3 * LABEL_SIZE}
                  textAnchor="middle"
                  fontFamily={FONTS.medium}
                  fontSize={LABEL_SIZE}
                  fill={colors.text}
                >
                  {t(`insights.triggers.${factor}.axis`)}
                </SvgText>
              </G>
            );
          })}
          {GROUP_NAMES.map((groupName) => (
            <RadarArea
              key={groupName}
              distances={comparisons.map((comparison) => toDistance(comparison[groupName].meanPain))}
              color={tones[GROUP_TONES[groupName]].fill}
            />
          ))}
          {ticks.slice(1).map((tick) => (
            <SvgText
              key={tick}
              y={toDistance(tick) - 4}
              textAnchor="middle"
              fontFamily={FONTS.regular}
              fontSize={10}
              fill={colors.secondaryText}
            >
              {tick}
            </SvgText>
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {GROUP_NAMES.map((groupName) => (
          <View key={groupName} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: tones[GROUP_TONES[groupName]].fill }]} />
            <AppText variant="caption">{t(`insights.triggers.legend.${groupName}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

function RadarArea({ distances, color }: { distances: number[]; color: string }) {
  const points = distances.map((distance, axisIndex) => getPoint(axisIndex, distance));
  return (
    <G fill={color}>
      <Polygon
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fillOpacity={0.16}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.map(({ x, y }, axisIndex) => (
        <Circle key={axisIndex} cx={x} cy={y} r={4} />
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.small },
  drawing: { aspectRatio: 320 / 232 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.gutter },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: RADII.round },
});
