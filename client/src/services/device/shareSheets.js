import { Share } from 'react-native';
import { clipboard } from './clipboard.js';

function ignoreCancellation(error) {
  if (error.name !== 'AbortError') {
    throw error;
  }
}

/** `shareText` resolves to how the text left the app: 'shared' or 'copied'. */
export function createDeviceShareSheet() {
  return {
    async shareText(text) {
      await Share.share({ message: text });
      return 'shared';
    },
  };
}

export function createBrowserShareSheet() {
  return {
    async shareText(text) {
      if (navigator.share) {
        await navigator.share({ text }).catch(ignoreCancellation);
        return 'shared';
      }
      await clipboard.writeText(text);
      return 'copied';
    },
  };
}
