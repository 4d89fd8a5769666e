import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, CheckboxRow, ListGroup, SectionHeader } from '../../components';
import { MAX_BYTES } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import type { DiaryDocument } from '../../diary';
import { useDiary, useFormatter, useToast } from '../../hooks';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 25;

interface AttachmentSectionProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Lists the documents, newest first, and keeps the selection within `MAX_BYTES.reportAttachments`. */
export function AttachmentSection({ selectedIds, onChange }: AttachmentSectionProps) {
  const { t } = useTranslation();
  const { formatDate, formatFileSize } = useFormatter();
  const toast = useToast();
  const { documents } = useDiary();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const selectedBytes = documents.reduce(
    (sum, { id, sizeBytes }) => sum + (selectedIds.includes(id) ? sizeBytes : 0),
    0,
  );
  const max = formatFileSize(MAX_BYTES.reportAttachments);

  function toggleDocument({ id, sizeBytes }: DiaryDocument, isSelected: boolean) {
    if (!isSelected) {
      onChange(selectedIds.filter((selectedId) => selectedId !== id));
    } else if (selectedBytes + sizeBytes > MAX_BYTES.reportAttachments) {
      toast.showError(t('report.attachments.tooLarge', { max }));
    } else {
      onChange([...selectedIds, id]);
    }
  }

  return (
    <>
      <SectionHeader
        title={t('report.attachments.title')}
        detail={
          selectedIds.length > 0
            ? t('report.attachments.size', { size: formatFileSize(selectedBytes), max })
            : undefined
        }
      />
      {documents.length === 0 ? (
        <Card>
          <AppText variant="secondary">{t('report.attachments.none')}</AppText>
        </Card>
      ) : (
        <ListGroup>
          {documents
            .slice(-rowCount)
            .reverse()
            .map((document) => (
              <CheckboxRow
                key={document.id}
                label={document.title}
                hint={`${formatDate(document.documentDate, 'medium')} · ${formatFileSize(document.sizeBytes)}`}
                value={selectedIds.includes(document.id)}
                onChange={(isSelected) => toggleDocument(document, isSelected)}
                style={styles.row}
              />
            ))}
          {documents.length > rowCount && (
            <Button
              label={t('report.attachments.showMore')}
              variant="text"
              onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
});
