import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, type Finding } from '../../components';
import { SPACING } from '../../constants/theme';
import { useOpenPremiumScreen } from '../../navigation/useOpenPremiumScreen';
import { ANALYSIS_ICONS, type Analysis } from './analyses';

interface AnalysisCardProps extends PropsWithChildren {
  analysis: Analysis;
  finding: Finding;
  isWarning?: boolean;
}

/** States a finding above a preview of its chart, and opens the analysis. */
export function AnalysisCard({ analysis, finding, isWarning, children }: AnalysisCardProps) {
  const { t } = useTranslation();
  const openPremiumScreen = useOpenPremiumScreen();
  const { icon, tone } = ANALYSIS_ICONS[analysis];

  return (
    <Card tone={isWarning ? 'amber' : undefined} onPress={() => openPremiumScreen(analysis)}>
      <View style={styles.texts}>
        <View style={styles.overline}>
          <Icon name={icon} size={18} color={isWarning ? 'amber' : tone} />
          <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.5} style={styles.name}>
            {t(`insights.analyses.${analysis}.name`)}
          </AppText>
          <Icon name="chevron-right" size={20} color="secondaryText" />
        </View>
        <AppText variant="section">{finding.title}</AppText>
        <AppText variant="secondary">{finding.detail}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.tiny },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  name: { flex: 1 },
});
