import { screen, waitFor } from '@testing-library/react-native';
import { performAction, pressControl, renderApp, renderList } from '../../../test/renderApp.js';
import { saveInvitation } from '../../database/sharing/savedInvitations.js';
import { replaceSharedLists } from '../../database/sharing/sharedLists.js';

const CODE = '7KQM-2XWD-9HTB-4RNC';
const LISTS = [{ name: 'Groceries' }];

test('an owner is told who left a list, until the notice is dismissed', async () => {
  let departures;
  const routes = { 'GET /lists/departures': () => ({ data: { departures } }) };
  function prepareDatabase(database, [list]) {
    departures = [{ listId: list.id, emails: ['kim@example.com'] }];
    routes[`DELETE /lists/${list.id}/departures`] = () => {
      departures = [];
      return { status: 204 };
    };
  }
  await renderApp({ lists: LISTS, isPro: true, routes, prepareDatabase });
  await screen.findByText('kim@example.com no longer sees this list.');

  await pressControl('Got it');

  await waitFor(() => expect(screen.queryByText('Someone left “Groceries”')).toBeNull());
});

test('deleting a shared list warns that its members lose it', async () => {
  function prepareDatabase(database, [list]) {
    const sharedLists = [{ listId: list.id, role: 'owner', memberCount: 3, isPaused: false }];
    return database.write((transaction) =>
      replaceSharedLists(transaction, { sharedLists, removalReasons: {} }),
    );
  }
  await renderApp({ lists: LISTS, isPro: true, prepareDatabase });

  await performAction('Groceries', 'button', 'remove');

  expect(await screen.findByText('2 other people lose it too')).toBeOnTheScreen();
});

describe('an earlier invitation', () => {
  async function showLastInvitation(response) {
    const invitation = { code: CODE, expiresAt: Date.now() + 60_000 };
    await renderList(
      {},
      {
        isPro: true,
        routes: { 'POST /invitations/accept': () => response },
        prepareDatabase: (database, [list]) => saveInvitation(database, list.id, invitation),
      },
    );
    await pressControl('Quick actions');
    await pressControl('Share');
    await pressControl('Show my last invitation');
  }

  test('is shown again', async () => {
    await showLastInvitation({ data: { role: 'owner' } });

    expect(await screen.findByText(CODE)).toBeOnTheScreen();
  });

  test('is not shown after another device has revoked it', async () => {
    await showLastInvitation({ status: 404, data: { code: 'invitation_not_found' } });

    expect(await screen.findByText(/^That invitation no longer works/)).toBeOnTheScreen();
  });
});
