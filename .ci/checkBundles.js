// Fails unless every platform has a production bundle that holds no development or test file.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = join(import.meta.dirname, '../client/dist/_expo/static/js');
const BUNDLE_EXTENSIONS = { ios: '.hbc', android: '.hbc', web: '.js' };
const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|test)\/|\.test\.js$/;

function listProjectSources(platform, extension) {
  const directory = join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(`${extension}.map`))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources)
    .filter((path) => !path.includes('node_modules/'));
}

for (const [platform, extension] of Object.entries(BUNDLE_EXTENSIONS)) {
  const sources = listProjectSources(platform, extension);
  assert(
    sources.some((path) => path.endsWith('src/App.js')),
    `the ${platform} source map does not list src/App.js`,
  );
  assert.deepEqual(
    sources.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path)),
    [],
    `the ${platform} bundle contains development files`,
  );
  console.log(`${platform}: ${sources.length} project files, none from dev/ or test/`);
}
