import { LIMITS } from '@tallybag/common';
import { ApiError } from '../../ApiError.js';
import { pushBodySchema } from './syncSchemas.js';

// A valid record has 3 to 5 objects and arrays. Parsing millions takes seconds and hundreds of MB.
const MAX_CONTAINER_COUNT = 100 * LIMITS.pushRecordCount;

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

function countCharacter(text, character) {
  let count = 0;
  for (
    let index = text.indexOf(character);
    index >= 0;
    index = text.indexOf(character, index + 1)
  ) {
    count += 1;
  }
  return count;
}

/** The count of all brackets, those in strings included, is an upper bound that is much faster. */
function hasTooManyContainers(json) {
  const bracketCount = countCharacter(json, '{') + countCharacter(json, '[');
  return bracketCount > MAX_CONTAINER_COUNT && countContainers(json) > MAX_CONTAINER_COUNT;
}

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    throw new ApiError(400, 'invalid_request', 'body is not valid JSON');
  }
}

/** Parses the `bytes` of a push request's body. Its `records` are not validated yet. */
export function parsePushBody(bytes) {
  const json = new TextDecoder().decode(bytes);
  if (hasTooManyContainers(json)) {
    const message = `body must have at most ${MAX_CONTAINER_COUNT} objects and arrays`;
    throw new ApiError(413, 'body_too_large', message);
  }
  const { data, error } = pushBodySchema.safeParse(parseJson(json));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new ApiError(400, 'invalid_request', `${['body', ...path].join('.')}: ${message}`);
  }
  return data;
}
