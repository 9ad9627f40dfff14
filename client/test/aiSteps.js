import { pressControl, renderList, typeText } from './renderApp.js';

export const AI_ENTRIES = [
  { name: 'eggs', quantity: 2, unit: null, categoryId: 'dairy' },
  { name: 'flour', quantity: 500, unit: 'g', categoryId: 'pantry', confidence: 0.4 },
];
const SKIPPED_ENTRY = { name: 'milk', isSkipped: true, skipReason: 'declined' };

export function respondWithEntries() {
  return { data: AI_ENTRIES };
}

export function respondWithSkippedText({ params }) {
  return { data: params.includeSkipped ? [...AI_ENTRIES, SKIPPED_ENTRY] : AI_ENTRIES };
}

/** Opens the quick action `title` from a Pro user's list. `options` are those of `renderApp`. */
export async function openAiEntry(title, { list = {}, ...options } = {}) {
  const app = await renderList(list, { isPro: true, ...options });
  await pressControl('Quick actions');
  await pressControl(title);
  return app;
}

/** Submits a short text for import. `handleRequest` is the route handler that parses it. */
export async function importText(handleRequest, { routes, ...options } = {}) {
  const app = await openAiEntry('Import text', {
    ...options,
    routes: { 'POST /ai/parse-text': handleRequest, ...routes },
  });
  await typeText('Text to import', '2 eggs, flour 500 g');
  await pressControl('Build list');
  return app;
}

export async function chooseNewTasksList() {
  await pressControl('Add to');
  await pressControl('New list', 'radio');
  await pressControl('Name and type');
  await pressControl('Tasks', 'radio');
  await pressControl('Save');
}
