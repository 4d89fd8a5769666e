import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../media';

export const viewCapture: ViewCapture = {
  /** Base64, because on Android the default result is a file that may be written to external storage. */
  capturePng: (view) => captureRef(view, { format: 'png', result: 'base64' }),
};
