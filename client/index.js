import { launchApp } from './src/launchApp.js';

launchApp(() => require('./main.js'));
