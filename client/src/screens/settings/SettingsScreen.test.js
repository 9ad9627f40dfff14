import { screen } from '@testing-library/react-native';
import { renderSettings } from '../../../test/accountSteps.js';
import { pressControl } from '../../../test/renderApp.js';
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
