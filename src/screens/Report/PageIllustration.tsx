import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { LIGHT_THEME } from '../../constants/theme';

/** A printed page is light in both themes. */
const { colors, tones } = LIGHT_THEME;
const PAGE = { width: 62, height: 86, rx: 4, fill: colors.card, stroke: colors.disabledText, strokeWidth: 0.75 };

/** A decorative miniature of the summary page. */
export function PageIllustration({ hasMorePages }: { hasMorePages: boolean }) {
  return (
    <View aria-hidden>
      <Svg width={72} height={96}>
        {hasMorePages && [9, 5].map((offset) => <Rect key={offset} {...PAGE} x={offset} y={offset} />)}
        <Rect {...PAGE} x={1} y={1} />
        <G fill="none">
          <Path d="M8 11h30" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
          <Path d="M7 17h50" stroke={colors.action} />
          <Path d="M7 25h50" stroke={colors.raised} strokeWidth={8} strokeDasharray="11 2" />
          <Path
            d="M7 35h50M7 39h50M7 43h50M7 47h32"
            stroke={tones.green.foreground}
            strokeWidth={3}
            strokeDasharray="3 1.25"
          />
          <Path d="M7 55h50M7 59h50M7 63h50" stroke={colors.raised} strokeWidth={1.5} />
          <Path d="M7 76l5-4 6 4 5-3 6 2M35 71l7 1 8 3 7 1" stroke={colors.action} strokeWidth={1.5} />
        </G>
      </Svg>
    </View>
  );
}
