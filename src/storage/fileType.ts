import type { FileSystem } from '../services';

/** Hermes provides it, but React Native's types do not declare it. */
declare function atob(base64: string): string;

/** Some scanners and mail gateways put bytes before the PDF signature. Viewers accept it within this length. */
const HEADER_BYTE_COUNT = 1024;

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG';
const HEIC_PATTERN = /^[\s\S]{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/;

/** Detects the type from the content, because names and declared types are often wrong. */
export async function detectFileType(fileSystem: FileSystem, path: string): Promise<'image' | 'zip' | 'pdf' | null> {
  const header = atob(await fileSystem.readFileHeader(path, HEADER_BYTE_COUNT));
  if (header.startsWith(JPEG_SIGNATURE) || header.startsWith(PNG_SIGNATURE) || HEIC_PATTERN.test(header)) {
    return 'image';
  }
  if (header.startsWith('PK')) {
    return 'zip';
  }
  return header.includes('%PDF-') ? 'pdf' : null;
}
