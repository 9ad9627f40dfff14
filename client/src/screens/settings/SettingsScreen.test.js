import { screen } from '@testing-library/react-native';
import { renderSettings } from '../../../test/accountSteps.js';
import { pressControl } from '../../../test/renderApp.js';
import { setClock } from '../../../test/setClock.js';
import { getSetting } from '../../database/core/settings.js';

test('the Sync switch sends a free user to the paywall', async () => {
  await renderSettings();

  await pressControl('Sync', 'switch');

  expect(await screen.findByText('Your lists on your phone, tablet and computer.')).toBeTruthy();
});

test('the Sync switch turns sync off', async () => {
  await renderSettings({ isPro: true });
  await screen.findByRole('switch', { name: /^Sync/, checked: true });

  await pressControl('Sync', 'switch');

  expect(await screen.findByText('Off. Changes stay on this device.')).toBeOnTheScreen();
});

test('the chosen appearance is stored', async () => {
  const { database } = await renderSettings();

  await pressControl('Dark', 'radio');

  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(await getSetting(database, 'appearance')).toBe('dark');
});

test('the renewal date has the app’s language and the region’s order', async () => {
  setClock('2027-06-20T12:00');
  const deviceLocale = { languageTag: 'fr-FR', currencyCode: 'EUR', regionCode: 'FR' };

  await renderSettings({ isPro: true, services: { deviceLocale } });

  expect(await screen.findByText(/renews on 19 June 2028/)).toBeOnTheScreen();
});
