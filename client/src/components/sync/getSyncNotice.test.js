import { getSyncNotice } from './getSyncNotice.js';

const DEFAULT_STATE = { isEnabled: true, pendingCount: 0, rejectedRecords: [] };

test.each([
  [{ status: 'idle' }, null],
  [{ status: 'syncing' }, null],
  [{ status: 'offline' }, null],
  [{ status: 'off', rejectedRecords: [{}] }, null],
  [{ status: 'paused', pendingCount: 2 }, null],
  [{ status: 'needsConsent', isEnabled: false }, null],
  [{ status: 'syncing', pendingCount: 2 }, 'syncing'],
  [{ status: 'offline', pendingCount: 3 }, 'offline'],
  [{ status: 'error' }, 'error'],
  [{ status: 'needsSignIn', pendingCount: 3 }, 'needsSignIn'],
  [{ status: 'idle', rejectedRecords: [{}] }, 'rejected'],
])('the notice for %j is %j', (state, expectedNotice) => {
  expect(getSyncNotice({ ...DEFAULT_STATE, ...state })).toEqual(expectedNotice);
});
