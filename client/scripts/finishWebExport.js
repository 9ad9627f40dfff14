import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeServiceWorker } from './writeServiceWorker.js';

/**
 * The script is not inline, which the backend's content security policy forbids. As a hashed asset
 * it has a static route, and so arrives before the entry script.
 */
async function addWarmUpScript(webDirectory) {
  const source = await readFile(join(import.meta.dirname, 'warmUp.js'));
  const scriptPath = `/assets/warmUp.${createHash('md5').update(source).digest('hex')}.js`;
  await writeFile(join(webDirectory, scriptPath), source);

  const scriptTag = `<script src="${scriptPath}" async></script>`;
  const htmlPath = join(webDirectory, 'index.html');
  const html = await readFile(htmlPath, 'utf8');
  if (!html.includes(scriptTag)) {
    await writeFile(htmlPath, html.replace('</head>', `${scriptTag}</head>`));
  }
}

/** Adds the files that Expo does not generate to the web export in `webDirectory`. */
export async function finishWebExport(webDirectory) {
  await addWarmUpScript(webDirectory);
  await writeServiceWorker(webDirectory);
}
