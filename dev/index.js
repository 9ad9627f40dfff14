import { launchApp } from '@tallybag/client/src/launch/launchApp.js';
import { Platform } from 'react-native';

// A web build omits the `require`, which would put the whole app into its entry script.
launchApp(() => (Platform.OS === 'web' ? import('./main.js') : require('./main.js')));
