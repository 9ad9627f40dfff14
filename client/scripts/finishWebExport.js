import { orderLaunchScripts } from './orderLaunchScripts.js';
import { writeServiceWorker } from './writeServiceWorker.js';

/** Completes the web export in `webDirectory` with what Expo does not generate. */
export async function finishWebExport(webDirectory) {
  await orderLaunchScripts(webDirectory);
  await writeServiceWorker(webDirectory);
}
