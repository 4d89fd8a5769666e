import { Line } from 'react-native-svg';
import type { Theme } from '../../constants/theme';
import type { DayStatus } from '../../diary';
import { useTheme } from '../../hooks';

export function getStatusColor({ colors, tones }: Theme, status: DayStatus): string {
  return { worn: tones.green.fill, notWorn: tones.amber.fill, notLogged: colors.track }[status];
}

/** The length of a tick shows the status too, so that it does not depend on colour. */
const TICK_LENGTHS: Record<DayStatus, number> = { worn: 8, notWorn: 3.5, notLogged: 0.1 };

/** SVG elements within a radius of 50 around the origin: one tick for each day, clockwise from the top. */
export function DayRing({ statuses }: { statuses: readonly DayStatus[] }) {
  const theme = useTheme();
  return statuses.map((status, index) => (
    <Line
      key={index}
      y1={-39}
      y2={-39 - TICK_LENGTHS[status]}
      stroke={getStatusColor(theme, status)}
      strokeWidth={5}
      strokeLinecap="round"
      transform={`rotate(${(360 * (index + 0.5)) / statuses.length})`}
    />
  ));
}
