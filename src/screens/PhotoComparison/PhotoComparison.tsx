import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { AppText, Disclaimer, ScrollScreen, StackHeader } from '../../components';
import { useDiary } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { BlendedPhotos } from './BlendedPhotos';
import { BlendSlider, INITIAL_BLEND } from './BlendSlider';
import { describeInterval } from './describeInterval';

export function PhotoComparison({ route }: ScreenProps<'PhotoComparison'>) {
  const { t } = useTranslation();
  const [before, after] = useDiary().progressPhotos.filter(({ id }) => route.params.photoIds.includes(id));
  const blend = useSharedValue(INITIAL_BLEND);

  if (!before || !after) {
    return null;
  }
  return (
    <ScrollScreen header={<StackHeader title={describeInterval(t, before.date, after.date)} />}>
      <BlendedPhotos before={before} after={after} blend={blend} />
      <BlendSlider before={before} after={after} blend={blend} />
      <AppText variant="secondary" isCentered>
        {t('photos.comparison.alignmentHint')}
      </AppText>
      <Disclaimer />
    </ScrollScreen>
  );
}
