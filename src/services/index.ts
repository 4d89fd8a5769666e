import type { AdBanner, Billing } from './billing';
import type { BlurSurface, Clock, DateTimePicker, DeviceSettings, Haptics } from './device';
import type { DocumentViewer, FilePicker, ImageEncoder, ImagePicker, PdfPrinter, Sharing, ViewCapture } from './media';
import type { Reminders } from './reminders';
import type { Archiver, FileSystem, KeyValueStorage } from './storage';

export * from './billing';
export * from './device';
export * from './media';
export * from './reminders';
export * from './storage';

/** Everything that the app needs from the platform. An entry point hands it to `App`. */
export interface Services {
  clock: Clock;
  deviceSettings: DeviceSettings;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  fileSystem: FileSystem;
  archiver: Archiver;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  imageEncoder: ImageEncoder;
  documentViewer: DocumentViewer;
  sharing: Sharing;
  pdfPrinter: PdfPrinter;
  viewCapture: ViewCapture;
  reminders: Reminders;
  billing: Billing;
  AdBanner: AdBanner;
  BlurSurface: BlurSurface;
  DateTimePicker: DateTimePicker;
}
