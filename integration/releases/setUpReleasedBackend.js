import { beforeEach, expect, onTestFinished } from 'vitest';

import { createPool } from '../../backend/src/database/pool.js';
import { createTemporaryDatabase } from '../../backend/test/createTemporaryDatabase.js';
import { createTestBackend } from '../../backend/test/createTestBackend.js';
import { createTestDevice } from '../test/createTestDevice.js';
import { readReleasedFile } from './releasedData.js';

/** The dump clears `search_path`, so it runs on a pool of its own. */
async function loadDump(databaseUrl) {
  const pool = createPool(databaseUrl);
  try {
    await pool.query(readReleasedFile('serverDatabase.sql'));
  } finally {
    await pool.end();
  }
}

/** Starts today's backend on the released server dump, anew for each test of the calling file. */
export function setUpReleasedBackend() {
  const context = {};

  beforeEach(async () => {
    const { url, drop } = await createTemporaryDatabase();
    await loadDump(url);
    context.backend = await createTestBackend({ databaseUrl: url });
    context.baseUrl = await context.backend.listen();
    return async () => {
      await context.backend.close();
      await drop();
    };
  });

  /** Returns a device that has synced as the account `name`. */
  context.createDevice = async (name, { isPro = true, connection } = {}) => {
    const device = await createTestDevice({ baseUrl: context.baseUrl, connection });
    onTestFinished(() => device.close());
    await device.signIn(await context.backend.signIn(`${name}@example.com`), { isPro });
    expect(device.errors).toEqual([]);
    return device;
  };

  return context;
}
