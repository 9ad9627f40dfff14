import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { createServices } from './src/services/createServices.js';

const services = createServices();

registerRootComponent(() => <App services={services} />);
