import { App } from '@tallybag/client/src/App.js';
import { registerServiceWorker } from '@tallybag/client/src/services/web/registerServiceWorker.js';
import { registerRootComponent } from 'expo';
import { createDevActions } from './app/createDevActions.js';
import { createDevServices } from './app/createDevServices.js';
import { createFontScaleSetter } from './app/createFontScaleSetter.js';
import { DevControls } from './app/DevControls.js';

// Browser tests set these options before the page loads, and call the actions directly.
const {
  apiUrl,
  hasControls = true,
  hasServiceWorker = false,
  refusesNotifications,
} = globalThis.tallybagDevOptions ?? {};
const services = createDevServices({ apiUrl, refusesNotifications });
const actions = createDevActions(services);
globalThis.tallybagDev = { services, actions, setFontScale: createFontScaleSetter() };
if (hasServiceWorker) {
  registerServiceWorker();
}

registerRootComponent(() => (
  <>
    <App services={services} />
    {hasControls && <DevControls actions={actions} />}
  </>
));
