import { screen, waitFor } from '@testing-library/react-native';
import {
  findControl,
  pressControl,
  renderApp,
  renderList,
  typeText,
} from '../../test/renderApp.js';
import { removeJoinedList } from '../database/sync/lostLists.js';

const CODE = '7KQM-2XWD-9HTB-4RNC';

describe('lost access', () => {
  function renderLostList(reason) {
    return renderApp({
      lists: [{ name: 'Groceries', items: [{ name: 'Milk' }] }],
      prepareDatabase: (database, [list]) =>
        database.write((transaction) => removeJoinedList(transaction, { listId: list.id, reason })),
    });
  }

  test.each([
    ['removed', 'The owner removed you from it.'],
    ['left', 'You left this list.'],
    ['list_deleted', 'The owner deleted it.'],
    ['owner_deleted', 'The owner deleted their account.'],
  ])('Home explains the reason %s', async (reason, expectedMessage) => {
    await renderLostList(reason);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('discarding unsynced changes asks first', async () => {
    await renderLostList('removed');

    await pressControl('Discard');

    expect(
      await screen.findByText('Your 2 changes that weren’t sent are stored only here.'),
    ).toBeOnTheScreen();
  });
});

describe('joining', () => {
  async function openJoinScreen(options) {
    await renderApp({ isSignedIn: true, ...options });
    await pressControl('Start a list');
    await pressControl('Join a list');
  }

  test.each([
    [410, 'invitation_expired', 'This invitation has expired'],
    [409, 'list_full', 'This list is full'],
  ])('a pasted link that gets %i %s shows its cause', async (status, code, expectedTitle) => {
    await openJoinScreen({
      routes: { 'POST /invitations/accept': () => ({ status, data: { code } }) },
    });
    await typeText('Code or link', `https://tallybag.test/join/${CODE}`);

    await pressControl('Join list');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('Join is disabled offline', async () => {
    await openJoinScreen({ isOnline: false });

    expect(await findControl('Join list')).toBeDisabled();
  });
});

describe('the share sheet', () => {
  async function openShareSheet(options) {
    await renderList({ items: [{ name: 'Bread' }] }, options);
    await pressControl('Quick actions');
    await pressControl('Share');
  }

  test('a free user sends the list as text', async () => {
    const shareText = jest.fn(async () => 'shared');
    await openShareSheet({ services: { files: { shareText } } });

    await pressControl('Send as text');

    await waitFor(() => expect(shareText).toHaveBeenCalledWith('Groceries\n\nBakery\n☐ Bread'));
  });

  test('a free user who invites gets the paywall', async () => {
    await openShareSheet();

    await pressControl('Invite people');

    expect(await screen.findByText('Unlimited lists')).toBeOnTheScreen();
  });
});
