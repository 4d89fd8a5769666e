import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ChipField,
  DateField,
  FileImage,
  FileSourcePicker,
  IconButton,
  Notice,
  ReplacementFilePicker,
  SheetScreen,
  StoredImage,
} from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { BODY_ZONES, type ProgressPhoto } from '../../diary';
import { useDiary, useIsFileMissing, useRetainedRecord, type FileSelection } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { usePhotoForm } from './usePhotoForm';

export function PhotoEditor({ route }: ScreenProps<'PhotoEditor'>) {
  const { t } = useTranslation();
  const photo = useRetainedRecord(useDiary().progressPhotos, route.params?.photoId);
  const { form, selection, submitForm, requestDeletion } = usePhotoForm(photo);
  const { control, formState } = form;

  return (
    <SheetScreen
      title={t(photo ? 'photos.editor.editTitle' : 'photos.add')}
      isSaving={formState.isSubmitting}
      onSave={submitForm}
    >
      {photo ? <SavedPhoto photo={photo} /> : <NewPhoto selection={selection} isSubmitted={formState.isSubmitted} />}
      <DateField control={control} name="date" label={t('common.date')} />
      <ChipField
        control={control}
        name="zone"
        label={t('photos.editor.zone')}
        isOptional
        options={BODY_ZONES}
        getLabel={(zone) => t(`record.bodyZone.${zone}`)}
      />
      {photo && (
        <Button label={t('photos.deletion.action')} variant="destructive" onPress={() => requestDeletion(photo.id)} />
      )}
    </SheetScreen>
  );
}

function NewPhoto({ selection, isSubmitted }: { selection: FileSelection; isSubmitted: boolean }) {
  const { t } = useTranslation();
  if (!selection.file) {
    return (
      <View style={styles.column}>
        <FileSourcePicker selection={selection} error={isSubmitted ? t('photos.editor.photoRequired') : undefined} />
        <AppText variant="caption">{t('photos.editor.tip')}</AppText>
      </View>
    );
  }
  return (
    <View>
      <FileImage path={selection.file.path} resizeMode="contain" style={styles.preview} />
      <View style={styles.removeButton}>
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={t('photos.editor.removePhoto')}
          onPress={selection.clearFile}
        />
      </View>
    </View>
  );
}

function SavedPhoto({ photo }: { photo: ProgressPhoto }) {
  const { t } = useTranslation();
  const isFileMissing = useIsFileMissing(photo.filePath);
  if (!isFileMissing) {
    return <StoredImage filePath={photo.filePath} resizeMode="contain" style={styles.preview} />;
  }
  return (
    <View style={styles.column}>
      <Notice
        tone="amber"
        icon="image-off-outline"
        title={t('documents.missing.title')}
        message={t('documents.missing.hint')}
      />
      <ReplacementFilePicker kind="photo" recordId={photo.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.small },
  preview: { height: 220, borderRadius: RADII.button },
  removeButton: { position: 'absolute', top: SPACING.small, right: SPACING.small },
});
