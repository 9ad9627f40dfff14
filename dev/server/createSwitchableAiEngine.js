import { AsyncLocalStorage } from 'node:async_hooks';
import { createFixedAiEngine } from './createFixedAiEngine.js';

/** Wraps `realEngine` so that each account can select a fake engine without affecting the others. */
export function createSwitchableAiEngine(realEngine) {
  const engineByAccountId = new Map();
  const accountIdStorage = new AsyncLocalStorage();

  function getEngine() {
    return engineByAccountId.get(accountIdStorage.getStore()) ?? realEngine;
  }

  function setMode(accountId, { mode, delayMs }) {
    const engine = mode === 'real' ? realEngine : createFixedAiEngine({ mode, delayMs });
    engineByAccountId.set(accountId, engine);
  }

  /** A preHandler hook that passes the request's account id to the engine methods. */
  function trackAccount(request, reply, done) {
    accountIdStorage.run(request.account?.id, done);
  }

  return {
    parseText: (...parameters) => getEngine().parseText(...parameters),
    categorizeNames: (...parameters) => getEngine().categorizeNames(...parameters),
    parsePhoto: (...parameters) => getEngine().parsePhoto(...parameters),
    parseReceipt: (...parameters) => getEngine().parseReceipt(...parameters),
    parseVoice: (...parameters) => getEngine().parseVoice(...parameters),
    setMode,
    trackAccount,
  };
}
