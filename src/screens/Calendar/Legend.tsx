import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';

const SYMBOLS = ['worn', 'notWorn', 'session'] as const;

/** Hidden from screen readers, because each day states its status in words. */
export function Legend() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {SYMBOLS.map((symbol) => (
        <View key={symbol} style={styles.item}>
          <View style={styles[symbol]} />
          <AppText variant="caption">{t(`calendar.legend.${symbol}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const SWATCH = { width: 12, height: 12, borderRadius: 4 };

const useStyles = createThemedStyles(({ colors, tones }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gap,
    paddingVertical: SPACING.small,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  worn: { ...SWATCH, backgroundColor: tones.green.fill },
  notWorn: { ...SWATCH, borderWidth: 1.5, borderColor: tones.amber.fill, backgroundColor: tones.amber.tint },
  session: { width: 5, height: 5, borderRadius: RADII.round, backgroundColor: colors.text },
}));
