// Fails unless every platform has a production bundle without a development or test file, or
// Paper's default icon font, and the web's scripts are those that launch fastest.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LAUNCH_CHUNK_NAMES } from '../client/scripts/orderLaunchScripts.js';

const BUNDLE_DIRECTORY = join(import.meta.dirname, '../client/dist/_expo/static/js');
const BUNDLE_EXTENSIONS = { ios: '.hbc', android: '.hbc', web: '.js' };
const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|test)\/|\.test\.js$/;
const MATERIAL_ICON_FONT_PATTERN = /MaterialCommunityIcons|material-design-icons/;
const DEFERRED_LIBRARY_PATTERN = /node_modules\/react-native-(reanimated|gesture-handler)\//;
const WIDE_CHARACTER_PATTERN = /[\u{100}-\u{10ffff}].{0,40}/u;

function listSources(platform, extension) {
  const directory = join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(`${extension}.map`))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources);
}

for (const [platform, extension] of Object.entries(BUNDLE_EXTENSIONS)) {
  const allSources = listSources(platform, extension);
  assert.deepEqual(
    allSources.filter((path) => MATERIAL_ICON_FONT_PATTERN.test(path)),
    [],
    `the ${platform} bundle contains the Material icon font`,
  );
  const sources = allSources.filter((path) => !path.includes('node_modules/'));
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

const webDirectory = join(BUNDLE_DIRECTORY, 'web');
const scriptNames = readdirSync(webDirectory).filter((name) => name.endsWith('.js'));

function getChunkName(scriptName) {
  return scriptName.slice(0, scriptName.lastIndexOf('-'));
}

function listChunkSources(chunkNames) {
  return scriptNames
    .filter((name) => chunkNames.includes(getChunkName(name)))
    .flatMap((name) => JSON.parse(readFileSync(join(webDirectory, `${name}.map`), 'utf8')).sources);
}

// A further chunk would move the modules that it shares with the deferred one into `__common`.
assert.deepEqual(
  scriptNames.map(getChunkName).sort(),
  [...LAUNCH_CHUNK_NAMES, 'deferredComponents', 'intlWorker', 'worker'].sort(),
);
assert(
  !listChunkSources(['index']).some((path) => path.includes('common/src/')),
  'the index chunk contains @tallybag/common, which delays the start of the SQLite worker',
);
const launchSources = listChunkSources(LAUNCH_CHUNK_NAMES);
assert(
  !launchSources.some((path) => DEFERRED_LIBRARY_PATTERN.test(path)),
  'a launch chunk contains Reanimated or Gesture Handler, which belong in deferredComponents.js',
);
assert(
  !launchSources.some((path) => path.endsWith('common/src/index.js')),
  'a launch chunk contains all of @tallybag/common: its modules must import @tallybag/common/core',
);
// With one character above U+00FF, a browser holds the whole script as UTF-16 and loads it more
// slowly. The minifier escapes them, except in String.raw.
for (const name of scriptNames) {
  const match = WIDE_CHARACTER_PATTERN.exec(readFileSync(join(webDirectory, name), 'utf8'));
  assert(!match, `${name} needs a \\u escape for the first character of: ${match?.[0]}`);
}
