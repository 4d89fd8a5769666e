import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { AddButton, Button, EmptyState, Screen, ScrollScreen, SectionHeader, TabHeader } from '../../components';
import { SPACING } from '../../constants/theme';
import { canAddDocument, DOCUMENT_CATEGORIES, getPrescriptionStatuses, type DiaryDocument } from '../../diary';
import { useContentPadding, useDiary, useIsPremium, useToday } from '../../hooks';
import { DocumentCard } from './DocumentCard';
import { FreeAllowance } from './FreeAllowance';

/** Returns a section for each category in use, newest document first. */
function groupByCategory(documents: readonly DiaryDocument[]) {
  return DOCUMENT_CATEGORIES.map((key) => ({
    key,
    data: documents.filter(({ category }) => category === key).reverse(),
  })).filter(({ data }) => data.length > 0);
}

export function Documents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();
  const isPremium = useIsPremium();
  const contentPadding = useContentPadding({ hasAddButton: true });
  const { documents } = diary;

  const sections = useMemo(() => groupByCategory(documents), [documents]);
  const statusesByDocumentId = useMemo(
    () => new Map(getPrescriptionStatuses(diary, today).map((status) => [status.prescription.documentId, status])),
    [diary, today],
  );

  function addDocument() {
    if (canAddDocument(diary, isPremium)) {
      navigation.navigate('DocumentEditor');
    } else {
      navigation.navigate('Paywall', { destination: 'DocumentEditor' });
    }
  }

  const header = <TabHeader title={t('common.tabs.documents')} />;
  if (documents.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState icon="folder-outline" title={t('documents.empty.title')} hint={t('documents.empty.hint')}>
          <Button label={t('documents.add')} icon="plus" onPress={addDocument} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={isPremium ? null : <FreeAllowance documentCount={documents.length} />}
        ListHeaderComponentStyle={styles.item}
        renderSectionHeader={({ section }) => (
          <View style={styles.item}>
            <SectionHeader title={t(`documents.sections.${section.key}`)} />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <DocumentCard record={item} prescriptionStatus={statusesByDocumentId.get(item.id)} />
          </View>
        )}
      />
      <AddButton accessibilityLabel={t('documents.add')} onPress={addDocument} />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.gap } });
