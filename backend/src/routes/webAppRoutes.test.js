import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestBackend } from '../../test/createTestBackend.js';

const BUNDLE_NAME = 'index-0123456789abcdef0123456789abcdef.js';

let webDirectory;
let backend;
beforeAll(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'tallybag-web-'));
  for (const fileName of ['index.html', BUNDLE_NAME, `${BUNDLE_NAME}.map`]) {
    await writeFile(join(webDirectory, fileName), `content of ${fileName}`);
  }
  backend = await createTestBackend({ config: { webDirectory } });
});
afterAll(async () => {
  await backend.close();
  await rm(webDirectory, { recursive: true });
});

test.each(['/', '/join/7KQM-2XWD'])('a navigation to %s returns index.html', async (path) => {
  const response = await backend.request('GET', path, { headers: { accept: 'text/html' } });

  expect([response.statusCode, response.body]).toEqual([200, 'content of index.html']);
});

test.each(['/missing.js', `/${BUNDLE_NAME}.map`])('a request for %s returns 404', async (path) => {
  const response = await backend.request('GET', path);

  expect([response.statusCode, response.json().code]).toEqual([404, 'not_found']);
});

test.each([
  ['/', 'no-cache'],
  [`/${BUNDLE_NAME}`, 'public, max-age=31536000, immutable'],
])('%s is served with cache-control: %s', async (path, expected) => {
  expect((await backend.request('GET', path)).headers['cache-control']).toBe(expected);
});

test('the content security policy allows WebAssembly and blob worklets', async () => {
  const { headers } = await backend.request('GET', '/');

  expect(headers['content-security-policy']).toContain(
    "script-src 'self' 'wasm-unsafe-eval' blob:",
  );
});

test('the content security policy does not upgrade plain HTTP requests', async () => {
  const { headers } = await backend.request('GET', '/');

  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});
