import type { ViewCapture } from '../../src/services';

/** A file outside the app's sandbox. */
export interface ExternalFile {
  name: string;
  base64: string;
}

export interface ExportedFile extends ExternalFile {
  mimeType: string;
}

export type PickerSource = 'document' | 'backup' | 'camera' | 'library';

/** The part of the media services that differs between Jest and the browser. Content is base64. */
export interface MediaHost extends ViewCapture {
  /** Resolves with null when the user cancels. */
  chooseFile(source: PickerSource): Promise<ExternalFile | null>;
  exportFile(file: ExportedFile): void;
  displayPdf(file: ExportedFile): void;
  encodeJpeg(base64: string, maxEdgePixels: number): Promise<string>;
  printHtml(html: string): Promise<string>;
}

const BLANK_PDF = btoa(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources <<>>>> endobj
trailer <</Root 1 0 R /Size 4>>
%%EOF
`);

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** A host without a browser. Pickers take files from `pickQueue`, and an empty queue cancels. */
export function createHeadlessMediaHost(pickQueue: ExternalFile[]): MediaHost {
  return {
    chooseFile: async () => pickQueue.shift() ?? null,
    exportFile: () => undefined,
    displayPdf: () => undefined,
    encodeJpeg: async (base64) => base64,
    printHtml: async () => BLANK_PDF,
    capturePng: async () => ONE_PIXEL_PNG,
  };
}
