import { waitFor } from '@testing-library/react-native';
import { performAction, pressControl, renderApp } from '../../../test/renderApp.js';
import { listListSummaries } from '../../database/lists/lists.js';

async function readListNames(database) {
  return (await listListSummaries(database)).map(({ name }) => name);
}

test('Move down changes the order of the lists', async () => {
  const { database } = await renderApp({ lists: [{ name: 'Groceries' }, { name: 'Party' }] });
  const [firstName, secondName] = await readListNames(database);
  await pressControl('Reorder lists');

  await performAction(firstName, 'listitem', 'moveDown');

  await waitFor(async () => expect(await readListNames(database)).toEqual([secondName, firstName]));
});
