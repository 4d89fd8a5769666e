import Share from 'react-native-share';
import type { Sharing } from '../media';
import { toFileUri } from './fileUri';

export const sharing: Sharing = {
  async shareFiles(files) {
    const urls = files.map(({ path }) => toFileUri(path));
    await Share.open({
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      // The library widens the type when the other files differ.
      type: files[0]?.mimeType,
      failOnCancel: false,
    });
  },
};
