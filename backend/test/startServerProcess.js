import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_PATH = fileURLToPath(new URL('../src/server.js', import.meta.url));

/** Runs the production entry point on a free loopback port. Returns `{ url, pid, stop }`. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: { ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCodePromise = once(child, 'exit').then(([exitCode]) => exitCode);

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = line.match(/Server listening at (http:[^"]+)/);
      if (match) {
        resolve(match[1]);
      }
    });
    exitCodePromise.then((exitCode) => reject(new Error(`server.js exited with ${exitCode}`)));
  });

  /** Sends SIGTERM and returns the exit code. */
  function stop() {
    child.kill('SIGTERM');
    return exitCodePromise;
  }

  return { url, pid: child.pid, stop };
}
