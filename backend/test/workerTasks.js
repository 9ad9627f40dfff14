import { threadId } from 'node:worker_threads';
import { MediaError } from '../src/ai/MediaError.js';

export function getThreadId() {
  return threadId;
}

export function incrementCounter(counter) {
  Atomics.add(counter, 0, 1);
}

export function rejectMedia() {
  throw new MediaError('invalid_media', 'body is not a JPEG');
}

export function runUntilAborted(startedFlag, { signal }) {
  Atomics.store(startedFlag, 0, 1);
  for (;;) {
    signal.throwIfAborted();
  }
}
