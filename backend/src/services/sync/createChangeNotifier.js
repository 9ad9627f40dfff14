import { startChangeListener } from '../../repositories/startChangeListener.js';
import { notifyAccounts } from '../../repositories/syncAccountRepository.js';

/** Tells the subscribers of an account, in every backend process, that it has changes to pull. */
export function createChangeNotifier({ pool, databaseUrl, logger }) {
  const listenersByAccountId = new Map();
  const queuedPayloads = new Set();
  let isPublishing = false;
  let changeListener = null;

  function callListeners(payload) {
    const [accountId, senderSocketId] = payload.split(' ');
    listenersByAccountId.get(accountId)?.forEach((listener) => listener(senderSocketId));
  }

  /** Resolves after the first attempt to listen. A failed attempt is repeated in the background. */
  async function start() {
    changeListener = startChangeListener(databaseUrl, {
      onChange: callListeners,
      onListen: () => [...listenersByAccountId.keys()].forEach(callListeners),
      onError: (error) => logger.warn({ err: error }, 'The LISTEN connection failed'),
    });
    await changeListener.firstAttempt;
  }

  /** Calls `listener(senderSocketId)` after each change. The id is that given to `publish`, if any. */
  function subscribe(accountId, listener) {
    const listeners = listenersByAccountId.get(accountId) ?? new Set();
    listenersByAccountId.set(accountId, listeners.add(listener));
    return function unsubscribe() {
      listeners.delete(listener);
      if (listeners.size === 0) {
        listenersByAccountId.delete(accountId);
      }
    };
  }

  function countSubscribers(accountId) {
    return listenersByAccountId.get(accountId)?.size ?? 0;
  }

  /**
   * Call after the commit. A NOTIFY inside the transaction would hold a database-wide lock until
   * the commit is on disk. Accounts queued while one NOTIFY is in progress share the next.
   */
  async function publish(accountIds, senderSocketId) {
    for (const accountId of accountIds) {
      queuedPayloads.add(senderSocketId ? `${accountId} ${senderSocketId}` : accountId);
    }
    if (isPublishing) {
      return;
    }
    isPublishing = true;
    while (queuedPayloads.size > 0) {
      const batch = [...queuedPayloads];
      queuedPayloads.clear();
      await notifyAccounts(pool, batch).catch((error) => {
        logger.warn({ err: error }, 'NOTIFY failed; clients receive the change on their next pull');
      });
    }
    isPublishing = false;
  }

  return { start, subscribe, countSubscribers, publish, stop: () => changeListener?.stop() };
}
