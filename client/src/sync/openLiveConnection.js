import { UNAUTHORIZED_CLOSE_CODE } from '@tallybag/common';

import { getRetryDelayMs } from './timers.js';

function getLiveUrl(baseUrl) {
  return `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/live`;
}

/**
 * Keeps a WebSocket open and calls `onNotify` whenever the server has something to pull. Returns
 * the function that closes it.
 */
export function openLiveConnection(
  { api, createWebSocket, startTimer, getRandom },
  { token, onNotify },
) {
  let socket;
  let cancelReconnect = () => {};
  let failureCount = 0;

  function connect() {
    socket = createWebSocket(getLiveUrl(api.baseUrl));
    // The token goes in a message, because servers and proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      onNotify();
    };
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      failureCount += 1;
      cancelReconnect = startTimer(connect, getRetryDelayMs(failureCount, getRandom()));
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        // The pull answers 401, which is handled in one place.
        onNotify();
      }
    };
  }

  connect();
  return function closeConnection() {
    cancelReconnect();
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
