import { Platform } from 'react-native';
import { launchApp } from './src/launch/launchApp.js';

// A web build omits the `require`, which would put the whole app into its entry script.
launchApp(() => (Platform.OS === 'web' ? import('./main.js') : require('./main.js')));
