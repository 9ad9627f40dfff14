import { parseBackup } from '@tallybag/common/core';
import { isDownloadNeeded, resetDownload, storeDownload } from '../database/account/download.js';
import { getIsSyncEnabled } from '../sync/syncSetting.js';

/**
 * Without Pro an account does not sync, so its records come from its export: once after each
 * sign-in, and once after each lapse.
 */
export function createAccountDownloader({ apiClient, database }, { sessionStore, syncEngine }) {
  async function downloadRecords(accountId, token) {
    sessionStore.setActivity({ isDownloading: true });
    try {
      const backup = await parseBackup(await apiClient.auth.exportAccount(token));
      await sessionStore.update(async () => {
        if (sessionStore.getToken() === token) {
          await storeDownload(database, { accountId, backup });
        }
      });
      // The engine learns which of these lists are shared.
      if (backup.lists.length > 0) {
        await syncEngine.syncNow();
      }
    } catch (error) {
      // The response is read as text, so `error.code` is not the backend's.
      if (error.status !== 413) {
        throw error;
      }
      sessionStore.setActivity({ oversizedExportToken: token });
    } finally {
      sessionStore.setActivity({ isDownloading: false });
    }
  }

  /** Call when the backend has just confirmed the stored entitlement. */
  return async function downloadIfNeeded() {
    const { account, entitlement } = sessionStore.getState();
    const token = sessionStore.getToken();
    if (account === null) {
      return;
    }
    if (entitlement.isPro) {
      await resetDownload(database);
      return;
    }
    const isNeeded =
      (await isDownloadNeeded(database, account.id)) && (await getIsSyncEnabled(database));
    const { isDownloading, isExportTooLarge } = sessionStore.getState();
    if (isNeeded && !isDownloading && !isExportTooLarge) {
      await downloadRecords(account.id, token);
    }
  };
}
