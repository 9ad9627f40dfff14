import { createAiJob, finishAiJob } from '../../database/ai/aiJobs.js';
import { applyProductFacts } from '../../database/ai/productFacts.js';
import { parseAiEntries } from '../../services/api/parseAiEntries.js';

function getErrorCode(error) {
  return error.code ?? 'unexpected_error';
}

/** Returns why the mutation of an AI request failed or gave no entries, or null. */
export function getFailureCode({ error, data }) {
  if (error) {
    return getErrorCode(error);
  }
  return data?.entries?.length === 0 ? 'nothing_recognised' : null;
}

/**
 * Records `input.fetchEntries(options)` as an AiJob. Resolves to a reading: the valid `entries` of
 * the response, skipped text included, with the `listType` and `currency` that they were read for.
 */
export async function runAiJob(database, input, options) {
  const job = await createAiJob(database, { kind: input.kind, inputChars: input.inputChars });
  try {
    const responseBody = await input.fetchEntries({ ...options, includeSkipped: true });
    const entries = await applyProductFacts(database, parseAiEntries(responseBody));
    await finishAiJob(database, job.id);
    return { entries, listType: options.listType, currency: options.currency };
  } catch (error) {
    await finishAiJob(database, job.id, { error: getErrorCode(error) });
    throw error;
  }
}
