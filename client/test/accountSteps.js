import { fireEvent, screen } from '@testing-library/react-native';
import { SIGN_IN_CODE } from './accountFixtures.js';
import { pressControl, renderApp, typeText } from './renderApp.js';

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

export async function requestCode(email = 'sam@example.com') {
  await typeText('Email', email);
  await pressControl('Send code');
}

export async function signInByMail(email) {
  await requestCode(email);
  await typeText('6-digit code', SIGN_IN_CODE);
}
