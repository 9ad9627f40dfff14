import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let wakeLockCount = 0;

// The system can deny a wake lock, for example in battery saver. The screen then dims as usual.
function ignoreWakeLockError() {}

export const keepAwake = {
  /** Keeps the screen on. Returns the function that releases this wake lock, and no other. */
  acquireWakeLock() {
    wakeLockCount += 1;
    const tag = `wakeLock${wakeLockCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(ignoreWakeLockError);
    return function releaseWakeLock() {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreWakeLockError);
    };
  },
};
