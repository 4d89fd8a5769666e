import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Button, Disclaimer, FormScreen, MissingEntries, ScrollScreen, StackHeader } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { IMAGE_SIZE, ReviewImage } from './ReviewImage';
import { useMonthSummary } from './useMonthSummary';
import { useShareImage } from './useShareImage';

export function MonthReview() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { summary, hasEntries, finding } = useMonthSummary();
  const image = useRef<View>(null);
  const { shareImage, isSharing } = useShareImage(image, t('insights.review.fileName', { date: summary.range.end }));
  const header = <StackHeader title={t('insights.analyses.MonthReview.name')} />;

  if (!hasEntries) {
    return (
      <ScrollScreen header={header}>
        <MissingEntries icon="calendar-star" finding={finding} />
        <Disclaimer />
      </ScrollScreen>
    );
  }

  // Only the wrappers are scaled and rounded, so the captured image is the same on every phone.
  const scale = Math.min(1, (width - 2 * SPACING.gutter) / IMAGE_SIZE.width);
  return (
    <FormScreen
      header={header}
      footer={
        <Button label={t('insights.review.share')} icon="share-variant" isBusy={isSharing} onPress={shareImage} />
      }
    >
      <View style={[styles.preview, { width: IMAGE_SIZE.width * scale, height: IMAGE_SIZE.height * scale }]}>
        <View style={{ transform: [{ scale }] }}>
          <ReviewImage ref={image} summary={summary} />
        </View>
      </View>
      <AppText variant="secondary" isCentered>
        {t('insights.review.privacy')}
      </AppText>
      <Disclaimer />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
});
