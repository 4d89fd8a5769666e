import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Card, getReadinessStage, Icon, Pill, READINESS_TONES, ReadinessRing } from '../../components';
import { SPACING } from '../../constants/theme';
import { calculateReadiness, calculateStreak, CHECKLIST_ITEMS } from '../../diary';
import { createThemedStyles, useDiary, useFormatter, useIsLargeText, useToday } from '../../hooks';
import { ValueWithUnit } from './ValueWithUnit';

const STAGE_ICONS = { starting: 'sprout', advanced: 'leaf', complete: 'check-decagram' } as const;
const MAX_RING_SIZE = 108;
const RING_SHARE_OF_WIDTH = 0.28;

export function ReadinessCard() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const ringSize = Math.min(MAX_RING_SIZE, Math.round(useWindowDimensions().width * RING_SHARE_OF_WIDTH));
  const { percent, completeItemCount, documentedDays } = useMemo(
    () => calculateReadiness(diary, today),
    [diary, today],
  );
  const streak = useMemo(() => calculateStreak(diary, today), [diary, today]);
  const stage = getReadinessStage(percent);

  return (
    <Card tone={READINESS_TONES[stage]} onPress={() => navigation.navigate('Checklist')}>
      <View style={isLargeText ? styles.stackedSummary : styles.summary}>
        <View style={[styles.texts, !isLargeText && styles.flexible]}>
          <Pill tone={READINESS_TONES[stage]} icon={STAGE_ICONS[stage]} label={t(`dashboard.readiness.${stage}`)} />
          <AppText variant="section">{t('dashboard.readiness.title')}</AppText>
          <View style={styles.inline}>
            <AppText variant="secondary" style={styles.shrinkable}>
              {t('dashboard.readiness.steps', { completeCount: completeItemCount, total: CHECKLIST_ITEMS.length })}
            </AppText>
            <Icon name="chevron-right" size={18} color="secondaryText" />
          </View>
        </View>
        <ReadinessRing percent={percent} size={ringSize} />
      </View>
      <View style={[styles.figures, !isLargeText && styles.row]}>
        <Figure
          value={formatCount(documentedDays.count)}
          unit={
            documentedDays.state === 'complete'
              ? t('dashboard.readiness.dayUnit', { count: documentedDays.count })
              : t('dashboard.readiness.ofTarget', { target: documentedDays.target })
          }
          label={t(documentedDays.state === 'complete' ? 'dashboard.readiness.documented' : 'dashboard.readiness.days')}
        />
        <Figure
          icon={<Icon name="fire" color={streak > 0 ? 'orange' : 'secondaryText'} />}
          value={formatCount(streak)}
          unit={t('dashboard.readiness.dayUnit', { count: streak })}
          label={t('dashboard.readiness.streak')}
        />
      </View>
    </Card>
  );
}

interface FigureProps {
  icon?: ReactNode;
  value: string;
  unit: string;
  label: string;
}

function Figure({ icon, value, unit, label }: FigureProps) {
  const styles = useStyles();
  return (
    <View style={!useIsLargeText() && styles.flexible}>
      <View style={styles.inline}>
        {icon}
        <ValueWithUnit variant="figure" value={value} unit={unit} />
      </View>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  stackedSummary: { flexDirection: 'column-reverse', gap: SPACING.gap },
  texts: { gap: 6 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  figures: { gap: SPACING.gap, paddingTop: SPACING.gap, borderTopWidth: 1, borderTopColor: colors.track },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
}));
