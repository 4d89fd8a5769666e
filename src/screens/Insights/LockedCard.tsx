import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconCircle } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { useIsLargeText, useServices, useTheme } from '../../hooks';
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
  const isLargeText = useIsLargeText();
  const openPremiumScreen = useOpenPremiumScreen();
  const { icon, tone } = ANALYSIS_ICONS[analysis];
  const name = t(`insights.analyses.${analysis}.name`);
  const description = t(`insights.analyses.${analysis}.description`);

  return (
    <Card
      accessibilityLabel={t('insights.lockedLabel', { name, description })}
      onPress={() => openPremiumScreen(analysis)}
      style={styles.card}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: tones[tone].cardTint }]}>
        <Illustration analysis={analysis} color={tones[tone].fill} />
      </View>
      <View style={styles.panel}>
        <BlurSurface style={StyleSheet.absoluteFill} colorScheme={colorScheme} fallbackColor={colors.card} />
        {!isLargeText && <IconCircle icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="secondary">{description}</AppText>
        </View>
      </View>
      <View style={[styles.lock, { backgroundColor: colors.card }]}>
        <Icon name="lock-outline" size={16} color="secondaryText" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingTop: CLEAR_HEIGHT, overflow: 'hidden' },
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: SPACING.gutter },
  texts: { flex: 1, gap: 2 },
  lock: { position: 'absolute', top: SPACING.small, right: SPACING.small, padding: 6, borderRadius: RADII.round },
});
