import { withTransaction } from '../../database/pool.js';
import { setMembershipPaused } from '../../repositories/membershipRepository.js';
import {
  listChangedRecords,
  renewListVersions,
  renewOwnerVersions,
} from '../../repositories/recordRepository.js';
import { lockAccountScopes } from '../../repositories/scopeRepository.js';
import { advanceSyncVersions, setAccountPaused } from '../../repositories/syncAccountRepository.js';
import { assertSyncAccess, requireSyncState } from './syncAccess.js';

/** A cursor that this history of the database did not issue starts from the beginning. */
function getCursorVersion(cursor, state) {
  const [epoch, versionText] = cursor.split('.');
  const version = Number(versionText);
  return epoch === state.epoch && version <= state.version ? version : 0;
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
      }
    }
    await advanceSyncVersions(client, [...accounts.keys()]);
    return requireSyncState(client, accountId);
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

async function readPage(pool, { accountId, state, afterVersion, limit }) {
  if (afterVersion === state.version) {
    return [];
  }
  const ownSources = state.isPaused ? [] : [{ ownerId: accountId, scopeId: null }];
  return listChangedRecords(pool, {
    sources: [...ownSources, ...state.joinedScopes.filter(({ isPaused }) => !isPaused)],
    afterVersion,
    lastVersion: state.version,
    // One extra row shows whether another page follows.
    limit: limit + 1,
  });
}

/** Returns the pull response, with `recordJsons`, the JSON text of each record, for `records`. */
export async function pullChanges(pool, { accountId, cursor, limit }) {
  let state = await requireSyncState(pool, accountId);
  const afterVersion = getCursorVersion(cursor, state);
  const getNewRemovals = () => state.removals.filter(({ version }) => version > afterVersion);

  // A free account that has lost its last list may still learn why.
  if (getNewRemovals().length === 0) {
    assertSyncAccess(state);
  }
  if (isAccountPauseOutdated(state) || findOutdatedScopes(state).length > 0) {
    state = await updatePauses(pool, accountId);
  }

  const rows = await readPage(pool, { accountId, state, afterVersion, limit });
  const hasMore = rows.length > limit;
  const pageRows = rows.slice(0, limit);
  const removals = getNewRemovals();
  return {
    epoch: state.epoch,
    serverTime: Date.now(),
    recordJsons: pageRows.map(({ recordJson }) => recordJson),
    removedScopeIds: removals.map(({ scopeId }) => scopeId),
    removalReasons: Object.fromEntries(removals.map(({ scopeId, reason }) => [scopeId, reason])),
    sharedLists: describeSharedLists(state),
    isPro: !state.isPaused,
    cursor: `${state.epoch}.${hasMore ? pageRows.at(-1).version : state.version}`,
    hasMore,
  };
}
