import { randomUUID } from 'node:crypto';
import websocket from '@fastify/websocket';
import { UNAUTHORIZED_CLOSE_CODE } from '@tallybag/common';
import { z } from 'zod';
import { findAccountByToken } from '../services/sessionService.js';

const MAX_MESSAGE_BYTES = 1024;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;
const MAX_SOCKETS_PER_ACCOUNT = 20;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;
const PULL_MESSAGE = JSON.stringify({ type: 'pull' });

const firstMessageSchema = z.object({ token: z.string() });

function parseToken(message) {
  try {
    return firstMessageSchema.parse(JSON.parse(message)).token;
  } catch {
    return null;
  }
}

/**
 * Pings keep proxies from closing an idle socket, and a missing pong indicates a disconnected peer.
 */
function startHeartbeat(socket) {
  let hasReceivedPong = true;
  const interval = setInterval(() => {
    if (!hasReceivedPong) {
      socket.terminate();
      return;
    }
    hasReceivedPong = false;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    hasReceivedPong = true;
  });
  socket.once('close', () => clearInterval(interval));
}

export async function addLiveRoutes(app, { pool, notifier }) {
  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });

  /** Returns the account of `token`. Closes the socket and returns null if there is none. */
  async function authenticateSocket(socket, token) {
    try {
      const account = token === null ? null : await findAccountByToken(pool, token);
      if (account === null) {
        socket.close(UNAUTHORIZED_CLOSE_CODE, 'unauthorized');
      }
      return account;
    } catch (error) {
      app.log.error({ err: error }, 'The WebSocket token could not be verified');
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
      return null;
    }
  }

  /** The token may have been revoked since the socket opened. */
  async function notifySocket(socket, token) {
    if (await authenticateSocket(socket, token)) {
      socket.send(PULL_MESSAGE);
    }
  }

  async function subscribeSocket(socket, token) {
    const account = await authenticateSocket(socket, token);
    if (account === null || socket.readyState !== socket.OPEN) {
      return;
    }
    if (notifier.countSubscribers(account.id) >= MAX_SOCKETS_PER_ACCOUNT) {
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE, 'too_many_sockets');
      return;
    }
    const socketId = randomUUID();
    const unsubscribe = notifier.subscribe(account.id, (senderSocketId) => {
      // A client pulls after each of its own pushes anyway.
      if (senderSocketId !== socketId) {
        notifySocket(socket, token);
      }
    });
    socket.once('close', unsubscribe);
    startHeartbeat(socket);
    // Covers the changes between the client's last pull and this subscription.
    socket.send(JSON.stringify({ type: 'pull', socketId }));
  }

  app.get('/sync/live', { websocket: true }, (socket) => {
    const timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', (message) => {
      clearTimeout(timeout);
      subscribeSocket(socket, parseToken(message));
    });
  });
}
