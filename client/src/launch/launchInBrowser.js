// This module is in the entry script, which runs while the app's larger scripts are still loading.
import { preopenConnection } from '../services/databaseFile.js';

/** An `import()` would request a script again if its tag in the page has not run yet. */
function waitForPageScripts() {
  return new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));
}

/** Starts the work of other threads, then runs the app's modules and `loadMainModule`. */
export async function launchInBrowser(loadMainModule) {
  const scriptsPromise = waitForPageScripts();
  await preopenConnection();
  new Worker(new URL('./intlWorker.js', window.location.href));
  await scriptsPromise;

  const { runAppModules } = await import('./runAppModules.js');
  await runAppModules();
  await loadMainModule();
}
