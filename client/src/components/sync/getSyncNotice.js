/**
 * Returns the kind of notice that the indicator shows for a sync state, or null without pending
 * changes or errors. A paused shared list has its own notice.
 */
export function getSyncNotice({ status, isEnabled, pendingCount, rejectedRecords }) {
  if (!isEnabled || status === 'off') {
    return null;
  }
  if (status === 'needsSignIn' || status === 'needsConsent' || status === 'error') {
    return status;
  }
  if (pendingCount > 0 && status !== 'paused') {
    return status === 'offline' ? 'offline' : 'syncing';
  }
  if (rejectedRecords.length > 0) {
    return 'rejected';
  }
  return null;
}
