import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDeviceNetworkStatus } from './networkStatus.js';

// Only the native module is a mock, so NetInfo's own reachability logic runs.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: null });

function emitConnection(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
}

test.each([
  [true, true],
  [null, true],
  [false, false],
])('with isConnected %s, isOnline is %s', (isConnected, expected) => {
  const networkStatus = createDeviceNetworkStatus();

  emitConnection(isConnected);

  expect(networkStatus.isOnline()).toBe(expected);
});

test('a connection starts no reachability request', () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unreachable'));
  createDeviceNetworkStatus();

  emitConnection(true);

  expect(fetch).not.toHaveBeenCalled();
});
