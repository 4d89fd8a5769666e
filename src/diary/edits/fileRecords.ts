// Documents and progress photos share the limits on files.
import { MAX_COUNTS } from '../../constants/limits';
import { findById, removeRecord, updateRecords, upsertDatedRecord, upsertRecord } from '../datedRecords';
import type { Diary } from '../diary';
import { assertWithinLimit, assertWithinSizeLimit, LimitError } from '../LimitError';
import type { DiaryDocument, ProgressPhoto } from '../records';

/** Throws `LimitError` or `SizeLimitError` unless the diary can take one more file of `sizeBytes`. */
export function assertFileFits(diary: Diary, sizeBytes: number): void {
  const files = [...diary.documents, ...diary.progressPhotos];
  const storedBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  assertWithinLimit('files', files.length + 1);
  assertWithinSizeLimit('file', sizeBytes);
  assertWithinSizeLimit('allFiles', storedBytes + sizeBytes);
}

export function canAddDocument(diary: Diary, isPremium: boolean): boolean {
  return isPremium || diary.documents.length < MAX_COUNTS.freeDocuments;
}

/** The limits apply to adding only, so every document stays editable after a refund. */
export function saveDocument(diary: Diary, record: DiaryDocument, { isPremium }: { isPremium: boolean }): Diary {
  if (!findById(diary.documents, record.id)) {
    if (!canAddDocument(diary, isPremium)) {
      throw new LimitError('freeDocuments');
    }
    assertFileFits(diary, record.sizeBytes);
  }
  return { ...diary, documents: upsertRecord(diary.documents, record, ({ documentDate }) => documentDate) };
}

/** A prescription that refers to the document stays. */
export function deleteDocument(diary: Diary, id: string): Diary {
  return {
    ...diary,
    documents: removeRecord(diary.documents, id),
    prescriptions: updateRecords(diary.prescriptions, ({ documentId }) => documentId === id, { documentId: null }),
  };
}

export function saveProgressPhoto(diary: Diary, photo: ProgressPhoto): Diary {
  if (!findById(diary.progressPhotos, photo.id)) {
    assertFileFits(diary, photo.sizeBytes);
  }
  return { ...diary, progressPhotos: upsertDatedRecord(diary.progressPhotos, photo) };
}

export function deleteProgressPhoto(diary: Diary, id: string): Diary {
  return { ...diary, progressPhotos: removeRecord(diary.progressPhotos, id) };
}
