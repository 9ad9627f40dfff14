import { InteractionManager, Platform } from 'react-native';
import { preopenConnection } from './services/databaseFile.js';

const INTERACTION_DEADLINE_MS = 16;

// A browser starts SQLite's worker, and receives its replies, only between tasks of the main thread.
// So the modules run in short tasks, the smallest first. List only the app's own modules: requiring
// a package could bundle its CommonJS build as well.
const MODULE_LOADERS = [
  () => require('./hooks/common/useServices.js'),
  () => require('./hooks/common/useDatabaseQuery.js'),
  () => require('./locales/i18n.js'),
  () => require('./constants/fonts.js'),
  () => require('./components/common/Text.js'),
  () => require('./navigation/browserScreens.js'),
  () => require('./components/launch/AppThemeProvider.js'),
  () => require('./components/common/layout/Background.js'),
  () => require('./services/api/sendWithDeadline.js'),
  () => require('./components/common/Toast.js'),
  () => require('./components/common/layout/Screen.js'),
  () => require('./database/core/recordTables.js'),
  () => require('./services/createServices.js'),
  () => require('./components/launch/LaunchErrorViews.js'),
  () => require('./screens/lists/HomeScreen.js'),
  () => require('./App.js'),
];

/** Unlike nested timers, which a browser delays by 4 ms each, a message has no minimum delay. */
function waitForNextTask() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

async function launchInBrowser(requireMainModule) {
  await preopenConnection();
  // Without a deadline, FlatList draws further rows in an idle callback, which Chromium can withhold
  // for seconds while a mouse wheel turns.
  InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);
  for (const requireModule of [...MODULE_LOADERS, requireMainModule]) {
    await waitForNextTask();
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
    // Hermes has no Intl.PluralRules, which i18next needs.
    require('intl-pluralrules');
    requireMainModule();
  }
}
