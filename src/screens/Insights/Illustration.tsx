// Drawings of the locked cards. Every value here is fixed.
import type { ComponentType } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import type { DayStatus } from '../../diary';
import { useTheme } from '../../hooks';
import { FigureDrawing } from '../BodyMap';
import { DayRing } from '../MonthReview';
import type { Analysis } from './analyses';

const HEIGHT = 150;
const FAINT_OPACITY = 0.22;

const BAR_HEIGHTS = [66, 74, 62, 70, 78, 66, 72, 64, 76, 90, 104, 98, 118, 128];
const FIRST_RISING_INDEX = 9;
const GAP_INDEXES = [4, 14, 15, 28];
const SHADED_ZONES = [
  { zone: 'thighs', percent: 90, trend: null },
  { zone: 'lowerLegs', percent: 65, trend: null },
  { zone: 'upperArms', percent: 45, trend: null },
  { zone: 'hips', percent: 25, trend: null },
] as const;
const DAY_STATUSES = Array.from({ length: 30 }, (_, index): DayStatus => (index % 11 === 8 ? 'notWorn' : 'worn'));

function RisingBars() {
  return BAR_HEIGHTS.map((height, index) => (
    <Rect
      key={index}
      x={index * 15.5 - 106}
      y={HEIGHT - height}
      width={10}
      height={height}
      rx={5}
      opacity={index < FIRST_RISING_INDEX ? FAINT_OPACITY : 1}
    />
  ));
}

function Figures() {
  return (
    <>
      {(['front', 'back'] as const).map((side, index) => (
        <G key={side} transform={`translate(${index * 50 - 90} 7) scale(0.315)`}>
          <FigureDrawing side={side} zones={SHADED_ZONES} />
        </G>
      ))}
      {SHADED_ZONES.map(({ zone, percent }, index) => (
        <G key={zone} transform={`translate(4 ${index * 19 + 27})`}>
          <Rect width={100} height={8} rx={4} opacity={FAINT_OPACITY} />
          <Rect width={percent} height={8} rx={4} />
        </G>
      ))}
    </>
  );
}

function Radar() {
  return (
    <G transform="translate(0 76)" stroke="currentColor" strokeLinejoin="round">
      <G fill="none" opacity={FAINT_OPACITY}>
        {[22, 44, 66, 88, 110].map((radius) => (
          <Circle key={radius} r={radius} />
        ))}
        <Path d="M0-110V0L95 55M0 0L-95 55" />
      </G>
      <Path d="M0-60L50 29L-44 25Z" fillOpacity={FAINT_OPACITY} strokeWidth={2.5} />
      <Path d="M0-30L24 14L-26 15Z" fillOpacity={0.6} stroke="none" />
    </G>
  );
}

function DayGrid() {
  return Array.from({ length: 40 }, (_, index) => (
    <Rect
      key={index}
      x={(index % 10) * 24 - 117}
      y={Math.floor(index / 10) * 24 + 28}
      width={18}
      height={18}
      rx={6}
      opacity={GAP_INDEXES.includes(index) ? FAINT_OPACITY : 0.85}
    />
  ));
}

function PrescriptionSlip() {
  return (
    <>
      <Rect x={-110} y={20} width={220} height={130} rx={12} opacity={0.14} />
      <Path d="M-94 42h20M-84 32v20" stroke="currentColor" strokeWidth={6} strokeLinecap="round" />
      <Rect x={-60} y={33} width={96} height={7} rx={3.5} opacity={0.6} />
      <Rect x={-60} y={46} width={60} height={6} rx={3} opacity={FAINT_OPACITY} />
      {Array.from({ length: 10 }, (_, index) => (
        <Circle key={index} cx={index * 19.5 - 88} cy={82} r={7} opacity={index < 7 ? 1 : FAINT_OPACITY} />
      ))}
    </>
  );
}

function BlendedPhotos() {
  const { card } = useTheme().colors;
  return (
    <>
      <Rect x={-100} y={18} width={200} height={132} rx={12} opacity={0.14} />
      <Circle cx={62} cy={42} r={10} opacity={0.8} />
      <Path d="M-100 112L-56 54L0 112V150H-100Z" opacity={0.3} />
      <Path d="M0 112L36 70L56 92L72 78L100 108V150H0Z" opacity={0.8} />
      <Line y1={18} y2={HEIGHT} stroke="currentColor" strokeWidth={2.5} />
      <Circle cy={62} r={14} />
      <Path d="M-3 57l-5 5l5 5M3 57l5 5l-5 5" fill="none" stroke={card} strokeWidth={2} strokeLinecap="round" />
    </>
  );
}

function MonthRing() {
  return (
    <G transform="translate(0 88) scale(1.5)">
      <DayRing statuses={DAY_STATUSES} />
      <Path
        d="M-13-6l9 9l17-19"
        fill="none"
        stroke="currentColor"
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

const DRAWINGS: Record<Analysis, ComponentType> = {
  EarlyWarnings: RisingBars,
  BodyMap: Figures,
  TriggerRadar: Radar,
  Gaps: DayGrid,
  Prescriptions: PrescriptionSlip,
  Photos: BlendedPhotos,
  MonthReview: MonthRing,
};

export function Illustration({ analysis, color }: { analysis: Analysis; color: string }) {
  const Drawing = DRAWINGS[analysis];
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`-140 0 280 ${HEIGHT}`} color={color} fill={color}>
      <Drawing />
    </Svg>
  );
}
