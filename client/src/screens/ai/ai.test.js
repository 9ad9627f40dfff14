import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listAiJobs } from '../../../test/databaseFixtures.js';
import { createFakeCamera, createFakeMicrophone, PHRASE_BUFFERS } from '../../../test/fakeMedia.js';
import { findControl, pressControl, renderList, typeText } from '../../../test/renderApp.js';
import { listItems } from '../../database/items/items.js';
import { listListSummaries } from '../../database/lists/lists.js';

const ENTRIES = [
  { name: 'eggs', quantity: 2, unit: null, categoryId: 'dairy' },
  { name: 'flour', quantity: 500, unit: 'g', categoryId: 'pantry', confidence: 0.4 },
];
const respondWithEntries = () => ({ data: ENTRIES });
const SKIPPED_ENTRY = { name: 'milk', isSkipped: true, skipReason: 'declined' };
const respondWithSkippedText = ({ params }) => ({
  data: params.includeSkipped ? [...ENTRIES, SKIPPED_ENTRY] : ENTRIES,
});
const createFailure = (status, code) => () => ({ status, data: { code } });

async function openEntry(title, { list = {}, ...options }) {
  const app = await renderList(list, { isPro: true, ...options });
  await pressControl('Quick actions');
  await pressControl(title);
  return app;
}

async function chooseNewTasksList() {
  await pressControl('Add to');
  await pressControl('New list', 'radio');
  await pressControl('Name and type');
  await pressControl('Tasks', 'radio');
  await pressControl('Save');
}

async function importText(handleRequest, { routes, ...options } = {}) {
  const app = await openEntry('Import text', {
    ...options,
    routes: { 'POST /ai/parse-text': handleRequest, ...routes },
  });
  await typeText('Text to import', '2 eggs, flour 500 g');
  await pressControl('Build list');
  return app;
}

describe('a request', () => {
  test('that fails adds nothing and is recorded as a failed job', async () => {
    const { database, list } = await importText(createFailure(504, 'ai_timeout'));

    await screen.findByText('That took too long');

    expect(await listItems(database, list.id)).toEqual([]);
    expect(await listAiJobs(database)).toMatchObject([
      { kind: 'import', status: 'failed', error: 'ai_timeout', inputChars: 19 },
    ]);
  });

  test('is retried with the same text', async () => {
    const handleRequest = jest.fn(respondWithEntries);
    await importText(handleRequest.mockImplementationOnce(createFailure(500, 'internal_error')));

    await pressControl('Try again');

    await findControl('Add selected');
    expect(handleRequest.mock.lastCall[0].data).toBe('{"text":"2 eggs, flour 500 g"}');
  });

  test('with only invalid entries shows that nothing was recognised', async () => {
    await importText(() => ({ data: [{ name: '' }] }));

    expect(await screen.findByText('Nothing recognised – try again')).toBeOnTheScreen();
  });

  test('is aborted by Cancel', async () => {
    const handleRequest = jest.fn(
      ({ signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await importText(handleRequest);
    await waitFor(() => expect(handleRequest).toHaveBeenCalled());

    await pressControl('Cancel');

    await findControl('Build list');
    expect(handleRequest.mock.lastCall[0].signal.aborted).toBe(true);
  });

  test('rejected with 401 asks for sign-in', async () => {
    await importText(createFailure(401, 'unauthorized'));

    expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
  });

  test('rejected with 403 offers Pro', async () => {
    await importText(createFailure(403, 'pro_required'));

    expect(await findControl('See Pro')).toBeEnabled();
  });
});

describe('Import text', () => {
  test('keeps text over 8,000 characters untruncated and disables Build list', async () => {
    await openEntry('Import text', {});

    await typeText('Text to import', 'x'.repeat(8001));

    expect(await findControl('Build list')).toBeDisabled();
    expect(screen.getByText('8,001 / 8,000')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await openEntry('Import text', {});
    await typeText('Text to import', 'milk');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Voice add', () => {
  test('parses the joined transcript of its phrases on stop', async () => {
    const microphone = createFakeMicrophone();
    const transcripts = ['two eggs', 'flour'];
    const parseText = jest.fn(respondWithEntries);
    const routes = {
      'POST /ai/parse-voice': () => ({ data: { transcript: transcripts.shift() } }),
      'POST /ai/parse-text': parseText,
    };
    await openEntry('Voice add', { routes, services: { microphone } });
    await screen.findByText('Listening');
    act(() => microphone.emitBuffers([...PHRASE_BUFFERS, ...PHRASE_BUFFERS]));
    await screen.findByText('Two eggs, flour…');

    await pressControl('Stop recording');

    await findControl('Add selected');
    expect(parseText.mock.lastCall[0].data).toBe('{"text":"two eggs, flour"}');
  });

  async function dictatePhrase(routes) {
    const microphone = createFakeMicrophone();
    await openEntry('Voice add', { routes, services: { microphone } });
    await screen.findByText('Listening');
    act(() => microphone.emitBuffers(PHRASE_BUFFERS));
    await pressControl('Stop recording');
  }

  test('marks the row of an unsure word in Review', async () => {
    const words = [{ text: 'eggs', confidence: 0.3 }];

    await dictatePhrase({
      'POST /ai/parse-voice': () => ({ data: { transcript: 'eggs', words } }),
      'POST /ai/parse-text': () => ({ data: [ENTRIES[0]] }),
    });

    expect(await screen.findByText('May be misread')).toBeOnTheScreen();
  });

  test('sends the audio again when Review changes the list type', async () => {
    await dictatePhrase({
      'POST /ai/parse-voice': ({ params }) => ({
        data: { transcript: params.listType === 'tasks' ? 'book a haircut' : 'tater tot' },
      }),
      'POST /ai/parse-text': ({ data }) => ({ data: [{ name: JSON.parse(data).text }] }),
    });

    await chooseNewTasksList();

    expect(await findControl('Book a haircut', 'checkbox')).toBeChecked();
  });

  test('offers a declined item as skipped text', async () => {
    await dictatePhrase({
      'POST /ai/parse-voice': () => ({ data: { transcript: 'eggs, we still have milk' } }),
      'POST /ai/parse-text': respondWithSkippedText,
    });

    await pressControl('Skipped text');

    expect(await findControl('Make an item: Milk')).toBeEnabled();
  });

  test('keeps the transcript after Cancel', async () => {
    await dictatePhrase({
      'POST /ai/parse-voice': () => ({ data: { transcript: 'two eggs' } }),
      'POST /ai/parse-text': ({ signal }) =>
        new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
    });

    await pressControl('Cancel');

    await findControl('Build list');
    expect(screen.getByText('Two eggs')).toBeOnTheScreen();
  });

  test('links to the system settings after a denial', async () => {
    const microphone = createFakeMicrophone({ status: 'undetermined', requestedStatus: 'denied' });
    await openEntry('Voice add', { services: { microphone } });
    await pressControl('Continue');

    await pressControl('Open settings');

    expect(microphone.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('Scan photo reads a library photo while the camera is denied', async () => {
  await openEntry('Scan photo', {
    routes: { 'POST /ai/parse-photo': respondWithEntries },
    services: { camera: createFakeCamera({ status: 'denied' }) },
  });

  await pressControl('Choose from library');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

test('Scan photo offers the rows that it skipped', async () => {
  await openEntry('Scan photo', {
    routes: { 'POST /ai/parse-photo': respondWithSkippedText },
    services: { camera: createFakeCamera() },
  });
  await pressControl('Choose from library');

  await pressControl('Skipped text');

  expect(await findControl('Make an item: Milk')).toBeEnabled();
});

test('Scan photo sends the photo again when Review changes the list type', async () => {
  const respondByType = ({ params }) => ({
    data: [{ name: params.listType === 'tasks' ? 'call mum' : 'calamari' }],
  });
  await openEntry('Scan photo', {
    routes: { 'POST /ai/parse-photo': respondByType },
    services: { camera: createFakeCamera() },
  });
  await pressControl('Choose from library');

  await chooseNewTasksList();

  expect(await findControl('Call mum', 'checkbox')).toBeChecked();
});

test('Scan photo offers the photo that was taken while the process was terminated', async () => {
  const camera = { ...createFakeCamera(), getPendingPhoto: async () => 'file:///pending.jpg' };
  await openEntry('Scan photo', {
    routes: { 'POST /ai/parse-photo': respondWithEntries },
    services: { camera },
  });

  await pressControl('Build list');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

describe('Review', () => {
  test('marks duplicates of open items and uncertain rows', async () => {
    await importText(respondWithEntries, { list: { items: [{ name: 'Egg' }] } });

    expect(await screen.findByLabelText('Eggs, 2, Dairy & eggs, on your list')).toBeChecked();
    expect(screen.getByLabelText('Flour, 500 g, Pantry, May be misread')).toBeChecked();
  });

  test('adds the selected rows as they were edited', async () => {
    const { database, list } = await importText(respondWithEntries);
    await pressControl('Flour', 'checkbox');
    await pressControl('Edit Eggs');
    await typeText('Quantity', '6');
    await pressControl('Save');
    // Validation is asynchronous, and the open sheet covers the button until it ends.
    await findControl('Eggs, 6', 'checkbox');

    await pressControl('Add selected');

    await screen.findByText('Added 1 item');
    expect(await listItems(database, list.id)).toMatchObject([
      { name: 'Eggs', quantity: 6, source: 'import' },
    ]);
  });

  test('adds once on a double tap', async () => {
    const { database, list } = await importText(respondWithEntries);
    const button = await findControl('Add selected');

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Added 2 items');
    expect((await listItems(database, list.id)).map(({ quantity }) => quantity)).toEqual([2, 500]);
  });

  test('offers Undo, which removes the added items', async () => {
    await importText(respondWithEntries);
    await pressControl('Add selected');

    await pressControl('Undo');

    expect(await screen.findByText('Add your first item')).toBeOnTheScreen();
  });

  test('offers Undo for a new list, which deletes it', async () => {
    const { database } = await importText(respondWithEntries);
    await pressControl('Add to');
    await pressControl('New list', 'radio');
    await pressControl('Add selected');
    await screen.findByPlaceholderText('Add or find');

    await pressControl('Undo');

    await screen.findByText(/^Deleted “List for/);
    expect(await listListSummaries(database)).toMatchObject([{ name: 'Groceries' }]);
  });
});

describe('quick add', () => {
  async function addUnknownItem(options) {
    const categorize = jest.fn(() => ({ data: [{ name: 'Zorblax', categoryId: 'pets' }] }));
    await renderList({}, { ...options, routes: { 'POST /ai/categorize': categorize } });
    await typeText('Add an item', 'Zorblax');
    fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');
    return categorize;
  }

  test('moves a new item to the AI category for a Pro user', async () => {
    await addUnknownItem({ isPro: true });

    expect(await screen.findByText('Pets')).toBeOnTheScreen();
  });

  test.each([
    ['a free user', { isPro: false }],
    ['a Pro user who is offline', { isPro: true, isOnline: false }],
  ])('sends no name to the AI for %s', async (_, options) => {
    const categorize = await addUnknownItem(options);

    await findControl('Zorblax', 'checkbox');

    expect(categorize).not.toHaveBeenCalled();
  });
});
