import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks';

const RADIUS = 44;
const ARC_PERIOD = (2 * Math.PI * RADIUS) / 6;
const ARC_LENGTH = ARC_PERIOD * 0.58;

interface SixArcsProps {
  color: string;
  strokeWidth: number;
}

/** One arc for each month, in a 100 × 100 view box. */
export function SixArcs({ color, strokeWidth }: SixArcsProps) {
  return (
    <Circle
      cx={50}
      cy={50}
      r={RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[ARC_LENGTH, ARC_PERIOD - ARC_LENGTH]}
      strokeDashoffset={ARC_LENGTH / 2}
    />
  );
}

export function BrandMark({ size }: { size: number }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <SixArcs color={tones.accent.fill} strokeWidth={11} />
        <Path
          d="M33 52 L45 64 L69 38"
          fill="none"
          stroke={tones.green.fill}
          strokeWidth={10}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
