import { spawnSync } from 'node:child_process';
import { startMailSink } from '../../dev/server/startMailSink.js';
import { createTemporaryDatabase } from '../test/createTemporaryDatabase.js';
import { createEmail, TEST_ENVIRONMENT } from '../test/createTestBackend.js';
import { SERVER_PATH, startServerProcess } from '../test/startServerProcess.js';

test('the server exits with status 1 and the name of a missing setting', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_PATH], {
    env: { ...TEST_ENVIRONMENT, AUTH_SECRET: '' },
    encoding: 'utf8',
  });

  expect([status, stderr]).toEqual([1, expect.stringContaining('AUTH_SECRET: is required')]);
});

test('the server exits with status 1 when SPEECH_MODEL_DIRECTORY holds no model', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_PATH], {
    env: {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: 'postgres://localhost/unused',
      SMTP_URL: 'smtp://localhost:2525',
      SPEECH_MODEL_DIRECTORY: import.meta.dirname,
    },
    encoding: 'utf8',
  });

  expect([status, stderr]).toEqual([
    1,
    expect.stringMatching(/^SPEECH_MODEL_DIRECTORY cannot be used: .* no am\/final.mdl/),
  ]);
});

describe('two processes started together on an empty database', () => {
  let database;
  let mailSink;
  let servers;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    mailSink = await startMailSink();
    const environment = { ...TEST_ENVIRONMENT, DATABASE_URL: database.url, SMTP_URL: mailSink.url };
    servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([mailSink.close(), database.drop()]);
  });

  async function postJson(server, path, body) {
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  }

  async function receiveCode(email) {
    await postJson(servers[0], '/auth/code', { email });
    return mailSink.getLatestMail(email).code;
  }

  function verifyCodeConcurrently(requestCount, body) {
    const sendRequest = (_, index) => postJson(servers[index % 2], '/auth/verify', body);
    return Promise.all(Array.from({ length: requestCount }, sendRequest));
  }

  test('both are healthy', async () => {
    const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });

  test('only five of 30 concurrent attempts are compared with the code', async () => {
    const email = createEmail();
    const incorrectCode = (await receiveCode(email)) === '000000' ? '000001' : '000000';

    const responses = await verifyCodeConcurrently(30, { email, code: incorrectCode });

    const countResponses = (code) => responses.filter((response) => response.code === code).length;
    const errorCodes = ['invalid_code', 'too_many_attempts'];
    expect(errorCodes.map(countResponses)).toEqual([5, 25]);
  });

  test('a code sent to both concurrently creates one session', async () => {
    const email = createEmail();

    const responses = await verifyCodeConcurrently(4, { email, code: await receiveCode(email) });

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('neither has the development login', async () => {
    expect((await postJson(servers[0], '/dev/login', { isPro: true })).status).toBe(404);
  });

  test('SIGTERM ends a process with exit code 0', async () => {
    expect(await servers[1].stop()).toBe(0);
  });
});
