import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 32 * 1024 * 1024;
const ROUTES_SCRIPT = 'staticRoutes.js';

/** Workbox copies this function's source into the service worker, so it can use no outer name. */
async function handleNavigation({ request }) {
  const timeoutMs = 3000;
  const response = await Promise.race([
    self.fetch(request).catch(() => null),
    new Promise((resolve) => setTimeout(resolve, timeoutMs, null)),
  ]);
  if (response && response.status < 500) {
    return response;
  }
  // The precache key of index.html has a revision parameter.
  return (await self.caches.match('/index.html', { ignoreSearch: true })) ?? Response.error();
}

/**
 * Writes sw.js into the web export in `webDirectory`. It caches the export's files and nothing
 * else. A navigation tries the network first, so a reload gets the newest release.
 */
export async function writeServiceWorker(webDirectory) {
  await copyFile(join(import.meta.dirname, ROUTES_SCRIPT), join(webDirectory, ROUTES_SCRIPT));
  const { warnings } = await generateSW({
    swDest: join(webDirectory, 'sw.js'),
    globDirectory: webDirectory,
    globPatterns: ['index.html', '_expo/static/js/web/*.js', '**/*.{ico,png,ttf,wasm,webp}'],
    // By default Workbox ignores node_modules, which is part of the path of most assets.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    // Otherwise the precache would handle "/" before `handleNavigation` does.
    directoryIndex: '',
    importScripts: [ROUTES_SCRIPT],
    runtimeCaching: [
      { urlPattern: ({ request }) => request.mode === 'navigate', handler: handleNavigation },
    ],
    // The new release has already migrated the database, so its files must replace the old at once.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) {
    throw new Error(`the precache of ${webDirectory} is incomplete: ${warnings.join(' ')}`);
  }
}
