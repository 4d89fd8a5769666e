import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton, ScrollScreen, TabHeader } from '../../components';
import { useDiary, useFormatter, useIsLargeText, useIsPremium, useToday } from '../../hooks';
import { AdSlot } from './AdSlot';
import { LightTiles } from './LightTiles';
import { ReadinessCard } from './ReadinessCard';
import { Recommendations } from './Recommendations';
import { RecordLinks } from './RecordLinks';
import { SevenDayRow } from './SevenDayRow';
import { TodayAction } from './TodayAction';

/** On a shorter screen, the readiness card would push "Log today" behind the tab bar. */
const MIN_HEIGHT_FOR_READINESS_FIRST = 640;

export function Dashboard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const isPremium = useIsPremium();
  const isDiaryEmpty = useDiary().dayEntries.length === 0;
  const isLargeText = useIsLargeText();
  const isScreenShort = useWindowDimensions().height < MIN_HEIGHT_FOR_READINESS_FIRST;
  const isActionFirst = isDiaryEmpty || isLargeText || isScreenShort;

  const settingsButton = (
    <IconButton
      icon="cog-outline"
      accessibilityLabel={t('dashboard.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <ScrollScreen
      header={
        <TabHeader title={t('common.tabs.today')} overline={formatDate(today, 'weekdayLong')} action={settingsButton} />
      }
    >
      <SevenDayRow />
      {isActionFirst && <TodayAction />}
      <ReadinessCard />
      {!isActionFirst && <TodayAction />}
      <LightTiles />
      <Recommendations />
      <RecordLinks />
      {!isPremium && <AdSlot />}
    </ScrollScreen>
  );
}
