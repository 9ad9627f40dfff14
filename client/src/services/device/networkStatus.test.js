import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDeviceNetworkStatus } from './networkStatus.js';

// Only the native module is a mock, so NetInfo's own reachability logic runs.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: null });

function emitConnection(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
}

function createNetworkStatus(probeBackend) {
  const appState = { subscribe: jest.fn() };
  const networkStatus = createDeviceNetworkStatus({ appState, probeBackend });
  return { networkStatus, emitAppState: appState.subscribe.mock.lastCall[0] };
}

test.each([
  [true, true],
  [null, true],
  [false, false],
])('with isConnected %s, isOnline is %s', (isConnected, expected) => {
  const { networkStatus } = createNetworkStatus();

  emitConnection(isConnected);

  expect(networkStatus.isOnline()).toBe(expected);
});

test('a connection starts no reachability request', () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unreachable'));
  createNetworkStatus();

  emitConnection(true);

  expect(fetch).not.toHaveBeenCalled();
});

describe('while NetInfo reports no connection', () => {
  async function createOfflineStatus(probeBackend) {
    const context = createNetworkStatus(probeBackend);
    // NetInfo's initial state must arrive before the event.
    await jest.advanceTimersByTimeAsync(0);
    emitConnection(false);
    return context;
  }

  test('a response from the backend on foreground sets the status to online', async () => {
    const { networkStatus, emitAppState } = await createOfflineStatus(async () => {});
    const listener = jest.fn();
    networkStatus.subscribe(listener);

    emitAppState('active');

    await waitFor(() => expect(listener).toHaveBeenCalledTimes(1));
    expect(networkStatus.isOnline()).toBe(true);
  });

  test('a failed probe leaves the status offline', async () => {
    const { networkStatus } = await createOfflineStatus(() => Promise.reject(new Error('offline')));

    await networkStatus.recheck();

    expect(networkStatus.isOnline()).toBe(false);
  });
});

test('recheck sends no request while online', async () => {
  const probeBackend = jest.fn();

  await createNetworkStatus(probeBackend).networkStatus.recheck();

  expect(probeBackend).not.toHaveBeenCalled();
});
