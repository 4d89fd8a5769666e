import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A temporary copy in the cache directory. The receiver removes it. Its extension does not indicate its type. */
export interface PickedFile {
  path: string;
  /** The name that the user knows the file by, or null for a camera or library image. */
  name: string | null;
}

export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' };

/** `unavailable`: the device has no camera. */
export type ImagePickResult = PickResult | { status: 'denied' } | { status: 'unavailable' };

export interface FilePicker {
  /** Offers PDF and image files. The system's filter is advisory, so the receiver checks the content. */
  pickDocument(): Promise<PickResult>;
  pickBackup(): Promise<PickResult>;
  /** Copies the file at `path`, under its own name, to a location that the user picks. */
  saveFile(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}

export interface ImagePicker {
  /** The photo is not added to the phone's gallery. */
  takePhoto(): Promise<ImagePickResult>;
  pickPhoto(): Promise<ImagePickResult>;
}

export interface ImageEncoder {
  /**
   * Re-encodes a JPEG, PNG or HEIC image as an upright JPEG without metadata, scaled down to `maxEdgePixels`.
   * `sourcePath` needs an extension, which does not have to match the content.
   * Resolves with the path of a temporary file that the caller removes. Rejects when the image cannot be decoded.
   */
  encodeJpeg(sourcePath: string, maxEdgePixels: number): Promise<string>;
}

export interface DocumentViewer {
  /** `noViewer`: no installed app can display a PDF. */
  openPdf(path: string, title: string): Promise<'opened' | 'noViewer'>;
}

export interface SharedFile {
  /** Inside the cache directory. The recipient sees its file name. */
  path: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the share sheet, and resolves when it is dismissed too. The recipient may read the files afterwards. */
  shareFiles(files: SharedFile[]): Promise<void>;
}

export interface PdfPrinter {
  /**
   * Prints `html` on white A4 pages. Resolves with the path of a temporary file that the caller removes.
   *
   * `html` needs a `<head>` element that sets `@page { size: A4; margin: 36pt }`. On both platforms the page area is
   * then 697 by 1026 CSS pixels, and wider content scales the whole document down. iOS ignores every other `@page`
   * rule, and prints backgrounds only with `-webkit-print-color-adjust: exact`.
   */
  printHtml(html: string): Promise<string>;
}

export interface ViewCapture {
  /** The view needs `collapsable={false}` and an opaque background. Resolves with the PNG as base64. */
  capturePng(view: RefObject<View | null>): Promise<string>;
}
