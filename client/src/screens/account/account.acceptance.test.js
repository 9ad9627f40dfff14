import { screen } from '@testing-library/react-native';
import { createAccountRoutes, createProEntitlement } from '../../../test/accountFixtures.js';
import { openTab, signInByMail } from '../../../test/accountSteps.js';
import { findControl, pressControl, renderApp } from '../../../test/renderApp.js';

test('acceptance 11: Restore shows Pro and removes the free-limit banner', async () => {
  const routes = createAccountRoutes({ entitlement: createProEntitlement() });
  await renderApp({ lists: [{ name: 'Groceries' }], routes });
  await screen.findByText('1 of 3 free lists used');

  await openTab('Settings');
  await pressControl('Restore purchases');
  await signInByMail();

  expect(await screen.findByText('Your Pro subscription is restored.')).toBeOnTheScreen();
  expect(screen.getByText('Tallybag Pro')).toBeOnTheScreen();
  await openTab('Lists');
  await findControl('Groceries');
  expect(screen.queryByText('1 of 3 free lists used')).toBeNull();
});
