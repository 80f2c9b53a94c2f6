import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../../types/services';
import { deleteIfPresent } from './deleteIfPresent';

/** The FileProvider of react-native-share covers the cache directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

export const shareSheet: ShareSheet = {
  async shareUrl(url) {
    await Share.open({ url, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, content, encoding }) {
    // On Android the receiving app reads the file after `Share.open` resolves, so each call
    // deletes the previous call's file instead of its own.
    await deleteIfPresent(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    const path = `${SHARE_DIRECTORY}/${fileName}`;
    await writeFile(path, content, encoding);
    await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
  },
};
