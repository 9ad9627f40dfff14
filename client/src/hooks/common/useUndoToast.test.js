import { act, screen } from '@testing-library/react-native';
import { findControl, performAction, pressControl, renderList } from '../../../test/renderApp.js';
import { listItems } from '../../database/items/items.js';
import { expireToast, useToastStore } from '../../store/useToastStore.js';

async function deleteMilkAndEggs() {
  const app = await renderList({ items: [{ name: 'Milk' }, { name: 'Eggs' }, { name: 'Tea' }] });
  await performAction('Milk', 'checkbox', 'delete');
  await screen.findByText('Deleted “Milk”');
  const firstToast = useToastStore.getState().toast;
  await performAction('Eggs', 'checkbox', 'delete');
  await screen.findByText('Deleted 2 items');
  return { ...app, firstToast, sharedToast: useToastStore.getState().toast };
}

test('two quick deletions share one toast, which undoes both', async () => {
  await deleteMilkAndEggs();

  await pressControl('Undo');

  expect(await findControl('Milk', 'checkbox')).toBeOnTheScreen();
  expect(await findControl('Eggs', 'checkbox')).toBeOnTheScreen();
});

test('the shared toast lasts until the first deletion’s time ends', async () => {
  const { firstToast, sharedToast } = await deleteMilkAndEggs();

  expect(sharedToast.expiresAt).toBe(firstToast.expiresAt);
});

test('the second deletion can be undone after the first one’s time has ended', async () => {
  const { database, list, sharedToast } = await deleteMilkAndEggs();
  act(() => expireToast(sharedToast));
  await screen.findByText('Deleted “Eggs”');

  await pressControl('Undo');

  await findControl('Eggs', 'checkbox');
  expect(await listItems(database, list.id)).toMatchObject([{ name: 'Eggs' }, { name: 'Tea' }]);
});
