import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SCRIPT_DIRECTORY = '/_expo/static/js/web';
const SCRIPT_TAG_PATTERN = /<script [^>]*><\/script>/g;

/** The chunks that Home needs, in the order in which they run. */
export const LAUNCH_CHUNK_NAMES = [
  '__expo-metro-runtime',
  'index',
  '__common',
  'runAppModules',
  'main',
];

function createScriptTag(chunkName, fileNames) {
  const fileName = fileNames.find(
    (name) => name.startsWith(`${chunkName}-`) && name.endsWith('.js'),
  );
  assert(fileName, `${SCRIPT_DIRECTORY} has no script for the chunk ${chunkName}`);
  return `<script src="${SCRIPT_DIRECTORY}/${fileName}" defer></script>`;
}

/**
 * Rewrites the script tags of the page in `webDirectory`, so that the launch's chunks load together
 * and the small entry runs first. Expo puts the entry last, and gives imported chunks no tag.
 */
export async function orderLaunchScripts(webDirectory) {
  const fileNames = await readdir(join(webDirectory, SCRIPT_DIRECTORY));
  const tags = LAUNCH_CHUNK_NAMES.map((chunkName) => createScriptTag(chunkName, fileNames));
  const htmlPath = join(webDirectory, 'index.html');
  const html = await readFile(htmlPath, 'utf8');
  await writeFile(
    htmlPath,
    html.replace(SCRIPT_TAG_PATTERN, '').replace('</body>', `${tags.join('')}</body>`),
  );
}
