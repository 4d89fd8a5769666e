import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageEncoder } from '../media';
import { toFileUri } from './fileUri';
import { moveToTemporaryDirectory } from './libraryOutput';

/** Keeps the small print of a photographed letter legible. */
const JPEG_QUALITY = 85;
/** In addition to the EXIF orientation, which the library always applies. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. iOS resolves any other value against the documents directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourcePath, maxEdgePixels) {
    const { path } = await ImageResizer.createResizedImage(
      toFileUri(sourcePath),
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return moveToTemporaryDirectory(path, 'image.jpg');
  },
};
