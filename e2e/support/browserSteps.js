/** Reloads `page` without the origin's file system, as in a Firefox or Safari private window. */
export async function blockStorage(page) {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await page.reload();
}
