import { MAX_RECORD_BYTES } from '@tallybag/common';

// A valid record has 3 levels. The margin is for the fields of later versions.
const MAX_RECORD_DEPTH = 8;

function exceedsDepth(value, maxDepth) {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Checks the depth first, because JSON.stringify takes time quadratic in it, and then throws. */
export function isRecordOversized(input) {
  return (
    exceedsDepth(input, MAX_RECORD_DEPTH) ||
    Buffer.byteLength(JSON.stringify(input)) > MAX_RECORD_BYTES
  );
}
