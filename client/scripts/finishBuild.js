import { writeServiceWorker } from './writeServiceWorker.js';

await writeServiceWorker('dist');
