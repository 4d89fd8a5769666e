import type { DeviceSettings, FileSystem, PdfPrinter } from '../services';

export interface ExportServices {
  deviceSettings: Pick<DeviceSettings, 'getLocale'>;
  fileSystem: FileSystem;
}

export interface PdfServices extends ExportServices {
  pdfPrinter: PdfPrinter;
}
