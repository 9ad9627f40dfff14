import { InteractionManager } from 'react-native';

const INTERACTION_DEADLINE_MS = 16;

// A browser starts SQLite's worker, and receives its replies, only between tasks of the main thread.
// So the modules run in short tasks. List only the app's own modules: requiring a package could
// bundle its CommonJS build as well.
const LAUNCH_STEPS = [
  () => require('../hooks/common/useServices.js'),
  () => require('../hooks/common/useDatabaseQuery.js'),
  () => require('../locales/i18n.js'),
  () => require('../constants/fonts.js'),
  () => require('../components/common/Text.js'),
  () => require('../services/api/sendWithDeadline.js'),
  () => require('../database/core/recordTables.js'),
  // Checks and migrates the database while the remaining modules run.
  () => require('../services/openSharedDatabase.js').preopenDatabase(),
  () => require('../services/createServices.js'),
  () => require('../components/launch/AppThemeProvider.js'),
  () => require('../components/common/layout/Background.js'),
  () => require('../components/launch/LaunchErrorViews.js'),
  () => require('../navigation/browserScreens.js'),
  () => require('../components/common/layout/Screen.js'),
  () => require('../hooks/account/useSession.js'),
  () => require('../components/lists/home/ListCard.js'),
  () => require('../screens/lists/HomeScreen.js'),
  () => require('../App.js'),
];

/** Unlike nested timers, which a browser delays by 4 ms each, a message has no minimum delay. */
function waitForNextTask() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** Runs the modules that Home needs, while SQLite's worker opens and checks the database. */
export async function runAppModules() {
  // Without a deadline, FlatList draws further rows in an idle callback, which Chromium can withhold
  // for seconds while a mouse wheel turns.
  InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);
  for (const runStep of LAUNCH_STEPS) {
    runStep();
    await waitForNextTask();
  }
}
