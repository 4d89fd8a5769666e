import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IconButton, StoredImage, Touchable } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import type { ProgressPhoto } from '../../diary';
import { createThemedStyles, useFormatter, useIsFileMissing, useServices } from '../../hooks';

interface PhotoTileProps {
  photo: ProgressPhoto;
  isSelected: boolean;
  onToggle: (id: string) => void;
}

export const PhotoTile = memo(function PhotoTileContent({ photo, isSelected, onToggle }: PhotoTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { formatDate } = useFormatter();
  const isFileMissing = useIsFileMissing(photo.filePath);
  const zoneText = photo.zone && t(`record.bodyZone.${photo.zone}`);
  const name = [formatDate(photo.date, 'long'), zoneText].filter(Boolean).join(', ');

  function handlePress() {
    haptics.playSelection();
    onToggle(photo.id);
  }

  return (
    <View style={[styles.tile, isSelected && styles.selectedTile]}>
      <Touchable role="checkbox" aria-checked={isSelected} aria-label={name} onPress={handlePress}>
        <StoredImage filePath={photo.filePath} style={styles.image} />
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon name="check-bold" size={16} color="onAction" />}
        </View>
      </Touchable>
      <View style={styles.caption}>
        <View style={styles.texts}>
          <AppText variant="label">{formatDate(photo.date, 'medium')}</AppText>
          {zoneText && <AppText variant="caption">{zoneText}</AppText>}
          {isFileMissing && (
            <AppText variant="captionStrong" color="amber">
              {t('documents.missing.label')}
            </AppText>
          )}
        </View>
        <IconButton
          icon="pencil-outline"
          variant="plain"
          color="secondaryText"
          accessibilityLabel={t('photos.editPhoto', { name })}
          onPress={() => navigation.navigate('PhotoEditor', { photoId: photo.id })}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selectedTile: { borderColor: tones.accent.foreground },
  image: { width: '100%', aspectRatio: 4 / 5 },
  mark: {
    position: 'absolute',
    top: SPACING.small,
    right: SPACING.small,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.onAction,
    backgroundColor: colors.shadow,
  },
  selectedMark: { backgroundColor: colors.action },
  caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingVertical: SPACING.tiny },
  texts: { flex: 1 },
}));
