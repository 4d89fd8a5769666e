import type { PropsWithChildren } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { BodyZone, ZoneFrequency } from '../../diary';
import { useTheme } from '../../hooks';
import { BODY_PATH, HEAD_PATH, SIDE_SHAPES, type BodySide, type ZoneShape } from './figureGeometry';
import { getZoneOpacity, TREND_ICONS, ZONE_TONE } from './zoneAppearance';

const ARROW_PATHS = { up: 'M0 4V-4M-3.5-.5L0-4L3.5-.5', down: 'M0-4V4M-3.5 .5L0 4L3.5 .5' };

interface FigureDrawingProps {
  side: BodySide;
  zones: readonly Pick<ZoneFrequency, 'zone' | 'percent' | 'trend'>[];
  selectedZone?: BodyZone;
}

/** SVG elements in the coordinates of figureGeometry.ts. */
export function FigureDrawing({ side, zones, selectedZone }: FigureDrawingProps) {
  const { colors, tones } = useTheme();
  const { hairPath, contourPath, zones: shapes } = SIDE_SHAPES[side];
  const shadedShapes = shapes.map((shape) => ({ ...shape, ...zones.find(({ zone }) => zone === shape.zone) }));

  return (
    <>
      {/* The opacity is set on groups, so that overlapping paths leave no seam. */}
      <G fill={colors.disabledText} opacity={0.7}>
        <G opacity={0.5}>
          <Path d={HEAD_PATH} />
          <Mirrored>
            <Path d={BODY_PATH} />
          </Mirrored>
        </G>
        <Path d={hairPath} />
        <Mirrored>
          <Path d={contourPath} fill="none" stroke={colors.disabledText} strokeLinecap="round" />
        </Mirrored>
      </G>
      <Mirrored>
        {shadedShapes.map(({ zone, path, percent = 0 }) => (
          <Path
            key={zone}
            d={path}
            fill={percent === 0 ? colors.border : tones[ZONE_TONE].fill}
            fillOpacity={percent === 0 ? 1 : getZoneOpacity(percent)}
            stroke={zone === selectedZone ? colors.text : 'none'}
            strokeWidth={1.5}
          />
        ))}
      </Mirrored>
      {shadedShapes.map(
        ({ zone, bounds, trend }) =>
          (trend === 'up' || trend === 'down') && <TrendArrow key={zone} bounds={bounds} trend={trend} />,
      )}
    </>
  );
}

function Mirrored({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

function TrendArrow({ bounds, trend }: { bounds: ZoneShape['bounds']; trend: 'up' | 'down' }) {
  const { colors, tones } = useTheme();
  return (
    <G transform={`translate(${bounds.x + bounds.width / 2} ${bounds.y + bounds.height / 2})`}>
      <Circle r={8} fill={colors.card} />
      <Path
        d={ARROW_PATHS[trend]}
        fill="none"
        stroke={tones[TREND_ICONS[trend].tone].foreground}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
