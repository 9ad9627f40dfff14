import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { seedLists } from '../../dev/app/seedLists.js';
import { App } from '../src/App.js';
import { setSetting } from '../src/database/core/settings.js';
import { hideToast } from '../src/store/useToastStore.js';
import { createProEntitlement } from './accountFixtures.js';
import { createTestDatabase } from './createTestDatabase.js';
import { createTestServices } from './createTestServices.js';
import { findUnlabelledControls } from './findUnlabelledControls.js';

export const TEST_ACCOUNT = {
  id: '6f1c1a52-7d0e-4c57-9a35-0c6c2f6d8a11',
  email: 'shopper@example.com',
};

/**
 * Renders the whole app on real SQLite and waits for Home. `lists` are as in `seedLists`, `routes`
 * as in `createTestServices`, and `prepareDatabase(database, lists)` runs before the launch.
 */
export async function renderApp({
  lists = [],
  isPro = false,
  isSignedIn = isPro,
  isOnline = true,
  windowWidth = 390,
  routes = {},
  services: overrides,
  prepareDatabase,
} = {}) {
  const database = await createTestDatabase();
  const createdLists = await seedLists(database, lists);
  if (isSignedIn) {
    await setSetting(database, 'account', TEST_ACCOUNT);
  }
  if (isPro) {
    await setSetting(database, 'entitlement', createProEntitlement());
  }
  await prepareDatabase?.(database, createdLists);
  const services = createTestServices({
    database,
    token: isSignedIn ? 'test-token' : null,
    isOnline,
    routes,
    overrides,
  });

  hideToast();
  Dimensions.set({ window: { width: windowWidth, height: 844, scale: 3, fontScale: 1 } });
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Your lists' });
  return { database, services, lists: createdLists };
}

/** Finds the control whose label is `name`, or `name` followed by a comma and details. */
export function findControl(name, role = 'button') {
  const pattern = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
  return screen.findByRole(role, { name: pattern });
}

/** Presses a control, and fails if any control on screen lacks a role or a label. */
export async function pressControl(name, role = 'button') {
  const control = await findControl(name, role);
  expect(findUnlabelledControls(screen.root)).toEqual([]);
  fireEvent.press(control);
}

/** Performs the accessibility action `actionName` on a control. */
export async function performAction(name, role, actionName) {
  fireEvent(await findControl(name, role), 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitQuickAdd(text) {
  await typeText('Add an item', text);
  await pressControl('Add item');
}

/** Renders the app with `list` and opens it. */
export async function renderList(list, options) {
  const listFields = { name: 'Groceries', ...list };
  const { lists, ...app } = await renderApp({
    ...options,
    lists: [listFields, ...(options?.lists ?? [])],
  });
  await pressControl(listFields.name);
  await screen.findByLabelText('Add an item');
  return { ...app, list: lists[0], lists };
}
