/** Reloads `page` without the origin's file system, as in a Firefox or Safari private window. */
export async function blockStorage(page) {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await page.reload();
}

/** Presses the browser's Back button. `page.goBack` would wait for a navigation that is cancelled. */
export async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}
