import { getProductKey } from '@tallybag/common';
import { createAiJob, finishAiJob } from '../../database/ai/aiJobs.js';
import { findCategoryChoice } from '../../database/categories/itemCategories.js';
import { parseAiEntries } from '../../services/api/parseAiEntries.js';

export function getErrorCode(error) {
  return error.code ?? 'unexpected_error';
}

/** The user's stored choice takes precedence on insertion, so Review must show it too. */
function applyCategoryChoices(database, entries) {
  return database.read(async (reader) => {
    const categorizedEntries = [];
    for (const entry of entries) {
      const chosenId = await findCategoryChoice(reader, getProductKey(entry.name));
      categorizedEntries.push({ ...entry, categoryId: chosenId ?? entry.categoryId });
    }
    return categorizedEntries;
  });
}

/** Records `fetchEntries()` as an AiJob, and resolves to the valid entries of its response. */
export async function runAiJob(database, { kind, inputChars, fetchEntries }) {
  const job = await createAiJob(database, { kind, inputChars });
  try {
    const entries = await applyCategoryChoices(database, parseAiEntries(await fetchEntries()));
    await finishAiJob(database, job.id);
    return entries;
  } catch (error) {
    await finishAiJob(database, job.id, { error: getErrorCode(error) });
    throw error;
  }
}
