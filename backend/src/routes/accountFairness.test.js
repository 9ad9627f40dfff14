import { createFixedAiEngine } from '../../../dev/server/createFixedAiEngine.js';
import { createTestBackend } from '../../test/createTestBackend.js';
import { startStalledUpload } from '../../test/startStalledUpload.js';
import { createListRecord, createSyncCaller } from '../../test/syncFixtures.js';

const TRANSFER_IDLE_TIMEOUT_MS = 1000;
const POLL_OPTIONS = { timeout: 20_000 };

// The engine's calls that have started, as `{ name, finish }`.
const engineCalls = [];
let backend;
let baseUrl;

function categorizeNames([name]) {
  return new Promise((resolve) => engineCalls.push({ name, finish: () => resolve([]) }));
}

beforeAll(async () => {
  backend = await createTestBackend({
    aiEngine: { ...createFixedAiEngine(), categorizeNames },
    config: { transferIdleTimeoutMs: TRANSFER_IDLE_TIMEOUT_MS },
  });
  baseUrl = await backend.listen();
});
afterEach(() => engineCalls.splice(0));
afterAll(() => backend.close());

async function createCaller() {
  return createSyncCaller(backend, await backend.signInPro());
}

function categorizeName({ token }, name) {
  return fetch(`${baseUrl}/ai/categorize`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ names: [name] }),
  });
}

function waitForEngineCall(index) {
  return vi.waitUntil(() => engineCalls[index], POLL_OPTIONS);
}

async function pushJson(json) {
  const account = await backend.signInPro();
  const headers = { 'content-type': 'application/json' };
  return backend.request('POST', '/sync/push', { account, body: json, headers });
}

describe('pushes', () => {
  test('40 parallel pushes of one account are all stored', async () => {
    const caller = await createCaller();

    await Promise.all(Array.from({ length: 40 }, () => caller.push(createListRecord())));

    expect((await caller.pull()).records).toHaveLength(40);
  });

  test('40 blocked pushes of one account leave database connections for another', async () => {
    const [blockedCaller, caller] = [await createCaller(), await createCaller()];
    const client = await backend.pool.connect();
    await client.query('BEGIN');
    await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [blockedCaller.accountId]);
    const blockedPushes = Array.from({ length: 40 }, () => blockedCaller.push(createListRecord()));

    const { statusCode } = await caller.push(createListRecord());

    await client.query('ROLLBACK').finally(() => client.release());
    await Promise.all(blockedPushes);
    expect(statusCode).toBe(200);
  });

  test('8 MB of nested arrays are refused', async () => {
    const depth = 4_000_000;

    const response = await pushJson(`{"records":[${'['.repeat(depth)}${']'.repeat(depth)}]}`);

    expect([response.statusCode, response.json().code]).toEqual([413, 'body_too_large']);
  });

  test('brackets and quotes in text are not counted as nesting', async () => {
    const response = await pushJson(JSON.stringify({ records: ['"[{'.repeat(200_000)] }));

    expect(response.json().rejected).toEqual([{ index: 0, code: 'invalid_record' }]);
  });

  test.each([10, 100_000])('%i bytes of malformed JSON get 400', async (byteCount) => {
    const response = await pushJson('x'.repeat(byteCount));

    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request']);
  });
});

describe('stalled transfers', () => {
  test('60 stalled uploads are all closed', async () => {
    const { token } = await backend.signInPro();

    const uploads = Array.from({ length: 60 }, () =>
      startStalledUpload(baseUrl, { token, byteCount: 1000 }),
    );

    const outcomes = await Promise.all(uploads.map(({ outcome }) => outcome));
    expect(new Set(outcomes)).toEqual(new Set(['ECONNRESET']));
  });

  test('a request that awaits its handler outlasts the idle timeout', async () => {
    const { token } = await backend.signInPro();
    const responsePromise = categorizeName({ token }, 'Milk');
    const engineCall = await waitForEngineCall(0);
    await startStalledUpload(baseUrl, { token, byteCount: 1000 }).outcome;

    engineCall.finish();

    expect((await responsePromise).status).toBe(200);
  });
});

test("an AI request starts before the rest of another account's earlier ones", async () => {
  const [busyAccount, account] = [await backend.signInPro(), await backend.signInPro()];
  const responses = [categorizeName(busyAccount, 'Busy'), categorizeName(busyAccount, 'Busy')];
  await waitForEngineCall(0);

  responses.push(categorizeName(account, 'Milk'));
  await waitForEngineCall(1);
  engineCalls.forEach(({ finish }) => finish());
  (await waitForEngineCall(2)).finish();

  await Promise.all(responses);
  expect(engineCalls.map(({ name }) => name)).toEqual(['Busy', 'Milk', 'Busy']);
});
