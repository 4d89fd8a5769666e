import { Platform } from 'react-native';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { ImagePicker, ImagePickResult } from '../media';
import { toFilePath } from './fileUri';
import { discardLeftovers, IMPORT_FILE_NAME, moveToTemporaryDirectory } from './libraryOutput';

/**
 * No size or quality is set. `ImageEncoder` scales every import, and the picker's own scaling would compress twice
 * and, on Android, decode the full bitmap.
 */
const PICKER_OPTIONS = { mediaType: 'photo', presentationStyle: 'fullScreen' } as const;

async function toPickResult({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): Promise<ImagePickResult> {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`Image picker returned no asset: ${errorMessage ?? errorCode}`);
  }
  const path = await moveToTemporaryDirectory(toFilePath(uri), IMPORT_FILE_NAME);
  return { status: 'picked', file: { path, name: null } };
}

async function receiveImage(response: Promise<ImagePickerResponse>): Promise<ImagePickResult> {
  try {
    return await toPickResult(await response);
  } finally {
    await discardLeftovers('imagePicker');
  }
}

export const imagePicker: ImagePicker = {
  async takePhoto() {
    // iOS would show a black camera after a denial. Android delegates to the camera app and needs no permission.
    if (Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission !== RESULTS.GRANTED) {
        return { status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' };
      }
    }
    return receiveImage(launchCamera({ ...PICKER_OPTIONS, saveToPhotos: false }));
  },

  /** The system's photo picker needs no permission on either platform. */
  pickPhoto() {
    return receiveImage(launchImageLibrary({ ...PICKER_OPTIONS, assetRepresentationMode: 'compatible' }));
  },
};
