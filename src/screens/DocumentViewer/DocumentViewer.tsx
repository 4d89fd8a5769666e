import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Button, EmptyState, IconButton, ReplacementFilePicker, Screen, StackHeader } from '../../components';
import { SPACING } from '../../constants/theme';
import type { DiaryDocument } from '../../diary';
import { useBottomInset, useDiary, useFormatter, useIsFileMissing, useRetainedRecord } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useDocumentActions } from '../Documents/useDocumentActions';
import { ZoomableImage } from './ZoomableImage';

export function DocumentViewer({ route }: ScreenProps<'DocumentViewer'>) {
  const record = useRetainedRecord(useDiary().documents, route.params.documentId);
  return record ? <DocumentDetails record={record} /> : null;
}

function DocumentDetails({ record }: { record: DiaryDocument }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const bottomInset = useBottomInset();
  const isFileMissing = useIsFileMissing(record.filePath);
  const actions = useDocumentActions(record);
  const isImage = record.mimeType !== 'application/pdf';

  async function handleDelete() {
    if (await actions.requestDeletion()) {
      navigation.goBack();
    }
  }

  return (
    <Screen header={<StackHeader title={record.title} />}>
      {isFileMissing && <MissingFile documentId={record.id} />}
      {!isFileMissing && isImage && <ZoomableImage filePath={record.filePath} accessibilityLabel={record.title} />}
      {!isFileMissing && !isImage && <PdfCover sizeBytes={record.sizeBytes} onOpen={actions.openPdf} />}
      <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.gap }]}>
        <AppText variant="secondary" isCentered maxFontSizeMultiplier={1.5}>
          {t(`record.documentCategory.${record.category}`)} · {formatDate(record.documentDate, 'long')}
        </AppText>
        <View style={styles.actions}>
          <IconButton icon="pencil-outline" accessibilityLabel={t('common.edit')} onPress={actions.editDocument} />
          <Button
            label={t('common.share')}
            icon="share-variant-outline"
            variant={isImage ? 'primary' : 'secondary'}
            isDisabled={isFileMissing}
            onPress={actions.shareDocument}
            style={styles.flexible}
          />
          <IconButton
            icon="trash-can-outline"
            color="red"
            accessibilityLabel={t('common.delete')}
            onPress={handleDelete}
          />
        </View>
      </View>
    </Screen>
  );
}

function PdfCover({ sizeBytes, onOpen }: { sizeBytes: number; onOpen: () => void }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <EmptyState
        icon="file-document-outline"
        title={`${t('documents.types.pdf')} · ${formatFileSize(sizeBytes)}`}
        hint={t('documents.pdf.hint')}
      >
        <Button label={t('documents.pdf.open')} onPress={onOpen} />
      </EmptyState>
    </ScrollView>
  );
}

function MissingFile({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <View>
        <EmptyState
          icon="file-alert-outline"
          tone="amber"
          title={t('documents.missing.title')}
          hint={t('documents.missing.hint')}
        />
      </View>
      <ReplacementFilePicker kind="document" recordId={documentId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter, paddingTop: 0 },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  flexible: { flex: 1 },
});
