import { Platform } from 'react-native';
import type { Services } from '..';
import { archiver } from './archiver';
import { DateTimeDialog } from './DateTimeDialog';
import { DateTimeSheet } from './DateTimeSheet';
import { deviceSettings } from './deviceSettings';
import { documentViewer } from './documentViewer';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { imageEncoder } from './imageEncoder';
import { imagePicker } from './imagePicker';
import { keyValueStorage } from './keyValueStorage';
import { discardAllLeftovers } from './libraryOutput';
import { NativeBlurSurface } from './NativeBlurSurface';
import { createPdfPrinter } from './pdfPrinter';
import { createReminders } from './reminders';
import { sharing } from './sharing';
import { UnavailableAdBanner } from './UnavailableAdBanner';
import { unavailableBilling } from './unavailableBilling';
import { viewCapture } from './viewCapture';

/**
 * Call this once, at the top level of an entry point. It registers Notifee's background handler, which Android also
 * calls when it runs the bundle without rendering the app.
 */
export function createNativeServices(): Services {
  discardAllLeftovers();
  return {
    clock: { getNow: () => new Date() },
    deviceSettings,
    haptics,
    keyValueStorage,
    fileSystem,
    archiver,
    filePicker,
    imagePicker,
    imageEncoder,
    documentViewer,
    sharing,
    pdfPrinter: createPdfPrinter(),
    viewCapture,
    reminders: createReminders(),
    billing: unavailableBilling,
    AdBanner: UnavailableAdBanner,
    BlurSurface: NativeBlurSurface,
    DateTimePicker: Platform.OS === 'ios' ? DateTimeSheet : DateTimeDialog,
  };
}
