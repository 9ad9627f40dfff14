import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { createServices } from './src/services/createServices.js';
import { registerServiceWorker } from './src/services/web/registerServiceWorker.js';

const services = createServices();
registerServiceWorker();

registerRootComponent(() => <App services={services} />);
