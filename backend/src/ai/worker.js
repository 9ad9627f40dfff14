import { workerData } from 'node:worker_threads';
import { MediaError } from './MediaError.js';

/** The entry point of a worker thread. A task is an exported `(input, options) => result`. */
export async function handleTask({ taskName, input, options, abortFlag }) {
  const signal = {
    throwIfAborted() {
      if (Atomics.load(abortFlag, 0) === 1) {
        throw new Error(`Task ${taskName} was aborted`);
      }
    },
  };
  // Imported here, so that an engine that fails to load fails its requests and not the process.
  const tasks = await import(workerData.tasksUrl);
  signal.throwIfAborted();
  try {
    return { result: await tasks[taskName](input, { ...options, signal }) };
  } catch (error) {
    // A thrown error loses its class and its code when it crosses threads.
    if (error instanceof MediaError) {
      return { mediaError: { code: error.code, message: error.message } };
    }
    throw error;
  }
}
