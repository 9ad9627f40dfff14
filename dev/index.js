import { launchApp } from '@tallybag/client/src/launchApp.js';

const requireMainModule = () => require('./main.js');

// A browser test may read this as soon as the page has loaded, before `launchApp` has run main.js.
Object.defineProperty(globalThis, 'tallybagDev', { get: () => requireMainModule().testHooks });

launchApp(requireMainModule);
