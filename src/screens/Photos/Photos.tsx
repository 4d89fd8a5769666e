import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  AppText,
  Button,
  Disclaimer,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  ScrollScreen,
  StackHeader,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { createThemedStyles, useBottomInset, useDiary, useIsLargeText, useIsPremium } from '../../hooks';
import { PhotoTile } from './PhotoTile';
import { usePhotoPair } from './usePhotoPair';

const HALF_GAP = SPACING.gap / 2;

export function Photos() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { progressPhotos } = useDiary();
  const bottomInset = useBottomInset();
  const columnCount = useIsLargeText() ? 1 : 2;
  const newestFirst = useMemo(() => [...progressPhotos].reverse(), [progressPhotos]);
  const { selectedIds, togglePhoto } = usePhotoPair(progressPhotos);
  const [beforeId, afterId] = selectedIds;
  const isPremium = useIsPremium();

  // After a refund, Settings opens this screen so that she can still see and delete her photos.
  function addPhoto() {
    navigation.navigate(isPremium ? 'PhotoEditor' : 'Paywall');
  }

  function comparePhotos() {
    if (!isPremium) {
      navigation.navigate('Paywall');
    } else if (beforeId && afterId) {
      navigation.navigate('PhotoComparison', { photoIds: [beforeId, afterId] });
    }
  }

  if (progressPhotos.length === 0) {
    return (
      <ScrollScreen header={<StackHeader title={t('photos.title')} />}>
        <EmptyState icon="camera-outline" title={t('photos.empty.title')} hint={t('photos.empty.hint')}>
          <Button label={t('photos.add')} icon="plus" onPress={addPhoto} />
        </EmptyState>
        <Footnotes />
      </ScrollScreen>
    );
  }

  const hasSinglePhoto = progressPhotos.length === 1;
  const addButton = <IconButton icon="plus" accessibilityLabel={t('photos.add')} onPress={addPhoto} />;
  return (
    <Screen header={<StackHeader title={t('photos.title')} action={!hasSinglePhoto && addButton} />}>
      <FlatList
        // `numColumns` cannot change on a mounted list.
        key={columnCount}
        numColumns={columnCount}
        data={newestFirst}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={
          <AppText variant="secondary">{t(hasSinglePhoto ? 'photos.secondPhotoHint' : 'photos.selectionHint')}</AppText>
        }
        ListHeaderComponentStyle={styles.cell}
        ListFooterComponent={Footnotes}
        ListFooterComponentStyle={[styles.cell, styles.footnotes]}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <PhotoTile photo={item} isSelected={selectedIds.includes(item.id)} onToggle={togglePhoto} />
          </View>
        )}
      />
      <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.gap }]}>
        {hasSinglePhoto ? (
          <Button label={t('photos.add')} icon="plus" onPress={addPhoto} />
        ) : (
          <Button
            label={afterId ? t('photos.compare') : t('photos.selectedCount', { count: selectedIds.length })}
            icon="compare"
            isDisabled={!afterId}
            onPress={comparePhotos}
          />
        )}
      </View>
    </Screen>
  );
}

function Footnotes() {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="grey" icon="lock-outline" message={t('photos.privacy')} />
      <Disclaimer />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { paddingHorizontal: SPACING.gutter - HALF_GAP },
  cell: { padding: HALF_GAP },
  footnotes: { gap: SPACING.small },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
