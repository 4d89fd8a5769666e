import type { FileEncoding, FileSystem, SharedFile } from '../services';
import { createTemporaryDirectory } from '../utils/temporaryFiles';
import type { ReportContext } from './context';

/** Characters that a file system, a mail client or a file URI treats specially, and spaces. */
const UNSAFE_CHARACTERS = /[\0- /\\:*?"<>|%#.,;&]+/g;
/** At four bytes a character, this keeps a file name below the limit of 255 bytes. */
const MAX_PART_LENGTH = 40;

interface OutputFile {
  /** Follows the patient's name in the file name. */
  label?: string;
  extension: string;
  mimeType: string;
  content: string;
  encoding: FileEncoding;
}

function sanitizePart(part: string): string {
  const characters = Array.from(part.replace(UNSAFE_CHARACTERS, ' ').trim());
  return characters.slice(0, MAX_PART_LENGTH).join('').replace(/ /g, '-');
}

/** For example `Therapy-record_Sample-Patient_2027-02-01_2027-07-31.pdf`. */
function createOutputFileName({ t, diary, summary }: ReportContext, { label = '', extension }: OutputFile): string {
  const { start, end } = summary.range;
  const parts = [t('reportDocument.fileName'), diary.profile.fullName ?? '', label, start, end];
  return `${parts.map(sanitizePart).filter(Boolean).join('_')}.${extension}`;
}

/** The file lasts until the next launch, because the receiving app reads it after the share sheet has closed. */
export async function writeOutputFile(
  fileSystem: FileSystem,
  context: ReportContext,
  file: OutputFile,
): Promise<SharedFile> {
  const path = `${await createTemporaryDirectory(fileSystem)}/${createOutputFileName(context, file)}`;
  await fileSystem.writeFile(path, file.content, file.encoding);
  return { path, mimeType: file.mimeType };
}
