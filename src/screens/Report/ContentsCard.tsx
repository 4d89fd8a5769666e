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
  const attachmentCount = options.documentIds.length;
  const attachmentText = attachmentCount > 0 ? ` ${t('report.contents.attachments', { count: attachmentCount })}` : '';

  return (
    <>
      <Card tone="accent">
        <View style={styles.row}>
          {!isLargeText && <PageIllustration hasMorePages={options.layout === 'detailed' || attachmentCount > 0} />}
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{formatDateRange(summary.range, today)}</AppText>
            <AppText variant="secondary">{t(`report.contents.${options.layout}`) + attachmentText}</AppText>
          </View>
        </View>
        <Button label={t('report.preview')} icon="eye-outline" variant="text" onPress={onPreview} />
      </Card>
      <StatTiles
        stats={[
          { value: formatCount(summary.loggedDayCount), label: t('report.contents.logged') },
          { value: formatCount(summary.wornDayCount), label: t('report.contents.worn') },
          { value: formatCount(summary.sessionCount), label: t('report.contents.sessions') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  texts: { flex: 1, gap: SPACING.tiny },
});
