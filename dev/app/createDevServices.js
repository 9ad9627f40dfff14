import { createServices } from '@tallybag/client/src/services/createServices.js';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createFakeBilling } from './createFakeBilling.js';
import { createFakeNotifications } from './createFakeNotifications.js';

const BACKEND_PORT = 3000;
const SAMPLE_LEGAL_URLS = {
  privacyPolicy: 'https://example.com/privacy',
  terms: 'https://example.com/terms',
};

/** The backend runs on the computer that serves the bundle, so a phone needs no configuration. */
function getDevApiUrl() {
  const hostname =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${hostname}:${BACKEND_PORT}`;
}

/**
 * The production services with the fake Billing and sample legal links. `refusesNotifications`
 * imitates a phone that does.
 */
export function createDevServices({ apiUrl, refusesNotifications }) {
  const services = createServices({
    apiUrl: apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(),
  });
  const notifications = refusesNotifications
    ? createFakeNotifications({ willAllow: false })
    : services.notifications;
  return {
    ...services,
    billing: createFakeBilling(services),
    legalUrls: SAMPLE_LEGAL_URLS,
    notifications,
  };
}
