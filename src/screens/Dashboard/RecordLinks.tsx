import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, ReportRow, SectionHeader } from '../../components';
import { useOpenPremiumScreen } from '../../navigation/useOpenPremiumScreen';

export function RecordLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPremiumScreen = useOpenPremiumScreen();
  return (
    <>
      <SectionHeader title={t('dashboard.links.heading')} />
      <ListGroup>
        <ListRow
          icon="scale-bathroom"
          tone="accent"
          title={t('dashboard.links.weight')}
          onPress={() => navigation.navigate('Weight')}
        />
        <ListRow
          icon="ruler-square"
          tone="teal"
          title={t('weight.measurements.title')}
          onPress={() => navigation.navigate('Measurements')}
        />
        <ReportRow onPress={() => openPremiumScreen('Report')} />
      </ListGroup>
    </>
  );
}
