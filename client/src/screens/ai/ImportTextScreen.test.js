import { screen, waitFor } from '@testing-library/react-native';
import { importText, openAiEntry, respondWithEntries } from '../../../test/aiSteps.js';
import { listAiJobs } from '../../../test/databaseFixtures.js';
import { findControl, pressControl, typeText } from '../../../test/renderApp.js';
import { listItems } from '../../database/items/items.js';

const createFailure = (status, code) => () => ({ status, data: { code } });

test('text over 8,000 characters stays untruncated and disables Build list', async () => {
  await openAiEntry('Import text');

  await typeText('Text to import', 'x'.repeat(8001));

  expect(await findControl('Build list')).toBeDisabled();
  expect(screen.getByText('8,001 / 8,000')).toBeOnTheScreen();
});

test('Close asks before it discards typed text', async () => {
  await openAiEntry('Import text');
  await typeText('Text to import', 'milk');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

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
