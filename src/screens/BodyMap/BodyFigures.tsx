import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components';
import { SPACING } from '../../constants/theme';
import type { BodyZone, ZoneFrequency } from '../../diary';
import { FigureDrawing } from './FigureDrawing';
import { BODY_SIDES, FIGURE_HEIGHT, FIGURE_WIDTH, SIDE_SHAPES, type BodySide } from './figureGeometry';

const VIEW_BOX = `${-FIGURE_WIDTH / 2} 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`;

interface BodyFiguresProps {
  zones: readonly ZoneFrequency[];
  /** The width of one figure. Both figures shrink on a narrow screen. */
  maxWidth: number;
  selectedZone?: BodyZone;
  onSelectZone?: (zone: BodyZone) => void;
}

/** Hidden from screen readers, which get the same values and the same choice from the ranked list. */
export function BodyFigures({ zones, maxWidth, selectedZone, onSelectZone }: BodyFiguresProps) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.figures}>
      {BODY_SIDES.map((side) => (
        <View key={side} style={[styles.column, { maxWidth }]}>
          <View style={styles.figure}>
            <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
              <FigureDrawing side={side} zones={zones} selectedZone={selectedZone} />
            </Svg>
            {onSelectZone && <ZoneTargets side={side} onSelectZone={onSelectZone} />}
          </View>
          <AppText variant="caption" isCentered maxFontSizeMultiplier={1.5}>
            {t(`insights.bodyMap.${side}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Rectangles over the drawing, because an arm's own outline is narrower than a fingertip. */
function ZoneTargets({ side, onSelectZone }: { side: BodySide; onSelectZone: (zone: BodyZone) => void }) {
  const toPercent = (length: number, total: number) => `${(length * 100) / total}%` as const;
  return SIDE_SHAPES[side].zones.flatMap(({ zone, bounds: { x, y, width, height } }) =>
    (['left', 'right'] as const).map((edge) => (
      <Pressable
        key={`${zone}-${edge}`}
        testID={`zone-${side}-${edge}-${zone}`}
        tabIndex={-1}
        onPress={() => onSelectZone(zone)}
        style={[
          styles.target,
          {
            [edge]: toPercent(FIGURE_WIDTH / 2 - x - width, FIGURE_WIDTH),
            top: toPercent(y, FIGURE_HEIGHT),
            width: toPercent(width, FIGURE_WIDTH),
            height: toPercent(height, FIGURE_HEIGHT),
          },
        ]}
      />
    )),
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.gap },
  column: { flex: 1, gap: SPACING.tiny },
  figure: { aspectRatio: FIGURE_WIDTH / FIGURE_HEIGHT },
  target: { position: 'absolute' },
});
