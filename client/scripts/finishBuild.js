import { finishWebExport } from './finishWebExport.js';

await finishWebExport('dist');
