import {
  areRecordsEqual,
  initializeRecord,
  isPrivateRecord,
  LIST_CONTENT_TYPES,
  mergeRecords,
  pickFields,
  RECORD_DEFINITIONS,
} from '@tallybag/common';
import { getStoredType } from '../../repositories/recordRepository.js';
import { createRecordQuota } from './createRecordQuota.js';

function getRecordKey(record) {
  return `${record.scopeId} ${getStoredType(record)} ${record.id}`;
}

/** Compares with the pushed `input`, because validation may have normalized its values. */
function isStoredAsSent(storedRecord, input) {
  const { id, deletedAt = null, values = {}, timestamps = {} } = input;
  return id === storedRecord.id && areRecordsEqual(storedRecord, { deletedAt, values, timestamps });
}

export function isListDeletion({ type, deletedAt }) {
  return type === 'list' && deletedAt !== null;
}

/** Returns the code with which to reject `record`, or null if `accountId` may write it. */
function checkAccess(record, { accountId, scope, accounts }) {
  if (scope?.ownerId === accountId) {
    return accounts.get(accountId).isPro ? null : 'pro_required';
  }
  if (!scope?.guestIds.includes(accountId)) {
    // The answer is the same for another account's list and for one that does not exist.
    return accounts.get(accountId).isPro ? 'forbidden' : 'pro_required';
  }
  if (!accounts.get(scope.ownerId).isPro) {
    return 'owner_not_pro';
  }
  return isListDeletion(record) ? 'owner_only' : null;
}

function omitOwnerOnlyFields(record) {
  const { ownerOnlyFields } = RECORD_DEFINITIONS[record.type];
  const fields = Object.keys(record.values).filter((field) => !ownerOnlyFields.includes(field));
  return {
    ...record,
    values: pickFields(record.values, fields),
    timestamps: pickFields(record.timestamps, fields),
  };
}

/**
 * Decides what a push of `entries`, each `{ index, input, record }`, writes and rejects. `scopes`
 * and `accounts` are the result of `lockRecords`.
 */
export function planPush({ accountId, entries, storedRecords, scopes, accounts }) {
  const privateScope = { id: accountId, ownerId: accountId, guestIds: [], isDeleted: false };
  const recordsByKey = new Map(storedRecords.map((record) => [getRecordKey(record), record]));
  const writesByKey = new Map();
  const quota = createRecordQuota({ accountId, accounts });
  const memberIds = new Set();
  const deletedScopeIds = new Set();

  /** Returns a rejection code, or null if the record is acknowledged. */
  function planRecord({ input, record: pushedRecord }) {
    const scope = isPrivateRecord(pushedRecord) ? privateScope : scopes.get(pushedRecord.scopeId);
    const accessCode = checkAccess(pushedRecord, { accountId, scope, accounts });
    if (accessCode !== null) {
      return accessCode;
    }
    if (LIST_CONTENT_TYPES.includes(pushedRecord.type) && scope.isDeleted) {
      return null;
    }

    const { ownerId } = scope;
    const record = ownerId === accountId ? pushedRecord : omitOwnerOnlyFields(pushedRecord);
    const key = getRecordKey(record);
    const storedRecord = recordsByKey.get(key);
    const mergedRecord = storedRecord
      ? mergeRecords(storedRecord, record)
      : initializeRecord(record);
    if (mergedRecord === null) {
      return 'invalid_record';
    }
    const quotaCode = storedRecord ? null : quota.reserveRecord(scope);
    if (quotaCode !== null) {
      return quotaCode;
    }

    // A record that loses the merge gets a new version too: its sender may have skipped the winner
    // while its own timestamps were in the future, and must pull it again.
    if (!storedRecord || !areRecordsEqual(storedRecord, record)) {
      recordsByKey.set(key, mergedRecord);
      const isAsSent = isStoredAsSent(mergedRecord, input);
      writesByKey.set(key, { record: mergedRecord, ownerId, isAsSent });
    }
    if (isListDeletion(record)) {
      deletedScopeIds.add(scope.id);
    }
    // A repeated push notifies again, because the first may have ended between commit and NOTIFY.
    [ownerId, ...scope.guestIds].forEach((memberId) => memberIds.add(memberId));
    return null;
  }

  const rejected = entries
    .map((entry) => ({ index: entry.index, code: planRecord(entry) }))
    .filter(({ code }) => code !== null);
  return {
    rejected,
    writes: [...writesByKey.values()],
    addedCounts: quota.addedCounts,
    memberIds: [...memberIds],
    deletedScopeIds: [...deletedScopeIds],
  };
}
