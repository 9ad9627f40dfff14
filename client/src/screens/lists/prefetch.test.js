import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findControl, pressControl, renderApp } from '../../../test/renderApp.js';
import { addItem } from '../../database/items/addItems.js';
import * as itemsModule from '../../database/items/items.js';

/** Renders Home and waits for the prefetch of its list. Later reads of the items never finish. */
async function renderPrefetchedList() {
  const readSpy = jest.spyOn(itemsModule, 'listItems');
  const app = await renderApp({ lists: [{ name: 'Groceries', items: [{ name: 'Butter' }] }] });
  await waitFor(() => expect(readSpy).toHaveBeenCalled());
  await readSpy.mock.results[0].value;
  readSpy.mockReturnValue(new Promise(() => {}));
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('a prefetched list opens without another read of its items', async () => {
  await renderPrefetchedList();

  await pressControl('Groceries');

  expect(await findControl('Butter', 'checkbox')).toBeOnTheScreen();
});

test('a list below the first three is read as soon as it is touched', async () => {
  const readSpy = jest.spyOn(itemsModule, 'listItems');
  const lists = ['Groceries', 'Hardware', 'Pharmacy', 'Garden'].map((name) => ({ name }));
  const app = await renderApp({ lists, isPro: true });

  fireEvent(await findControl('Garden'), 'pressIn');

  expect(readSpy).toHaveBeenCalledWith(app.database, app.lists[3].id);
});

test('a list that changed after its prefetch does not open with the outdated rows', async () => {
  const { database, lists } = await renderPrefetchedList();
  await addItem(database, lists[0].id, { name: 'Milk' });

  await pressControl('Groceries');

  expect(screen.queryByRole('checkbox', { name: /^Butter/ })).toBeNull();
});
