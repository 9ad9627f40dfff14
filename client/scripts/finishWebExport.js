import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeServiceWorker } from './writeServiceWorker.js';

// Not inline, which the backend's content security policy forbids.
const WARM_UP_TAG = '<script src="/warmUp.js" async></script>';

async function addWarmUpScript(webDirectory) {
  await copyFile(join(import.meta.dirname, 'warmUp.js'), join(webDirectory, 'warmUp.js'));
  const htmlPath = join(webDirectory, 'index.html');
  const html = await readFile(htmlPath, 'utf8');
  if (!html.includes(WARM_UP_TAG)) {
    await writeFile(htmlPath, html.replace('</head>', `${WARM_UP_TAG}</head>`));
  }
}

/** Adds the files that Expo does not generate to the web export in `webDirectory`. */
export async function finishWebExport(webDirectory) {
  await addWarmUpScript(webDirectory);
  await writeServiceWorker(webDirectory);
}
