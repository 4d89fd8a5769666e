import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, StatTiles } from '../../components';
import { SPACING } from '../../constants/theme';
import type { PeriodSummary } from '../../diary';
import { useFormatter, useIsLargeText, useToday } from '../../hooks';
import type { ReportOptions } from '../../report';
import { PageIllustration } from './PageIllustration';

interface ContentsCardProps {
  summary: PeriodSummary;
  options: ReportOptions;
  onPreview: () => void;
}

/** States what the report will contain. */
export function ContentsCard({ summary, options, onPreview }: ContentsCardProps) {
  const { t } = useTranslation();
  const { formatCount, formatDateRange } = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const hasMorePages = options.layout === 'detailed' || options.documentIds.length > 0;

  return (
    <>
      <Card tone="accent">
        <AppText variant="bodyStrong">{formatDateRange(summary.range, today)}</AppText>
        <View style={styles.row}>
          {!isLargeText && <PageIllustration hasMorePages={hasMorePages} />}
          <View style={styles.texts}>
            <AppText variant="secondary">{t(`report.contents.${options.layout}`)}</AppText>
            <Button
              label={t('report.preview')}
              icon="eye-outline"
              variant="secondary"
              isCompact
              onPress={onPreview}
              style={styles.preview}
            />
          </View>
        </View>
      </Card>
      <StatTiles
        stats={[
          {
            value: formatCount(summary.loggedDayCount),
            label: t('report.contents.logged', { count: summary.loggedDayCount }),
          },
          {
            value: formatCount(summary.wornDayCount),
            label: t('report.contents.worn', { count: summary.wornDayCount }),
          },
          {
            value: formatCount(summary.sessionCount),
            label: t('report.contents.sessions', { count: summary.sessionCount }),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  texts: { flex: 1, gap: SPACING.tiny },
  preview: { alignSelf: 'flex-start', marginTop: SPACING.tiny },
});
