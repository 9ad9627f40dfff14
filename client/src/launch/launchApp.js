import { Platform } from 'react-native';

/**
 * Calls `loadMainModule`, which registers the root component. A phone needs that component at once,
 * and runs each module only at its first use.
 */
export function launchApp(loadMainModule) {
  if (Platform.OS === 'web') {
    require('./launchInBrowser.js').launchInBrowser(loadMainModule);
  } else {
    // Hermes has no Intl.PluralRules, which i18next needs.
    require('intl-pluralrules');
    loadMainModule();
  }
}
