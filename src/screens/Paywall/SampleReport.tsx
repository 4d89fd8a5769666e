import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { FONTS, LIGHT_THEME, RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';

/** A printed page is light in both themes. */
const { colors, tones } = LIGHT_THEME;

const MONTH_LENGTHS = [28, 31, 30, 31, 30, 31];
const NOT_WORN_CELLS = ['0-17', '1-14', '1-21', '3-15', '4-12', '4-23'];
const CELL_PITCH = 6.5;
const KEY_FIGURES = [
  { value: '176', key: 'documented' },
  { value: '167', key: 'worn' },
  { value: '27', key: 'sessions' },
] as const;

function createCellPath(isWorn: boolean): string {
  return MONTH_LENGTHS.flatMap((dayCount, row) =>
    Array.from({ length: dayCount }, (_, column) =>
      NOT_WORN_CELLS.includes(`${row}-${column}`) === isWorn
        ? ''
        : `M${column * CELL_PITCH} ${row * CELL_PITCH}h5.2v5.2h-5.2z`,
    ),
  ).join('');
}

const WORN_PATH = createCellPath(true);
const NOT_WORN_PATH = createCellPath(false);

/** A drawing of the top of a report's first page, with invented figures. */
export function SampleReport() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('paywall.sample.description')} style={useStyles().frame}>
      <Svg width={280} height={196} viewBox="0 0 280 196">
        <Rect
          x={36}
          y={26}
          width={226}
          height={200}
          rx={8}
          fill={colors.raised}
          opacity={0.55}
          transform="rotate(4 140 200)"
        />
        <Rect x={26} y={18} width={228} height={200} rx={8} fill={colors.card} />
        <G transform="translate(40 18)">
          <Text y={22} fontFamily={FONTS.bold} fontSize={10.5} fill={colors.text}>
            {t('paywall.sample.title')}
          </Text>
          <Text y={33} fontFamily={FONTS.regular} fontSize={7} fill={colors.secondaryText}>
            {t('paywall.sample.subtitle')}
          </Text>
          <Rect y={39} width={200} height={1} fill={colors.action} />
          {KEY_FIGURES.map(({ value, key }, index) => (
            <G key={key} transform={`translate(${index * 68} 47)`}>
              <Rect width={64} height={30} rx={4} fill={colors.background} />
              <Text x={5} y={14} fontFamily={FONTS.bold} fontSize={11} fill={colors.text}>
                {value}
              </Text>
              <Text x={5} y={24} fontFamily={FONTS.regular} fontSize={6} fill={colors.secondaryText}>
                {t(`paywall.sample.${key}`)}
              </Text>
            </G>
          ))}
          <G transform="translate(0 85)">
            <Path d={WORN_PATH} fill={tones.green.foreground} />
            <Path d={NOT_WORN_PATH} fill={tones.amber.fill} />
          </G>
          <G transform="translate(0 136)" fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d="M0 0h94M0 16h94M0 32h94M106 16h94M106 32h94" stroke={colors.track} strokeWidth={0.6} />
            <Path d="M106 2h94" stroke={tones.red.foreground} strokeWidth={0.8} strokeDasharray="2 2" />
            <Path
              d="M2 10l18 3 18-1 18 6 18 1 18 3M108 13l18 3 18 2 18 3 18 1 18-1"
              stroke={colors.action}
              strokeWidth={1.4}
            />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: theme.tones.accent.tint,
    overflow: 'hidden',
  },
}));
