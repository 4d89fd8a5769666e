import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Disclaimer,
  FindingHeader,
  MissingEntries,
  ProgressBar,
  Screen,
  ScrollScreen,
  SectionHeader,
  StackHeader,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { REQUIRED_DOCUMENTED_DAYS } from '../../diary';
import { useContentPadding, useDiary } from '../../hooks';
import { Completeness } from './Completeness';
import { GapRow } from './GapRow';
import { useGaps } from './useGaps';

export function Gaps() {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const entryCount = useDiary().dayEntries.length;
  const { analysis, finding } = useGaps();
  const { gaps, beforeDiary } = analysis;
  const newestFirst = useMemo(() => [...(beforeDiary ? [beforeDiary] : []), ...gaps].reverse(), [beforeDiary, gaps]);
  const header = <StackHeader title={t('insights.analyses.Gaps.name')} />;

  if (entryCount === 0 && analysis.dayCount === 0) {
    return (
      <ScrollScreen header={header}>
        <MissingEntries icon="flag-checkered" finding={finding} />
        <Disclaimer />
      </ScrollScreen>
    );
  }

  const summary = (
    <View style={styles.summary}>
      <FindingHeader {...finding} />
      {entryCount < REQUIRED_DOCUMENTED_DAYS && (
        <Card>
          <AppText variant="bodyStrong">
            {t('insights.gaps.progress', { entryCount, goal: REQUIRED_DOCUMENTED_DAYS })}
          </AppText>
          <ProgressBar fraction={entryCount / REQUIRED_DOCUMENTED_DAYS} />
        </Card>
      )}
      <Card>
        {analysis.dayCount === 0 && <AppText variant="secondary">{t('insights.gaps.notStarted')}</AppText>}
        <Completeness analysis={analysis} ringSize={84} />
      </Card>
      {newestFirst.length > 0 && (
        <View>
          <SectionHeader title={t('insights.gaps.listTitle')} />
          <AppText variant="secondary">{t('insights.gaps.listHint')}</AppText>
        </View>
      )}
    </View>
  );

  return (
    <Screen header={header}>
      <FlatList
        data={newestFirst}
        keyExtractor={({ start }) => start}
        renderItem={({ item }) => <GapRow gap={item} isBeforeDiary={item === beforeDiary} />}
        ListHeaderComponent={summary}
        ListFooterComponent={Disclaimer}
        contentContainerStyle={[styles.content, contentPadding]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.small },
  summary: { gap: SPACING.gap, marginBottom: SPACING.tiny },
});
