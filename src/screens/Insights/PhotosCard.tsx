import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, StoredImage, type Finding } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { countDaysBetween } from '../../diary';
import { useDiary, useFormatter } from '../../hooks';
import { AnalysisCard } from './AnalysisCard';

/** Previews the first and the latest photo. */
export function PhotosCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { progressPhotos } = useDiary();
  const previews = progressPhotos.filter((_, index) => index === 0 || index === progressPhotos.length - 1);

  function describePhotos(): Finding {
    const [first, latest] = previews;
    if (!first || !latest) {
      const title = t(first ? 'insights.photos.neededOne' : 'insights.photos.neededTwo');
      return { title, detail: t('insights.photos.neededDetail') };
    }
    return {
      title: t('insights.photos.finding', { count: countDaysBetween(first.date, latest.date) + 1 }),
      detail: t('insights.photos.detail', { photoCount: progressPhotos.length }),
    };
  }

  return (
    <AnalysisCard analysis="Photos" finding={describePhotos()}>
      {previews.length > 0 && (
        <View style={styles.previews}>
          {previews.map(({ id, filePath, date }) => (
            <View key={id} style={styles.preview}>
              <StoredImage filePath={filePath} style={styles.image} />
              <AppText variant="caption">{formatDate(date, 'medium')}</AppText>
            </View>
          ))}
        </View>
      )}
    </AnalysisCard>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', gap: SPACING.small },
  preview: { flex: 1, maxWidth: '50%', gap: SPACING.tiny },
  image: { aspectRatio: 1, borderRadius: RADII.control },
});
