import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  AddButton,
  AppText,
  Button,
  Disclaimer,
  EmptyState,
  FindingHeader,
  Screen,
  ScrollScreen,
  StackHeader,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { useContentPadding } from '../../hooks';
import { PrescriptionCard } from './PrescriptionCard';
import { usePrescriptions } from './usePrescriptions';

export function Prescriptions() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const contentPadding = useContentPadding({ hasAddButton: true });
  const { statuses, current, finding } = usePrescriptions();
  const header = <StackHeader title={t('insights.analyses.Prescriptions.name')} />;
  const addPrescription = () => navigation.navigate('PrescriptionEditor');

  if (!current) {
    return (
      <ScrollScreen header={header}>
        <EmptyState icon="clipboard-text-outline" title={finding.title} hint={finding.detail}>
          <Button label={t('prescriptions.add')} onPress={addPrescription} />
        </EmptyState>
        <Disclaimer />
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      <FlatList
        data={statuses}
        keyExtractor={({ prescription }) => prescription.id}
        renderItem={({ item }) => <PrescriptionCard status={item} isCurrent={item === current} />}
        initialNumToRender={5}
        ListHeaderComponent={<FindingHeader {...finding} />}
        ListFooterComponent={
          <>
            <AppText variant="secondary">{t('prescriptions.linkingHint')}</AppText>
            <Disclaimer />
          </>
        }
        ListFooterComponentStyle={styles.column}
        contentContainerStyle={[styles.column, contentPadding]}
      />
      <AddButton accessibilityLabel={t('prescriptions.add')} onPress={addPrescription} />
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.gap } });
