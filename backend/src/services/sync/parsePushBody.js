import { LIMITS } from '@tallybag/common';
import { z } from 'zod';
import { ApiError } from '../../ApiError.js';

// A valid record has 3 to 5 objects and arrays. Parsing millions takes seconds and hundreds of MB.
const MAX_CONTAINER_COUNT = 100 * LIMITS.pushRecordCount;

// Records are validated one by one, so that an invalid record does not fail the others.
const recordsSchema = z.array(z.unknown()).max(LIMITS.pushRecordCount);

function countContainers(json) {
  let containerCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') {
      index += 1;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === '[' || character === '{')) {
      containerCount += 1;
    }
  }
  return containerCount;
}

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    throw new ApiError(400, 'invalid_request', 'body is not valid JSON');
  }
}

/** Returns the unvalidated records in the `bytes` of a push request's body. */
export function parsePushBody(bytes) {
  const json = new TextDecoder().decode(bytes);
  if (countContainers(json) > MAX_CONTAINER_COUNT) {
    const message = `body must have at most ${MAX_CONTAINER_COUNT} objects and arrays`;
    throw new ApiError(413, 'body_too_large', message);
  }
  const { data, error } = recordsSchema.safeParse(parseJson(json)?.records);
  if (error) {
    throw new ApiError(400, 'invalid_request', `body.records: ${error.issues[0].message}`);
  }
  return data;
}
