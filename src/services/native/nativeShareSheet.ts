import Share from 'react-native-share';

import type { ShareSheet } from '../device/ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareFile({ filePath, mimeType }) {
    await Share.open({ url: createFileUrl(filePath), type: mimeType, failOnCancel: false });
  },
};

/** Both platforms parse the URL, so an unescaped `#`, `?` or `%` in a file name breaks the path. */
function createFileUrl(filePath: string): string {
  return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}
