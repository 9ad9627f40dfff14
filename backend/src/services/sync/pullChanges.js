import { withTransaction } from '../../database/pool.js';
import { setMembershipPaused } from '../../repositories/membershipRepository.js';
import {
  renewHistoryVersions,
  renewListVersions,
  renewOwnerVersions,
} from '../../repositories/recordRepository.js';
import { lockAccountScopes } from '../../repositories/scopeRepository.js';
import {
  advanceSyncVersions,
  findSyncPage,
  setAccountPaused,
} from '../../repositories/syncAccountRepository.js';
import { createUnauthorizedError, hashToken } from '../sessionService.js';
import { assertSyncAccess, requireSyncState } from './syncAccess.js';

const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})$/;

/** Text that is not a cursor starts from the beginning. */
function parseCursor(text) {
  const match = text.match(CURSOR_PATTERN);
  return match ? { epoch: match[1], version: Number(match[2]) } : { epoch: null, version: 0 };
}

function findOutdatedScopes(state) {
  return state.joinedScopes.filter(({ isPaused, isOwnerPro }) => isPaused === isOwnerPro);
}

function isAccountPauseOutdated({ isPaused, isPro }) {
  return isPaused === isPro;
}

/**
 * A subscription lapses without an event, so the first pull that sees the change stores it. The
 * cursor moves past paused records, and so resuming gives them new versions.
 */
function updatePauses(pool, accountId) {
  return withTransaction(pool, async (client) => {
    const { accounts } = await lockAccountScopes(client, accountId);
    const state = await requireSyncState(client, accountId);
    if (isAccountPauseOutdated(state)) {
      await setAccountPaused(client, { accountId, isPaused: !state.isPro });
      if (state.isPro) {
        await renewOwnerVersions(client, accountId);
      }
    }
    for (const { scopeId, isOwnerPro } of findOutdatedScopes(state)) {
      await setMembershipPaused(client, { scopeId, accountId, isPaused: !isOwnerPro });
      if (isOwnerPro) {
        await renewListVersions(client, scopeId);
        await renewHistoryVersions(client, scopeId);
      }
    }
    await advanceSyncVersions(client, [...accounts.keys()]);
  });
}

function describeSharedLists(state) {
  const describeList = ({ scopeId, guestCount }, role, isPaused) => ({
    listId: scopeId,
    role,
    memberCount: guestCount + 1,
    isPaused,
  });
  return [
    ...state.sharedScopes.map((scope) => describeList(scope, 'owner', state.isPaused)),
    ...state.joinedScopes.map((scope) => describeList(scope, 'guest', scope.isPaused)),
  ];
}

function getNewRemovals({ removals, afterVersion }) {
  return removals.filter(({ version }) => version > afterVersion);
}

async function requireSyncPage(pool, query) {
  const page = await findSyncPage(pool, query);
  if (page === null) {
    throw createUnauthorizedError();
  }
  // A free account that has lost its last list may still learn why.
  if (getNewRemovals(page.state).length === 0) {
    assertSyncAccess(page.state);
  }
  return page;
}

/**
 * Returns the pull response, with `recordJsons`, the JSON text of each record, for `records`.
 * The statement that reads the page also verifies `token`.
 */
export async function pullChanges(pool, { token, since, limit, writerId }) {
  const query = { tokenHash: hashToken(token), limit, writerId };
  let page = await requireSyncPage(pool, { ...query, cursor: parseCursor(since) });
  if (isAccountPauseOutdated(page.state) || findOutdatedScopes(page.state).length > 0) {
    const { accountId, epoch, afterVersion } = page.state;
    await updatePauses(pool, accountId);
    page = await requireSyncPage(pool, { ...query, cursor: { epoch, version: afterVersion } });
  }

  const { state, recordJsons, lastVersion, hasMore } = page;
  const removals = getNewRemovals(state);
  return {
    epoch: state.epoch,
    serverTime: Date.now(),
    recordJsons,
    removedScopeIds: removals.map(({ scopeId }) => scopeId),
    removalReasons: Object.fromEntries(removals.map(({ scopeId, reason }) => [scopeId, reason])),
    sharedLists: describeSharedLists(state),
    listMembers: state.listMembers,
    isPro: !state.isPaused,
    displayName: state.displayName,
    cursor: `${state.epoch}.${lastVersion}`,
    hasMore,
  };
}
