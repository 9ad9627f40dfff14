import { act, screen, waitFor } from '@testing-library/react-native';
import { createAccountRoutes } from '../../../test/accountFixtures.js';
import {
  findControl,
  pressControl,
  renderApp,
  renderList,
  typeText,
} from '../../../test/renderApp.js';
import { setSetting } from '../../database/core/settings.js';
import { removeJoinedList } from '../../database/sharing/lostLists.js';
import { replaceSharedLists } from '../../database/sharing/sharedLists.js';

const CODE = '7KQM-2XWD-9HTB-4RNC';

/** Stores what a pull reports for a list that is shared. */
function markListAsShared(database, list, fields) {
  const sharedList = { listId: list.id, role: 'owner', memberCount: 2, isPaused: false, ...fields };
  return database.write((transaction) =>
    replaceSharedLists(transaction, { sharedLists: [sharedList], removalReasons: {} }),
  );
}

function createMembers(guestCount) {
  return Array.from({ length: guestCount + 1 }, (_, index) => ({
    accountId: `account-${index}`,
    displayName: `member${index}`,
    email: `member${index}@example.com`,
    role: index === 0 ? 'owner' : 'guest',
  }));
}

describe('a shared list that does not sync', () => {
  test.each([
    ['owner', 'Your Pro plan has ended. Nothing is lost.'],
    ['guest', 'The owner’s Pro plan has ended. Your changes are kept.'],
  ])('shows the %s that the owner’s Pro has expired', async (role, expectedMessage) => {
    const prepareDatabase = (database, [list]) =>
      markListAsShared(database, list, { role, isPaused: true });

    await renderList({}, { isSignedIn: true, prepareDatabase });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows that the user is signed out', async () => {
    await renderList(
      {},
      { prepareDatabase: (database, [list]) => markListAsShared(database, list) },
    );

    expect(await screen.findByText('You’re signed out')).toBeOnTheScreen();
  });

  test('offers to turn sync on', async () => {
    async function prepareDatabase(database, [list]) {
      await markListAsShared(database, list);
      await setSetting(database, 'syncEnabled', false);
    }
    await renderList({}, { isPro: true, prepareDatabase });

    await pressControl('Turn on');

    await waitFor(() => expect(screen.queryByText('Sync is off')).toBeNull());
  });
});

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

  test('after joining again, Home offers the unsent changes without the lost notice', async () => {
    const { database, lists } = await renderLostList('removed');

    await act(() => markListAsShared(database, lists[0], { role: 'guest' }));

    await screen.findByText('Your earlier changes to “Groceries”');
    expect(screen.queryByText(/no longer shared/)).toBeNull();
  });

  test('discarding unsynced changes asks for confirmation', async () => {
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
    [404, 'invitation_not_found', 'This invitation doesn’t work'],
    [409, 'list_full', 'This list is full'],
  ])('a pasted link that gets %i %s shows its cause', async (status, code, expectedTitle) => {
    await openJoinScreen({
      routes: { 'POST /invitations/accept': () => ({ status, data: { code } }) },
    });
    await typeText('Code or link', `https://tallybag.test/join/${CODE}`);

    await pressControl('Join list');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('is possible at the free limit', async () => {
    await openJoinScreen({
      lists: [{ name: 'First' }, { name: 'Second' }, { name: 'Third' }],
      routes: {
        'POST /invitations/accept': () => ({ data: { listId: 'list-1', role: 'guest' } }),
      },
    });
    await typeText('Code or link', CODE);

    await pressControl('Join list');

    expect(await screen.findByText(/^You joined/)).toBeOnTheScreen();
  });

  test('Join is disabled offline', async () => {
    await openJoinScreen({ isOnline: false });

    expect(await findControl('Join list')).toBeDisabled();
  });
});

describe('the share sheet', () => {
  /** `listRoutes` maps "METHOD path" below the list's URL to a handler. */
  async function openShareSheet({ isShared = false, listRoutes = {}, ...options } = {}) {
    const routes = { ...options.routes };
    async function prepareDatabase(database, [list]) {
      for (const [routeKey, handler] of Object.entries(listRoutes)) {
        const [method, path] = routeKey.split(' ');
        routes[`${method} /lists/${list.id}/${path}`] = handler;
      }
      if (isShared) {
        await markListAsShared(database, list);
      }
    }
    await renderList({ items: [{ name: 'Bread' }] }, { ...options, routes, prepareDatabase });
    await pressControl('Quick actions');
    await pressControl('Share');
  }

  const createInvitation = () => ({ data: { code: CODE, expiresAt: Date.now() } });

  test('a free user sends the list as text', async () => {
    const shareText = jest.fn(async () => 'shared');
    await openShareSheet({ services: { shareSheet: { shareText } } });

    await pressControl('Send as text');

    await waitFor(() => expect(shareText).toHaveBeenCalledWith('Groceries\n\nBakery\n☐ Bread'));
  });

  test('a free user who invites is shown the paywall', async () => {
    await openShareSheet();

    await pressControl('Invite people');

    expect(await screen.findByText('Unlimited lists')).toBeOnTheScreen();
  });

  test('inviting continues after a purchase', async () => {
    await openShareSheet({
      isSignedIn: true,
      routes: createAccountRoutes(),
      listRoutes: { 'POST invitations': createInvitation },
    });
    await pressControl('Invite people');

    await pressControl('Subscribe for $19.99 a year');

    expect(await screen.findByText(CODE)).toBeOnTheScreen();
  });

  test('Revoke removes the invitation’s code', async () => {
    await openShareSheet({
      isPro: true,
      listRoutes: {
        'GET members': () => ({ data: { members: createMembers(0), invitationCount: 1 } }),
        'POST invitations': createInvitation,
        'DELETE invitations': () => ({ status: 204 }),
      },
    });
    await pressControl('Invite people');
    await screen.findByText(CODE);

    await pressControl('Revoke invitations');

    await screen.findByText(/^Revoked/);
    await waitFor(() => expect(screen.queryByText(CODE)).toBeNull());
  });

  test('a new invitation can be revoked when the members fail to load', async () => {
    await openShareSheet({ isPro: true, listRoutes: { 'POST invitations': createInvitation } });

    await pressControl('Invite people');

    expect(await findControl('Revoke invitations')).toBeEnabled();
  });

  test('a signed-out member is asked to sign in to see the others', async () => {
    await openShareSheet({ isShared: true });

    expect(await screen.findByText('Sign in to see who’s on this list')).toBeOnTheScreen();
  });

  test('the owner of a list with 5 guests is shown that it is full', async () => {
    const listMembers = () => ({ data: { members: createMembers(5), invitationCount: 0 } });

    await openShareSheet({
      isPro: true,
      isShared: true,
      listRoutes: { 'GET members': listMembers },
    });

    expect(await screen.findByText('This list is full')).toBeOnTheScreen();
  });

  test('members that failed to load appear after a retry', async () => {
    const listMembers = jest.fn(() => ({ status: 500, data: {} }));
    await openShareSheet({
      isPro: true,
      isShared: true,
      listRoutes: { 'GET members': listMembers },
    });
    await screen.findByText('Couldn’t load who’s on this list');
    listMembers.mockReturnValue({ data: { members: createMembers(1), invitationCount: 0 } });

    await pressControl('Try again');

    expect(await findControl('Remove member1@example.com')).toBeOnTheScreen();
  });

  test('a member’s long address can break at its punctuation', async () => {
    const listMembers = () => ({ data: { members: createMembers(1), invitationCount: 0 } });

    await openShareSheet({
      isPro: true,
      isShared: true,
      listRoutes: { 'GET members': listMembers },
    });

    expect(await screen.findByText('member1\u200b@example\u200b.com')).toBeOnTheScreen();
  });
});
