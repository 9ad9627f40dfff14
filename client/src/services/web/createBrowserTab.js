const LOCK_NAME = 'tallybag-database';
const TAKEOVER_CHANNEL_NAME = 'tallybag-takeover';
// After a reload, the previous page may not have released the lock yet.
const LAUNCH_TIMEOUT_MS = 700;
const TAKEOVER_TIMEOUT_MS = 5000;

function createStorageError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Resolves to whether the lock was granted within `timeoutMs`. It is held until the page unloads. */
function acquireLock(timeoutMs) {
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(timeoutMs) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

async function assertStorageAvailable() {
  if (!window.isSecureContext) {
    throw createStorageError('insecure_context', 'the file system needs HTTPS or localhost');
  }
  try {
    await navigator.storage.getDirectory();
  } catch (error) {
    throw createStorageError('storage_blocked', `getDirectory failed: ${error.message}`);
  }
}

/** This browser tab. Only one tab at a time can have the SQLite file open. */
export function createBrowserTab() {
  let hasLock = false;
  let isReleased = false;
  let openedDatabase = null;
  const reload = () => window.location.reload();

  // This listener precedes those that ask about unsaved input, which would block a takeover.
  window.addEventListener('beforeunload', (event) => {
    if (isReleased) {
      event.stopImmediatePropagation();
    }
  });

  // A tab that could not open its database holds the lock too, and must also release it.
  new BroadcastChannel(TAKEOVER_CHANNEL_NAME).onmessage = async () => {
    if (!hasLock) {
      return;
    }
    isReleased = true;
    try {
      await openedDatabase?.close();
    } finally {
      // Only unloading ends the SQLite worker, which keeps the file handles after `close`.
      reload();
    }
  };

  return {
    reload,
    getPath: () => window.location.pathname,

    /**
     * Rejects with the code 'insecure_context', 'storage_blocked' or 'open_elsewhere' if this tab
     * cannot have the file.
     */
    async lockDatabase() {
      await assertStorageAvailable();
      hasLock ||= await acquireLock(LAUNCH_TIMEOUT_MS);
      if (!hasLock) {
        throw createStorageError('open_elsewhere', `another tab holds the lock ${LOCK_NAME}`);
      }
      // Without this permission the browser may evict the file when the disk is nearly full.
      navigator.storage.persist();
    },

    /** Makes a takeover by another tab finish the writes of `database` before this tab reloads. */
    releaseOnTakeover(database) {
      openedDatabase = database;
    },

    /** Asks the tab that has the file to release it. Resolves to whether this tab got the lock. */
    async takeOver() {
      const lockPromise = acquireLock(TAKEOVER_TIMEOUT_MS);
      const channel = new BroadcastChannel(TAKEOVER_CHANNEL_NAME);
      channel.postMessage(null);
      channel.close();
      hasLock = await lockPromise;
      return hasLock;
    },
  };
}
