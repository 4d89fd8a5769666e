import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText, Card, Slider } from '../../components';
import { SPACING } from '../../constants/theme';
import type { ProgressPhoto } from '../../diary';
import { useFormatter, useIsFileMissing } from '../../hooks';

export const INITIAL_BLEND = 0.5;
const PERCENT_RANGE = { min: 0, max: 100 };

interface BlendSliderProps {
  before: ProgressPhoto;
  after: ProgressPhoto;
  blend: SharedValue<number>;
}

/** Holds the value that screen readers speak, so that dragging does not render the photos again. */
export function BlendSlider({ before, after, blend }: BlendSliderProps) {
  const { t } = useTranslation();
  const [percent, setPercent] = useState(INITIAL_BLEND * 100);
  return (
    <Card style={styles.card}>
      <Slider
        label={t('photos.comparison.blend')}
        value={percent}
        valueText={t('photos.comparison.blendValue', { percent })}
        range={PERCENT_RANGE}
        step={5}
        position={blend}
        onChange={setPercent}
      />
      <View style={styles.captions}>
        <PhotoCaption photo={before} label={t('photos.comparison.before')} textAlign="left" />
        <PhotoCaption photo={after} label={t('photos.comparison.after')} textAlign="right" />
      </View>
    </Card>
  );
}

interface PhotoCaptionProps {
  photo: ProgressPhoto;
  label: string;
  textAlign: 'left' | 'right';
}

function PhotoCaption({ photo, label, textAlign }: PhotoCaptionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isFileMissing = useIsFileMissing(photo.filePath);
  return (
    <View accessible style={styles.caption}>
      <AppText variant="caption" style={{ textAlign }}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={{ textAlign }}>
        {formatDate(photo.date, 'medium')}
      </AppText>
      {isFileMissing && (
        <AppText variant="captionStrong" color="amber" style={{ textAlign }}>
          {t('documents.missing.label')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.small },
  captions: { flexDirection: 'row', gap: SPACING.gap },
  caption: { flex: 1 },
});
