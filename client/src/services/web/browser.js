/** On the web, expo-web-browser opens a popup window and does not report a blocked one. */
export function createTabBrowser() {
  return {
    async showPage(url) {
      const tab = window.open(url, '_blank');
      if (tab === null) {
        return { isBlocked: true };
      }
      tab.opener = null;
      await new Promise((resolve) => window.addEventListener('focus', resolve, { once: true }));
      return { isBlocked: false };
    },
  };
}
