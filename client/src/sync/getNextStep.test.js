import { getNextStep, shouldConnect } from './getNextStep.js';

/** A Pro account in the foreground, after a successful run. */
const IDLE = {
  status: 'idle',
  isRunning: false,
  isForeground: true,
  isOnline: true,
  pendingCount: 0,
  hasJoinedList: false,
  ownsSharedList: false,
  isPro: true,
  canPushOwnRecords: true,
  isRunRequested: false,
  hasResumed: false,
  hasLocalChange: false,
  failureCount: 0,
  timeoutCount: 0,
  jitter: 0,
};

const EDIT = { hasLocalChange: true, pendingCount: 1 };
const FREE = { isPro: false, canPushOwnRecords: false };
const BACKGROUND = { isForeground: false };
const SERVER_ERROR = { status: 'error', failureCount: 3 };
const NO_RESPONSE = { status: 'offline', failureCount: 3 };
const NO_NETWORK = { ...NO_RESPONSE, isOnline: false };
const PAUSED = { status: 'paused', canPushOwnRecords: false };

describe('getNextStep', () => {
  test.each([
    ['on a request', { isRunRequested: true }],
    ['on a request during backoff', { ...SERVER_ERROR, isRunRequested: true }],
    ['on a request in the background', { ...BACKGROUND, isRunRequested: true }],
    ['on a request of a free account', { ...FREE, isRunRequested: true }],
    ['on resuming', { hasResumed: true }],
    ['on resuming with a free account', { ...FREE, hasResumed: true }],
    [
      'on entering the background with a pending change',
      { ...BACKGROUND, hasResumed: true, pendingCount: 1 },
    ],
    ['after an edit', EDIT],
    ['after an edit in the background', { ...BACKGROUND, ...EDIT }],
    ['after an edit of a free guest', { ...FREE, hasJoinedList: true, ...EDIT }],
    [
      'after a lapsed owner deletes a shared list',
      { ...FREE, ...PAUSED, ownsSharedList: true, ...EDIT },
    ],
    ['after an edit that follows a request without a response', { ...NO_RESPONSE, ...EDIT }],
    ['after an edit once the backoff is reset', { status: 'error', failureCount: 0, ...EDIT }],
  ])('runs %s', (_, changes) => {
    expect(getNextStep({ ...IDLE, ...changes })).toEqual({ action: 'run' });
  });

  test.each([
    [60_000, 'when idle', {}],
    [60_000, 'after an edit that adds nothing to the queue', { hasLocalChange: true }],
    [60_000, 'when paused', PAUSED],
    [60_000, 'when paused with a pending change', { ...PAUSED, pendingCount: 1 }],
    [60_000, 'for a free guest', { ...FREE, hasJoinedList: true }],
    [60_000, 'when only the server reports Pro', { isPro: false }],
    [30, 'when a run has left a pending change', { pendingCount: 1 }],
    [500, 'after the first failure', { status: 'error', failureCount: 1 }],
    [2000, 'after the third failure', SERVER_ERROR],
    [3000, 'after the third failure with a jitter of 0.5', { ...SERVER_ERROR, jitter: 0.5 }],
    [30_000, 'after the twentieth failure', { status: 'error', failureCount: 20 }],
    [2000, 'after an edit during backoff', { ...SERVER_ERROR, ...EDIT }],
    [2000, 'after the third request without a response', NO_RESPONSE],
    [
      2000,
      'after a failed push in the background',
      { ...SERVER_ERROR, ...BACKGROUND, pendingCount: 1 },
    ],
  ])('schedules a run in %d ms %s', (delayMs, _, changes) => {
    expect(getNextStep({ ...IDLE, ...changes })).toEqual({ action: 'schedule', delayMs });
  });

  test.each([
    ['during a run', { isRunning: true, isRunRequested: true }],
    ['without a network', { ...NO_NETWORK, pendingCount: 1 }],
    ['in the background', BACKGROUND],
    ['on entering the background', { ...BACKGROUND, hasResumed: true }],
    ['after a failed pull in the background', { ...SERVER_ERROR, ...BACKGROUND }],
    ['when paused in the background', { ...PAUSED, ...BACKGROUND, pendingCount: 1 }],
    ['for a free account without a joined list', FREE],
    ['after a failure of a free account without a joined list', { ...FREE, ...SERVER_ERROR }],
  ])('waits %s', (_, changes) => {
    expect(getNextStep({ ...IDLE, ...changes })).toEqual({ action: 'wait' });
  });

  test('stops after a 401, even with a request', () => {
    const state = { ...IDLE, status: 'needsSignIn', isRunRequested: true };

    expect(getNextStep(state)).toEqual({ action: 'stop' });
  });
});

test.each([
  [true, 'for a Pro account', {}],
  [true, 'for a free guest', { ...FREE, hasJoinedList: true }],
  [false, 'for a free account without a joined list', FREE],
  [false, 'in the background', BACKGROUND],
  [false, 'without a network', NO_NETWORK],
])('shouldConnect is %s %s', (expectedResult, _, changes) => {
  expect(shouldConnect({ ...IDLE, ...changes })).toBe(expectedResult);
});
