import { startMailSink } from '../../dev/server/startMailSink.js';
import { createEmail, createTestBackend } from '../test/createTestBackend.js';
import { startTcpProxy } from '../test/startTcpProxy.js';
import { withTransaction } from './database/pool.js';

const JSON_HEADERS = { 'content-type': 'application/json' };

let backend;
beforeAll(async () => {
  backend = await createTestBackend();
});
afterAll(() => backend.close());

async function createSecondBackend(options) {
  const secondBackend = await createTestBackend({ databaseUrl: backend.databaseUrl, ...options });
  onTestFinished(secondBackend.close);
  return secondBackend;
}

function getStatusAndCode(response) {
  return [response.statusCode, response.json().code];
}

describe('malformed requests', () => {
  test.each([
    ['body.email', '/auth/code', {}],
    ['body.email', '/auth/code', { email: 'not an address' }],
    ['body.email', '/auth/code', { email: 'a\u0000b@example.com' }],
    ['body.email', '/auth/code', { email: 'a@example.com\r\nBcc: b@example.com' }],
    ['body.email', '/auth/code', { email: `${'a'.repeat(250)}@example.com` }],
    ['body.code', '/auth/verify', { email: 'a@example.com', code: 123456 }],
    ['body.code', '/auth/verify', { email: 'a@example.com', code: '12345' }],
    ['body', '/auth/verify', []],
  ])('an invalid %s on %s returns 400 naming it (case %#)', async (field, path, body) => {
    const response = await backend.request('POST', path, { body });

    expect([response.statusCode, response.json().message.split(':')[0]]).toEqual([400, field]);
  });

  test.each([
    ['truncated JSON', '{"email":', JSON_HEADERS, [400, 'invalid_request']],
    ['an empty body', '', JSON_HEADERS, [400, 'invalid_request']],
    ['a 1 MB body', `"${'a'.repeat(1_000_000)}"`, JSON_HEADERS, [413, 'body_too_large']],
    ['XML', '<a/>', { 'content-type': 'text/xml' }, [415, 'unsupported_media_type']],
  ])('%s returns a 4xx', async (_, body, headers, expected) => {
    const response = await backend.request('POST', '/auth/code', { body, headers });

    expect(getStatusAndCode(response)).toEqual(expected);
  });

  test('an oversized body is rejected without closing the connection mid-upload', async () => {
    const response = await fetch(`${await backend.listen()}/auth/code`, {
      method: 'POST',
      headers: JSON_HEADERS,
      body: Buffer.alloc(6_000_000),
    });

    expect([response.status, response.headers.get('connection')]).toEqual([413, null]);
  });

  test('an undecodable path returns 400', async () => {
    expect(getStatusAndCode(await backend.request('GET', '/%zz'))).toEqual([
      400,
      'invalid_request',
    ]);
  });
});

test('a browser on another origin may send DELETE with a bearer token', async () => {
  const { headers } = await backend.request('OPTIONS', '/account', {
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization',
    },
  });

  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('DELETE'),
    'access-control-allow-headers': 'authorization',
  });
});

test('a browser on another origin may read Retry-After', async () => {
  const { headers } = await backend.request('GET', '/health', {
    headers: { origin: 'http://localhost:8081' },
  });

  expect(headers['access-control-expose-headers']).toBe('retry-after');
});

test.each(['/billing/plans', '/billing/entitlement', '/unknown'])(
  'the response of %s may not be cached',
  async (path) => {
    expect((await backend.request('GET', path)).headers['cache-control']).toBe('no-store');
  },
);

test('/health returns 503 for a read-only database', async () => {
  const { pool, request } = await createSecondBackend();
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  for (const client of clients) {
    await client.query('SET default_transaction_read_only = on');
    client.release();
  }

  expect(getStatusAndCode(await request('GET', '/health'))).toEqual([503, 'database_read_only']);
});

test('shutdown completes the request in flight and then closes its connection', async () => {
  let closePromise;
  async function parseText() {
    closePromise = app.close();
    await vi.waitUntil(() => !app.server.listening);
    return [];
  }
  const { app, listen, signInPro } = await createSecondBackend({ aiEngine: { parseText } });
  const { token } = await signInPro();

  const response = await fetch(`${await listen()}/ai/parse-text`, {
    method: 'POST',
    headers: { ...JSON_HEADERS, authorization: `Bearer ${token}` },
    body: JSON.stringify({ text: 'milk' }),
  });
  await closePromise;

  expect([response.status, response.headers.get('connection')]).toEqual([200, 'close']);
});

describe('with PostgreSQL unavailable', () => {
  let proxy;
  let proxiedBackend;
  beforeEach(async () => {
    proxy = await startTcpProxy(backend.databaseUrl);
    onTestFinished(proxy.close);
    proxiedBackend = await createSecondBackend({ databaseUrl: proxy.url });
  });

  test.each(['/health', '/billing/entitlement'])('%s returns 503', async (path) => {
    const account = await proxiedBackend.signIn();

    await proxy.disconnect();

    const response = await proxiedBackend.request('GET', path, { account });
    expect(getStatusAndCode(response)).toEqual([503, 'database_unavailable']);
  });

  test('requests succeed again after an outage that interrupted a transaction', async () => {
    const { pool } = proxiedBackend;
    await Promise.allSettled([withTransaction(pool, proxy.disconnect)]);

    await proxy.reconnect();

    expect((await proxiedBackend.request('GET', '/health')).statusCode).toBe(200);
  });
});

describe('with SMTP unavailable', () => {
  async function createBackendWithoutSmtp() {
    const closedSink = await startMailSink();
    await closedSink.close();
    return createSecondBackend({ config: { smtpUrl: closedSink.url } });
  }

  test('a code request returns 503', async () => {
    const { request } = await createBackendWithoutSmtp();

    const response = await request('POST', '/auth/code', { body: { email: createEmail() } });

    expect(getStatusAndCode(response)).toEqual([503, 'mail_unavailable']);
  });

  test('a failed resend leaves the previous code valid', async () => {
    const { request } = await createBackendWithoutSmtp();
    const email = createEmail();
    await backend.request('POST', '/auth/code', { body: { email } });
    const { code } = backend.mailSink.getLatestMail(email);

    await request('POST', '/auth/code', { body: { email } });

    expect((await request('POST', '/auth/verify', { body: { email, code } })).statusCode).toBe(200);
  });

  test('unsent codes do not count toward the limit per address', async () => {
    const { request } = await createBackendWithoutSmtp();
    const body = { email: createEmail() };
    await Promise.all(Array.from({ length: 5 }, () => request('POST', '/auth/code', { body })));

    const response = await backend.request('POST', '/auth/code', { body });

    expect(response.json()).toEqual({ expiresInSeconds: 600 });
  });
});

describe('logs', () => {
  test('a session logs no address, code, token, path value or list content', async () => {
    const { request, mailSink, grantPro, logLines } = await createSecondBackend();
    const email = createEmail();
    await request('POST', '/auth/code', { body: { email } });
    const { code } = mailSink.getLatestMail(email);
    const account = (await request('POST', '/auth/verify', { body: { email, code } })).json();
    await grantPro(account.accountId);
    await request('POST', '/ai/parse-text', { account, body: { text: 'saffron' } });
    await request('POST', '/ai/parse-text', { account, body: 'saffron{', headers: JSON_HEADERS });
    await request('GET', '/join/saffron');

    const privateValues = [email, `\\b${code}\\b`, account.token, 'saffron', '127.0.0.1'];
    expect(logLines.join('')).toContain('"route":"/auth/verify"');
    expect(logLines.join('')).not.toMatch(new RegExp(privateValues.join('|')));
  });

  test('a PostgreSQL error is logged by its code, without the rejected value', async () => {
    const queryError = await backend.pool
      .query('SELECT $1::uuid', ['saffron'])
      .catch((error) => error);

    backend.app.log.error({ err: queryError }, 'Query failed');

    expect(JSON.parse(backend.logLines.at(-1)).err.code).toBe('22P02');
    expect(backend.logLines.at(-1)).not.toContain('saffron');
  });
});
