import { clipboard } from '../device/clipboard.js';

function ignoreCancellation(error) {
  if (error.name !== 'AbortError') {
    throw error;
  }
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
