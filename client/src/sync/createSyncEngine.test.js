import {
  addList,
  createTestEngine,
  SESSION,
  startTestEngine,
} from '../../test/createTestEngine.js';
import { createPullResponse, createPushResponse } from '../../test/syncFixtures.js';
import { createApiClient } from '../services/api/createApiClient.js';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.clearAllTimers();
  vi.useRealTimers();
});

test("requests carry the session's token after the stored token has been replaced", async () => {
  const requests = new Set();
  const api = createApiClient({
    baseUrl: 'https://api.test',
    getToken: async () => 'token-of-the-next-account',
    async adapter({ url, headers }) {
      requests.add(`${url} ${headers.Authorization}`);
      const data = url === '/sync/push' ? createPushResponse() : createPullResponse();
      return { status: 200, headers: {}, data };
    },
  });
  const { engine, database } = await createTestEngine({ api });
  await addList(database);

  await engine.setSession(SESSION);
  await engine.syncNow();

  expect([...requests]).toEqual(['/sync/push Bearer secret', '/sync/pull Bearer secret']);
});

test('setting the same session again does not restart sync', async () => {
  const { engine, api } = await startTestEngine();

  await engine.setSession({ ...SESSION });
  await vi.advanceTimersByTimeAsync(0);

  expect(api.sync.pull).not.toHaveBeenCalled();
});

test('nothing is sent while sync is turned off', async () => {
  const { engine, database, api } = await startTestEngine();
  await engine.setEnabled(false);

  await addList(database);
  await vi.advanceTimersByTimeAsync(120_000);

  expect(api.sync.push).not.toHaveBeenCalled();
});

describe('after a failed start', () => {
  async function failEngineStart() {
    const context = await createTestEngine();
    vi.spyOn(context.database, 'write').mockRejectedValueOnce(new Error('the disk is full'));
    await context.engine.setSession(SESSION);
    return context;
  }

  test('the error is reported', async () => {
    const { engine, onError } = await failEngineStart();

    expect(engine.getState().status).toBe('error');
    expect(onError.mock.calls).toEqual([[new Error('the disk is full')]]);
  });

  test('sync restarts in 5 seconds', async () => {
    const { engine } = await failEngineStart();

    await vi.advanceTimersByTimeAsync(4999);
    expect(engine.getState().status).toBe('error');
    await vi.advanceTimersByTimeAsync(1);

    expect(engine.getState().status).toBe('idle');
  });

  test('stop cancels the restart', async () => {
    const { engine } = await failEngineStart();

    engine.stop();

    expect(vi.getTimerCount()).toBe(0);
  });
});
