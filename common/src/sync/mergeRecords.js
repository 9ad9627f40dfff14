import { RECORD_DEFINITIONS } from '../records/definitions/index.js';
import { getRecordIdentity } from './protocol.js';

const ABSENT_GROUP_TIMESTAMP = -1;

export function createTombstone(record, deletedAt) {
  return { ...getRecordIdentity(record), deletedAt, values: {}, timestamps: {} };
}

/** Returns the latest timestamp among the fields of `group`, or -1 if none has one. */
export function getGroupTimestamp(timestamps, group) {
  return group.reduce(
    (latest, field) => Math.max(latest, timestamps[field] ?? ABSENT_GROUP_TIMESTAMP),
    ABSENT_GROUP_TIMESTAMP,
  );
}

function serializeGroup(record, group) {
  return JSON.stringify(group.map((field) => record.values[field]));
}

/** Returns a positive number if `first` wins `group`, a negative one if `second` does, else 0. */
function compareGroups(first, second, group) {
  const timeDifference =
    getGroupTimestamp(first.timestamps, group) - getGroupTimestamp(second.timestamps, group);
  if (timeDifference !== 0) {
    return timeDifference;
  }
  if (group.every((field) => first.values[field] === second.values[field])) {
    return 0;
  }
  // Code-unit order is the same on every device, unlike localeCompare.
  const firstText = serializeGroup(first, group);
  const secondText = serializeGroup(second, group);
  if (firstText === secondText) {
    return 0;
  }
  return firstText > secondText ? 1 : -1;
}

/**
 * Merges two versions of one record. The result does not depend on the order of the versions or on
 * their repetition, so replicas that have seen the same versions hold the same record.
 */
export function mergeRecords(first, second) {
  if (first.deletedAt !== null || second.deletedAt !== null) {
    const deletedAt = Math.min(first.deletedAt ?? Infinity, second.deletedAt ?? Infinity);
    return createTombstone(first, deletedAt);
  }

  const merged = { ...getRecordIdentity(first), deletedAt: null, values: {}, timestamps: {} };
  for (const group of RECORD_DEFINITIONS[first.type].groups) {
    const newerRecord = compareGroups(first, second, group) >= 0 ? first : second;
    const timestamp = getGroupTimestamp(newerRecord.timestamps, group);
    if (timestamp === ABSENT_GROUP_TIMESTAMP) {
      continue;
    }
    for (const field of group) {
      merged.values[field] = newerRecord.values[field];
      merged.timestamps[field] = timestamp;
    }
  }
  return merged;
}

export function areRecordsEqual(first, second) {
  return (
    first.deletedAt === second.deletedAt &&
    RECORD_DEFINITIONS[first.type].groups.every(
      (group) => compareGroups(first, second, group) === 0,
    )
  );
}
