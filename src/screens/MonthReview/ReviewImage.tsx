import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText, BrandMark, IconCircle, type AppTextProps } from '../../components';
import { THERAPY_KIND_ICONS } from '../../constants/icons';
import { RANGES } from '../../constants/limits';
import { RADII, SPACING } from '../../constants/theme';
import { THERAPY_KINDS, type DayStatus, type MonthSummary } from '../../diary';
import { createThemedStyles, useFormatter, useTheme } from '../../hooks';
import { DayRing, getStatusColor } from './DayRing';

export const IMAGE_SIZE = { width: 360, height: 540 };

const RING_SIZE = 196;
const DAY_STATUSES: DayStatus[] = ['worn', 'notWorn', 'notLogged'];
const NO_VALUE = '–';

/** The image has one layout, whatever the phone's text size. */
function FixedText(props: AppTextProps) {
  return <AppText allowFontScaling={false} {...props} />;
}

/** The image that is shared. It must not show the user's name, weight, notes or diagnosis. */
export function ReviewImage({ summary, ref }: { summary: MonthSummary; ref: Ref<View> }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormatter();
  const { range, days, diaryDayCount, wornDayCount, loggedDayCount, meanHours, meanPain, sessionTotals } = summary;
  const figures = [
    { value: loggedDayCount, label: t('insights.review.loggedDays', { count: loggedDayCount }) },
    { value: meanHours === null ? NO_VALUE : formatDecimal(meanHours, 1), label: t('insights.review.meanHours') },
    {
      value: meanPain === null ? NO_VALUE : `${formatDecimal(meanPain, 1)}/${RANGES.pain.max}`,
      label: t('insights.review.meanPain'),
    },
  ];

  return (
    <View ref={ref} collapsable={false} testID="review-image" style={styles.image}>
      <View style={styles.header}>
        <View>
          <FixedText variant="figure">{t('insights.review.imageTitle')}</FixedText>
          <FixedText variant="secondary">
            {`${formatDate(range.start, 'dayMonthShort')} – ${formatDate(range.end, 'medium')}`}
          </FixedText>
        </View>
        <BrandMark size={36} />
      </View>

      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} viewBox="-50 -50 100 100" style={styles.ringDrawing}>
          <DayRing statuses={days.map(({ status }) => status)} />
        </Svg>
        <FixedText variant="title" style={styles.ringFigure}>
          {wornDayCount}
        </FixedText>
        <FixedText variant="caption" isCentered style={styles.ringLabel}>
          {t('insights.review.wornDays', { count: diaryDayCount })}
        </FixedText>
      </View>
      <View aria-hidden style={styles.legend}>
        {DAY_STATUSES.map((status) => (
          <View key={status} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: getStatusColor(theme, status) }]} />
            <FixedText variant="caption">{t(`insights.review.statuses.${status}`)}</FixedText>
          </View>
        ))}
      </View>

      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View key={label} accessible style={styles.figure}>
            <FixedText variant="figure">{value}</FixedText>
            <FixedText variant="caption">{label}</FixedText>
          </View>
        ))}
      </View>

      <View style={styles.sessions}>
        {THERAPY_KINDS.filter((kind) => sessionTotals[kind].count > 0).map((kind) => (
          <View key={kind} accessible style={styles.session}>
            <View style={styles.sessionCount}>
              <IconCircle {...THERAPY_KIND_ICONS[kind]} size={26} />
              <FixedText variant="section">{`${sessionTotals[kind].count}×`}</FixedText>
            </View>
            <FixedText variant="caption">{t(`record.therapyKindShort.${kind}`)}</FixedText>
          </View>
        ))}
      </View>

      <FixedText variant="caption" isCentered>
        {t('insights.review.imageFooter')}
      </FixedText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { ...IMAGE_SIZE, justifyContent: 'space-between', padding: 20, backgroundColor: colors.card },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  ring: { width: RING_SIZE, height: RING_SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ringDrawing: { position: 'absolute' },
  ringFigure: { fontSize: 52, lineHeight: 58, letterSpacing: -1.5 },
  ringLabel: { width: 104 },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.gap },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: RADII.round },
  figures: {
    flexDirection: 'row',
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
    backgroundColor: colors.raised,
  },
  figure: { flex: 1, alignItems: 'center' },
  sessions: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -SPACING.gap },
  session: { alignItems: 'center', gap: SPACING.tiny },
  sessionCount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
}));
