import { drawGarmentLabel, drawSilhouette } from '../../dev/sampleDiary/images';
import type { TestFile } from './AppDriver';

export const PDF_FILE: TestFile = { name: 'Arztbrief März (1).PDF', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') };
export const SCAN_FILE: TestFile = { name: 'scan.png', buffer: Buffer.from(drawGarmentLabel(), 'base64') };

export function createPhotoFile(width: number, height: number): TestFile {
  return { name: 'photo.png', buffer: Buffer.from(drawSilhouette(width, height, 1, [222, 216, 206]), 'base64') };
}
