// Import has two steps, so that a form can preview the file and a cancelled form leaves nothing behind.
import { MAX_LENGTHS } from '../constants/limits';
import {
  assertFileFits,
  assertWithinSizeLimit,
  removeRecord,
  updateRecords,
  type Diary,
  type DiaryDocument,
} from '../diary';
import type { FileSystem, PickedFile, Services } from '../services';
import { createTemporaryDirectory, discardPath } from '../utils/temporaryFiles';
import type { DiaryStore } from './DiaryStore';
import { createFilePath } from './files';
import { detectFileType } from './fileType';

/** An A4 page at about 210 dots per inch, at which small print stays legible. */
const MAX_EDGE_PIXELS = 2500;
const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg' } as const;

export type FileImportFailure = 'unsupportedType' | 'undecodableImage' | 'storageFull';

export class FileImportError extends Error {
  constructor(readonly reason: FileImportFailure) {
    super(`File import refused: ${reason}`);
    this.name = 'FileImportError';
  }
}

/** A checked temporary file. The caller passes it to `discardPreparedFile` when the form closes. */
export interface PreparedFile {
  /** Absolute, for a preview. */
  path: string;
  mimeType: keyof typeof EXTENSIONS;
  sizeBytes: number;
  /** The picked file's name without its extension, or null for a camera or library image. */
  suggestedTitle: string | null;
}

/** The fields of a record that describe its file. */
export type FileFields = Pick<DiaryDocument, 'filePath' | 'mimeType' | 'sizeBytes'>;

type ImportServices = Pick<Services, 'fileSystem' | 'imageEncoder'>;

async function assertFreeBytes(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  if ((await fileSystem.getFreeBytes()) < requiredBytes) {
    throw new FileImportError('storageFull');
  }
}

function suggestTitle({ name }: PickedFile): string | null {
  const baseName = name?.replace(/\.(pdf|jpe?g|png|hei[cf])$/i, '').trim();
  return baseName?.slice(0, MAX_LENGTHS.title) || null;
}

async function encodeImage({ fileSystem, imageEncoder }: ImportServices, path: string): Promise<string> {
  await assertFreeBytes(fileSystem, await fileSystem.getSize(path));
  return imageEncoder.encodeJpeg(path, MAX_EDGE_PIXELS).catch(() => {
    throw new FileImportError('undecodableImage');
  });
}

/**
 * Checks `pickedFile` by its content, re-encodes an image, and removes the picked copy whatever the outcome.
 * A `photo` must be an image. Rejects with `FileImportError`, `SizeLimitError` or the platform's error.
 */
export async function prepareFile(
  services: ImportServices,
  pickedFile: PickedFile,
  kind: 'document' | 'photo',
): Promise<PreparedFile> {
  const { fileSystem } = services;
  let sourcePath = pickedFile.path;
  try {
    const fileType = await detectFileType(fileSystem, pickedFile.path);
    if (fileType === 'image') {
      sourcePath = await encodeImage(services, pickedFile.path);
    } else if (fileType !== 'pdf' || kind === 'photo') {
      throw new FileImportError('unsupportedType');
    }
    const sizeBytes = await fileSystem.getSize(sourcePath);
    assertWithinSizeLimit('file', sizeBytes);
    await assertFreeBytes(fileSystem, sizeBytes);

    const mimeType = fileType === 'pdf' ? 'application/pdf' : 'image/jpeg';
    const path = `${await createTemporaryDirectory(fileSystem)}/prepared.${EXTENSIONS[mimeType]}`;
    await fileSystem.moveFile(sourcePath, path);
    return { path, mimeType, sizeBytes, suggestedTitle: suggestTitle(pickedFile) };
  } finally {
    await discardPath(fileSystem, pickedFile.path);
    await discardPath(fileSystem, sourcePath);
  }
}

/** Never rejects. */
export function discardPreparedFile(fileSystem: FileSystem, { path }: PreparedFile): Promise<void> {
  return discardPath(fileSystem, path.slice(0, path.lastIndexOf('/')));
}

/**
 * Copies `file` in under a generated name, and commits the diary to which `saveRecord` has added its record.
 * The edits that add a record throw `LimitError` or `SizeLimitError`, before anything is copied.
 * After a rejection the diary is unchanged, and `file` can be imported again.
 */
export function importFile(
  store: DiaryStore,
  { path, mimeType, sizeBytes }: PreparedFile,
  saveRecord: (diary: Diary, fields: FileFields) => Diary,
): Promise<void> {
  const filePath = createFilePath(EXTENSIONS[mimeType]);
  return store.commit(
    (data) => {
      if (!data.diary) {
        throw new Error('A file cannot be imported while data.diary is null');
      }
      return { ...data, diary: saveRecord(data.diary, { filePath, mimeType, sizeBytes }) };
    },
    [{ sourcePath: path, filePath }],
  );
}

/** Like `importFile`, for the existing document or progress photo `recordId`. */
export function replaceRecordFile(store: DiaryStore, file: PreparedFile, recordId: string): Promise<void> {
  return importFile(store, file, (diary, fields) => {
    const { documents, progressPhotos } = diary;
    const { filePath, sizeBytes } = fields;
    const otherRecords = {
      documents: removeRecord(documents, recordId),
      progressPhotos: removeRecord(progressPhotos, recordId),
    };
    assertFileFits({ ...diary, ...otherRecords }, sizeBytes);
    return {
      ...diary,
      documents: updateRecords(documents, ({ id }) => id === recordId, fields),
      progressPhotos: updateRecords(progressPhotos, ({ id }) => id === recordId, { filePath, sizeBytes }),
    };
  });
}
