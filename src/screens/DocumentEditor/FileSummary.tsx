import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, DocumentThumbnail, IconButton } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles, useFormatter } from '../../hooks';
import type { PreparedFile } from '../../storage';

export function FileSummary({ file, onRemove }: { file: PreparedFile; onRemove: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  return (
    <View style={styles.summary}>
      <DocumentThumbnail path={file.path} mimeType={file.mimeType} />
      <View accessible style={styles.texts}>
        <AppText variant="bodyStrong">
          {t(file.mimeType === 'application/pdf' ? 'documents.types.pdf' : 'documents.types.image')}
        </AppText>
        <AppText variant="secondary">{formatFileSize(file.sizeBytes)}</AppText>
      </View>
      <IconButton
        icon="trash-can-outline"
        variant="plain"
        color="secondaryText"
        accessibilityLabel={t('documents.editor.removeFile')}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    paddingRight: SPACING.tiny,
    borderRadius: RADII.button,
    backgroundColor: colors.raised,
  },
  texts: { flex: 1 },
}));
