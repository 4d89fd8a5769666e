import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  DocumentThumbnail,
  IconButton,
  PrescriptionProgress,
  SwipeToDelete,
  Touchable,
} from '../../components';
import { SIZES, SPACING } from '../../constants/theme';
import type { DiaryDocument, PrescriptionStatus } from '../../diary';
import { useFormatter, useIsFileMissing, useIsLargeText, useIsPremium, useStoredPath } from '../../hooks';
import { DocumentMenu } from './DocumentMenu';
import { useDocumentActions } from './useDocumentActions';

/** Keeps a word such as "Lymphdrainage" on one line beside the menu button. */
const MAX_FONT_SCALE = 1.7;

interface DocumentCardProps {
  record: DiaryDocument;
  /** The prescription that refers to this document. */
  prescriptionStatus?: PrescriptionStatus;
}

export const DocumentCard = memo(function DocumentCardContent({ record, prescriptionStatus }: DocumentCardProps) {
  const { title, category, documentDate, filePath, mimeType } = record;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isPremium = useIsPremium();
  const isLargeText = useIsLargeText();
  const path = useStoredPath(filePath);
  const isFileMissing = useIsFileMissing(filePath);
  const actions = useDocumentActions(record);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <SwipeToDelete onDelete={actions.requestDeletion}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Touchable onPress={actions.openDocument} style={styles.summary}>
            {!isLargeText && <DocumentThumbnail path={path} mimeType={mimeType} isMissing={isFileMissing} />}
            <View style={styles.texts}>
              <AppText variant="bodyStrong" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {title}
              </AppText>
              <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {formatDate(documentDate, 'long')} ·{'\u00a0'}
                {t(mimeType === 'application/pdf' ? 'documents.types.pdf' : 'documents.types.image')}
              </AppText>
              {isFileMissing && (
                <AppText variant="label" color="amber">
                  {t('documents.missing.label')}
                </AppText>
              )}
            </View>
          </Touchable>
          <View style={styles.menuButton}>
            <IconButton
              icon="dots-vertical"
              variant="plain"
              color="secondaryText"
              accessibilityLabel={t('documents.options', { title })}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        </View>
        {isPremium && prescriptionStatus && (
          <View style={styles.progress}>
            <PrescriptionProgress status={prescriptionStatus} />
          </View>
        )}
      </Card>
      {isMenuOpen && (
        <DocumentMenu
          title={title}
          actions={actions}
          isFileMissing={isFileMissing}
          canTrack={isPremium && category === 'prescription' && !prescriptionStatus}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: { justifyContent: 'center' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    paddingRight: SIZES.touchTarget + SPACING.tiny,
  },
  texts: { flex: 1, gap: 2 },
  menuButton: { position: 'absolute', right: SPACING.tiny },
  progress: { padding: SPACING.gap, paddingTop: SPACING.tiny },
});
