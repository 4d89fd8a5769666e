import { useTranslation } from 'react-i18next';
import { useFileSelection, useFileTask, useStore, type FileKind } from '../../hooks';
import { replaceRecordFile } from '../../storage';
import { FileSourcePicker } from './FileSourcePicker';

/** Attaches the picked file at once to the document or photo `recordId`, whose own file is missing. */
export function ReplacementFilePicker({ kind, recordId }: { kind: FileKind; recordId: string }) {
  const { t } = useTranslation();
  const store = useStore();
  const runFileTask = useFileTask();
  const selection = useFileSelection(kind);
  return (
    <FileSourcePicker
      selection={selection}
      onSelect={(file) => runFileTask(() => replaceRecordFile(store, file, recordId), t('documents.missing.attached'))}
    />
  );
}
