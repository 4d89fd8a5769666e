import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListGroup, ListRow, PrescriptionProgress, SwipeToDelete, Touchable } from '../../components';
import { SPACING } from '../../constants/theme';
import { findById, type DiaryDocument, type PrescriptionStatus } from '../../diary';
import { useDiary, useFormatter, useIsLargeText, useToday } from '../../hooks';
import { useDocumentActions } from '../Documents/useDocumentActions';
import { useDeletePrescription } from '../PrescriptionEditor';
import { LinkedSessions } from './LinkedSessions';

export function PrescriptionCard({ status, isCurrent }: { status: PrescriptionStatus; isCurrent: boolean }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const requestDeletion = useDeletePrescription();
  const { id, documentId, issuedDate, validUntil, unitsPrescribed } = status.prescription;
  const linkedDocument = findById(useDiary().documents, documentId);

  return (
    <SwipeToDelete onDelete={() => requestDeletion(id)}>
      <ListGroup>
        <Touchable
          accessibilityHint={t('prescriptions.editor.editTitle')}
          onPress={() => navigation.navigate('PrescriptionEditor', { prescriptionId: id })}
          style={styles.summary}
        >
          <View style={styles.header}>
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{t('prescriptions.cardTitle', { count: unitsPrescribed })}</AppText>
              <AppText variant="secondary">{formatDateRange({ start: issuedDate, end: validUntil }, today)}</AppText>
            </View>
            {!isLargeText && <Icon name="pencil-outline" size={20} color="secondaryText" />}
          </View>
          <PrescriptionProgress status={status} />
        </Touchable>
        {status.sessions.length > 0 && <LinkedSessions sessions={status.sessions} isInitiallyExpanded={isCurrent} />}
        {linkedDocument && <DocumentRow record={linkedDocument} />}
      </ListGroup>
    </SwipeToDelete>
  );
}

function DocumentRow({ record }: { record: DiaryDocument }) {
  const { openDocument } = useDocumentActions(record);
  return <ListRow icon="file-document-outline" tone="accent" title={record.title} onPress={openDocument} />;
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gap, padding: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
