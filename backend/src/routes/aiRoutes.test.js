import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { createFixedAiEngine } from '../../../dev/server/createFixedAiEngine.js';
import { createTestBackend } from '../../test/createTestBackend.js';
import { MediaError } from '../ai/MediaError.js';

const MEBIBYTE = 1024 * 1024;
const JPEG_HEADERS = { 'content-type': 'image/jpeg' };
const WAV_HEADERS = { 'content-type': 'audio/wav' };
const VALID_REQUESTS = {
  '/ai/parse-text': { body: { text: 'milk' } },
  '/ai/categorize': { body: { names: ['milk'] } },
  '/ai/parse-photo': { body: Buffer.from('photo'), headers: JPEG_HEADERS },
  '/ai/parse-receipt': { body: Buffer.from('photo'), headers: JPEG_HEADERS },
  '/ai/parse-voice': { body: Buffer.from('audio'), headers: WAV_HEADERS },
};

const fixedEngine = createFixedAiEngine();
const delayedEngine = createFixedAiEngine({ mode: 'delay' });
const aiEngine = {
  ...fixedEngine,
  parseText: vi.fn(fixedEngine.parseText),
  parsePhoto: vi.fn(fixedEngine.parsePhoto),
  parseVoice: vi.fn(fixedEngine.parseVoice),
};

let backend;
let account;
beforeAll(async () => {
  backend = await createTestBackend({ aiEngine, config: { aiRequestsPerMinute: 2 } });
});
beforeEach(async () => {
  vi.clearAllMocks();
  account = await backend.signInPro();
});
afterAll(() => backend.close());

function postAiRequest(path, overrides) {
  const [route] = path.split('?');
  return backend.request('POST', path, { account, ...VALID_REQUESTS[route], ...overrides });
}

function getStatusAndCode(response) {
  return [response.statusCode, response.json().code];
}

describe.each(Object.keys(VALID_REQUESTS))('%s', (path) => {
  test('returns 200 to a Pro account', async () => {
    expect((await postAiRequest(path)).statusCode).toBe(200);
  });

  test('returns 401 without a token', async () => {
    expect(getStatusAndCode(await postAiRequest(path, { account: null }))).toEqual([
      401,
      'unauthorized',
    ]);
  });

  test('returns 403 to a free account', async () => {
    const response = await postAiRequest(path, { account: await backend.signIn() });

    expect(getStatusAndCode(response)).toEqual([403, 'pro_required']);
  });
});

test('a lapse takes effect on the next request', async () => {
  await backend.lapsePro(account.accountId);

  expect((await postAiRequest('/ai/parse-text')).statusCode).toBe(403);
});

test('the query parameters reach the engine', async () => {
  await postAiRequest(
    '/ai/parse-text?listType=travel&locale=de-DE&currency=EUR&includeSkipped=true',
  );

  const [, options] = aiEngine.parseText.mock.lastCall;
  expect(options).toEqual({
    listType: 'travel',
    locale: 'de-DE',
    currency: 'EUR',
    includeSkipped: true,
  });
});

test("`now` reaches the engine as a Date with the device's clock time", async () => {
  await postAiRequest('/ai/parse-text?now=2027-01-12T23:30');

  const [, options] = aiEngine.parseText.mock.lastCall;
  expect(options.now).toEqual(new Date(2027, 0, 12, 23, 30));
});

test('the rate limit counts all AI routes together, per account', async () => {
  await postAiRequest('/ai/parse-text');
  await postAiRequest('/ai/categorize');

  const responses = [
    await postAiRequest('/ai/parse-photo'),
    await postAiRequest('/ai/parse-photo', { account: await backend.signInPro() }),
  ];

  expect(responses.map((response) => response.statusCode)).toEqual([429, 200]);
});

test('8,000 characters of multi-byte text are accepted', async () => {
  const response = await postAiRequest('/ai/parse-text', { body: { text: '米'.repeat(8000) } });

  expect(response.statusCode).toBe(200);
});

test.each([
  ['body.text', '/ai/parse-text', { body: { text: 'a'.repeat(8001) } }],
  ['body.names', '/ai/categorize', { body: { names: Array(201).fill('milk') } }],
  ['body.names.1', '/ai/categorize', { body: { names: ['milk', ' '] } }],
  ['querystring.listType', '/ai/parse-text?listType=wishes', {}],
  ['querystring.locale', '/ai/parse-text?locale=not_a_tag', {}],
  ['querystring.now', '/ai/parse-text?now=tomorrow', {}],
  ['querystring.currency', '/ai/parse-text?currency=dollars', {}],
])('an invalid %s returns 400 naming it', async (field, path, overrides) => {
  const response = await postAiRequest(path, overrides);

  expect([response.statusCode, response.json().message.split(':')[0]]).toEqual([400, field]);
});

test.each([
  ['/ai/parse-photo', 5],
  ['/ai/parse-receipt', 5],
  ['/ai/parse-voice', 12],
])('%s rejects more than %i MB', async (path, limitMebibytes) => {
  const response = await postAiRequest(path, { body: Buffer.alloc(limitMebibytes * MEBIBYTE + 1) });

  expect(getStatusAndCode(response)).toEqual([413, 'media_too_large']);
});

test('a photo sent as image/png is read as a PNG', async () => {
  await postAiRequest('/ai/parse-photo', { headers: { 'content-type': 'image/png' } });

  expect(aiEngine.parsePhoto.mock.lastCall[1]).toEqual({ format: 'PNG' });
});

test('a speaker profile reaches the speech engine', async () => {
  const cepstralMean = Array(13).fill(2);

  await postAiRequest(`/ai/parse-voice?speakerProfile=16000,90,${cepstralMean}`);

  expect(aiEngine.parseVoice.mock.lastCall[1]).toEqual({
    speakerProfile: { sampleRate: 16_000, frameCount: 90, cepstralMean },
  });
});

test('a malformed speaker profile returns 400', async () => {
  expect((await postAiRequest('/ai/parse-voice?speakerProfile=16000,90')).statusCode).toBe(400);
});

test('audio sent to the photo route returns 415', async () => {
  const response = await postAiRequest('/ai/parse-photo', { headers: WAV_HEADERS });

  expect(getStatusAndCode(response)).toEqual([415, 'unsupported_media_type']);
});

test.each([
  ['empty_media', 400],
  ['invalid_media', 400],
  ['audio_too_long', 413],
])('the MediaError %s returns %i', async (code, expectedStatus) => {
  aiEngine.parseVoice.mockRejectedValueOnce(new MediaError(code, 'The cause'));

  expect(getStatusAndCode(await postAiRequest('/ai/parse-voice'))).toEqual([expectedStatus, code]);
});

test('an engine failure returns no error details', async () => {
  aiEngine.parseText.mockRejectedValueOnce(new Error('Internal detail'));

  expect((await postAiRequest('/ai/parse-text')).json()).toEqual({
    code: 'internal_error',
    message: 'Unexpected server error',
  });
});

test('an engine that exceeds the timeout returns 504', async () => {
  const slowBackend = await createTestBackend({
    databaseUrl: backend.databaseUrl,
    aiEngine: delayedEngine,
    config: { aiTimeoutMs: 1 },
  });
  onTestFinished(slowBackend.close);

  const response = await slowBackend.request('POST', '/ai/parse-text', {
    account,
    body: { text: 'milk' },
  });

  expect(getStatusAndCode(response)).toEqual([504, 'ai_timeout']);
});

test('a client disconnect aborts the engine', async () => {
  aiEngine.parseVoice.mockImplementationOnce(delayedEngine.parseVoice);
  const request = sendHttpRequest(`${await backend.listen()}/ai/parse-voice`, {
    method: 'POST',
    headers: { ...WAV_HEADERS, authorization: `Bearer ${account.token}` },
  });
  request.end('audio');
  const [, , signal] = await vi.waitUntil(() => aiEngine.parseVoice.mock.lastCall, 30_000);

  request.destroy();
  await Promise.all([once(request, 'error'), once(signal, 'abort')]);

  expect(signal.reason.code).toBe('request_cancelled');
});
