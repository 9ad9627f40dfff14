import { Platform } from 'react-native';
import { preopenConnection } from './services/databaseFile.js';

// A browser starts SQLite's worker only between tasks of the main thread. So the small modules run
// first, while it starts, and the large ones while it opens the file. List only the app's own
// modules: requiring a package could bundle its CommonJS build as well.
const MODULE_LOADERS = [
  () => require('./hooks/common/useDatabaseQuery.js'),
  () => require('./locales/i18n.js'),
  () => require('./components/common/Text.js'),
  () => require('./navigation/browserScreens.js'),
  () => require('./components/launch/AppThemeProvider.js'),
  () => require('./components/common/layout/TabList.js'),
  () => require('./services/createServices.js'),
  () => require('./App.js'),
];

async function launchInBrowser(requireMainModule) {
  await preopenConnection();
  for (const requireModule of [...MODULE_LOADERS, requireMainModule]) {
    await new Promise((resolve) => setTimeout(resolve));
    requireModule();
  }
}

/**
 * Calls `requireMainModule`, which registers the root component. A browser first starts to open the
 * database. A phone needs the component at once, and runs each module only at its first use.
 */
export function launchApp(requireMainModule) {
  if (Platform.OS === 'web') {
    launchInBrowser(requireMainModule);
  } else {
    requireMainModule();
  }
}
