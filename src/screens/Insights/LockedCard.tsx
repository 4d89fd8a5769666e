import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Pill } from '../../components';
import { SPACING } from '../../constants/theme';
import { useServices, useTheme } from '../../hooks';
import { useOpenPremiumScreen } from '../../navigation/useOpenPremiumScreen';
import { ANALYSIS_ICONS, type Analysis } from './analyses';
import { Illustration } from './Illustration';

/** The part of the illustration above the blurred panel. */
const CLEAR_HEIGHT = 112;

/** Describes an analysis to a free user. It does not read the diary. */
export function LockedCard({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const { colors, tones, colorScheme } = useTheme();
  const { BlurSurface } = useServices();
  const openPremiumScreen = useOpenPremiumScreen();
  const { tone } = ANALYSIS_ICONS[analysis];

  return (
    <Card onPress={() => openPremiumScreen(analysis)} style={styles.card}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: tones[tone].cardTint }]}>
        <Illustration analysis={analysis} color={tones[tone].fill} />
      </View>
      <View style={styles.panel}>
        <BlurSurface style={StyleSheet.absoluteFill} colorScheme={colorScheme} fallbackColor={colors.card} />
        <View style={styles.header}>
          <AppText variant="section">{t(`insights.analyses.${analysis}.name`)}</AppText>
          <Pill tone="grey" icon="lock-outline" label={t('common.premium')} />
        </View>
        <AppText variant="secondary">{t(`insights.analyses.${analysis}.description`)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingTop: CLEAR_HEIGHT, overflow: 'hidden' },
  panel: { gap: SPACING.tiny, padding: SPACING.gutter },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
});
