import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { createTestDatabase } from '../../../test/createTestDatabase.js';
import { createTestServices } from '../../../test/createTestServices.js';
import {
  findControl,
  performAction,
  pressControl,
  renderApp,
  renderList,
  typeText,
} from '../../../test/renderApp.js';
import { App } from '../../App.js';
import { checkItem } from '../../database/items/checkItems.js';
import { listItems } from '../../database/items/items.js';
import { getList, listListSummaries, updateList } from '../../database/lists/lists.js';

async function openListEditor() {
  await pressControl('Quick actions');
  await pressControl('Edit list');
}

test('a database that fails to open can be retried', async () => {
  const database = await createTestDatabase();
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk full'))
    .mockResolvedValue(database);
  render(
    <App
      services={createTestServices({
        database,
        token: null,
        isOnline: true,
        routes: {},
        overrides: { openDatabase },
      })}
    />,
  );

  await pressControl('Try again');

  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});

test('a card offers deletion as an accessibility action', async () => {
  await renderApp({ lists: [{ name: 'Party', items: [{ name: 'Cake' }, { name: 'Ice' }] }] });

  await performAction('Party', 'button', 'remove');

  expect(await screen.findByText('Its 2 items will be deleted too.')).toBeOnTheScreen();
});

test('a deleted list is removed from the database when its Undo expires', async () => {
  const { database } = await renderApp({ lists: [{ name: 'Party' }] });
  fireEvent(await findControl('Party'), 'longPress');

  await pressControl('Delete list');

  const readRows = () => database.read((reader) => reader.getAll('SELECT id FROM lists'));
  await waitFor(async () => expect(await readRows()).toEqual([]), { interval: 250 });
});

test('a wide window shows the selected list beside the cards', async () => {
  await renderApp({
    windowWidth: 900,
    lists: [{ name: 'Party' }, { name: 'Groceries', items: [{ name: 'Milk' }] }],
  });

  await pressControl('Groceries');

  expect(await findControl('Milk', 'checkbox')).toBeOnTheScreen();
  expect(await findControl('Party')).toBeOnTheScreen();
});

test('Duplicate list opens the copy', async () => {
  await renderList({ items: [{ name: 'Milk' }] });
  await pressControl('Quick actions');

  await pressControl('Duplicate list');

  expect(await screen.findByRole('heading', { name: 'Groceries (copy)' })).toBeOnTheScreen();
});

describe('list editor', () => {
  test('reads the budget in the device locale and currency', async () => {
    const deviceLocale = { languageTag: 'de-DE', currencyCode: 'EUR', regionCode: 'DE' };
    const { database } = await renderApp({ services: { deviceLocale } });
    await pressControl('New list');
    await typeText('Name', 'Umzug');
    await typeText('Budget (optional)', '2.400,00');

    await pressControl('Save');

    await screen.findByText('Add your first item');
    expect(await listListSummaries(database)).toMatchObject([
      { budgetMinor: 240_000, currency: 'EUR' },
    ]);
  });

  test('pressing the return key twice creates one list', async () => {
    const { database } = await renderApp();
    await pressControl('New list');
    await typeText('Name', 'Market');

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    await screen.findByText('Add your first item');
    expect(await listListSummaries(database)).toHaveLength(1);
  });

  test('a price too large for the new currency is named as the cause', async () => {
    await renderList({ currency: 'JPY', items: [{ name: 'House', unitPriceMinor: 50_000_000 }] });
    await openListEditor();
    await pressControl('Currency');
    fireEvent.press(await screen.findByRole('radio', { name: /^USD/ }));

    await pressControl('Save');

    expect(await screen.findByText(/too large for that currency/)).toBeOnTheScreen();
  });

  test('a budget is saved in the currency that was on screen', async () => {
    const { database, list } = await renderList({});
    await openListEditor();
    await typeText('Budget (optional)', '80');
    await updateList(database, list.id, { currency: 'JPY' });

    await pressControl('Save');

    expect(await screen.findByText('$80.00 left')).toBeOnTheScreen();
  });

  test('a blank name shows an error', async () => {
    await renderApp();
    await pressControl('New list');

    await pressControl('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a travel list shows Add budget instead of the budget field', async () => {
    await renderApp();
    await pressControl('New list');

    await pressControl('Travel', 'radio');

    expect(await findControl('Add budget')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Budget (optional)')).toBeNull();
  });

  test('changing the currency warns that amounts are not converted', async () => {
    await renderList({});
    await openListEditor();
    await pressControl('Currency');

    fireEvent.press(await screen.findByRole('radio', { name: /^JPY/ }));

    expect(await screen.findByText(/\$12\.50 becomes ¥13/)).toBeOnTheScreen();
  });

  test('changing the currency warns that earlier purchases leave Done', async () => {
    const { database, list } = await renderList({ items: [{ name: 'Tea', unitPriceMinor: 349 }] });
    const [item] = await listItems(database, list.id);
    await checkItem(database, item.id, { now: subDays(Date.now(), 1).getTime() });
    await openListEditor();
    await pressControl('Currency');

    fireEvent.press(await screen.findByRole('radio', { name: /^JPY/ }));

    expect(await screen.findByText(/1 item bought over 12 hours ago/)).toBeOnTheScreen();
  });

  test('a change of currency can be undone', async () => {
    await renderList({ items: [{ name: 'Tea', unitPriceMinor: 349 }] });
    await openListEditor();
    await pressControl('Currency');
    fireEvent.press(await screen.findByRole('radio', { name: /^JPY/ }));
    await pressControl('Save');
    await findControl('Price of Tea, ¥3');

    await pressControl('Undo');

    expect(await findControl('Price of Tea, $3.49')).toBeOnTheScreen();
  });

  test('saving keeps a field that changed elsewhere while the editor was open', async () => {
    const { database, list } = await renderList({ budgetMinor: 1000 });
    await openListEditor();
    await typeText('Name', 'Market');
    await updateList(database, list.id, { budgetMinor: 2000 });

    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Market' });
    expect(await getList(database, list.id)).toMatchObject({ budgetMinor: 2000 });
  });
});
