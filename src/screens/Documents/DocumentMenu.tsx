import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, ListRow } from '../../components';
import { SPACING } from '../../constants/theme';
import type { DocumentActions } from './useDocumentActions';

interface DocumentMenuProps {
  title: string;
  actions: DocumentActions;
  isFileMissing: boolean;
  canTrack: boolean;
  onClose: () => void;
}

export function DocumentMenu({ title, actions, isFileMissing, canTrack, onClose }: DocumentMenuProps) {
  const { t } = useTranslation();

  function createRowProps(action: () => unknown) {
    return {
      accessory: false,
      onPress() {
        onClose();
        action();
      },
    };
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {isFileMissing ? (
          <ListRow icon="paperclip" title={t('documents.missing.attach')} {...createRowProps(actions.openDocument)} />
        ) : (
          <ListRow icon="share-variant-outline" title={t('common.share')} {...createRowProps(actions.shareDocument)} />
        )}
        <ListRow icon="pencil-outline" title={t('common.edit')} {...createRowProps(actions.editDocument)} />
        {canTrack && (
          <ListRow
            icon="water-outline"
            title={t('documents.tracking.confirm')}
            {...createRowProps(actions.trackPrescription)}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          tone="red"
          title={t('common.delete')}
          {...createRowProps(actions.requestDeletion)}
        />
      </View>
    </BottomSheet>
  );
}

// A `ListRow` has its own horizontal padding.
const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.gutter } });
