import { UNAUTHORIZED_CLOSE_CODE } from '@tallybag/common/core';

import { createTimer, getRetryDelayMs } from './timers.js';

function getLiveUrl(baseUrl) {
  return `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/live`;
}

/**
 * From `open` until `close`, keeps a WebSocket connected and calls `onNotify` whenever the server
 * has changes to pull. Both methods are idempotent. A push that carries `getSocketId()` does not
 * notify this socket.
 */
export function createLiveConnection(
  { api, createWebSocket, startTimer, getRandom },
  { token, onNotify },
) {
  const reconnectTimer = createTimer(startTimer, connectSocket);
  let socket = null;
  let socketId;
  let failureCount = 0;

  function connectSocket() {
    socket = createWebSocket(getLiveUrl(api.baseUrl));
    // The token goes in a message, because servers and proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      // Only the first message of a connection has the id.
      socketId = JSON.parse(data).socketId ?? socketId;
      failureCount = 0;
      onNotify();
    };
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      failureCount += 1;
      reconnectTimer.schedule(getRetryDelayMs(failureCount, getRandom()));
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        // The pull then receives the 401.
        onNotify();
      }
    };
  }

  return {
    getSocketId: () => socketId,

    open() {
      if (socket === null) {
        failureCount = 0;
        connectSocket();
      }
    },

    close() {
      if (socket !== null) {
        reconnectTimer.cancel();
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
        socket = null;
      }
    },
  };
}
