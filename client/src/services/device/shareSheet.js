import { Share } from 'react-native';

/** `shareText` resolves to how the text left the app: 'shared' or 'copied'. */
export function createDeviceShareSheet() {
  return {
    async shareText(text) {
      await Share.share({ message: text });
      return 'shared';
    },
  };
}
