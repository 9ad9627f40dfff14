import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createTestBackend } from '../../test/createTestBackend.js';
import { startTcpProxy } from '../../test/startTcpProxy.js';
import { createListRecord, createSyncCaller } from '../../test/syncFixtures.js';

let backend;
let proxy;
let secondBackend;
let liveUrl;

beforeAll(async () => {
  backend = await createTestBackend();
  proxy = await startTcpProxy(backend.databaseUrl);
  secondBackend = await createTestBackend({ databaseUrl: proxy.url });
  liveUrl = `${(await secondBackend.listen()).replace('http', 'ws')}/sync/live`;
});

afterAll(async () => {
  await secondBackend.close();
  await proxy.close();
  await backend.close();
});

async function openSocket(firstMessage) {
  const socket = new WebSocket(liveUrl);
  await once(socket, 'open');
  socket.send(firstMessage);
  return socket;
}

async function readMessage(socket) {
  const [message] = await once(socket, 'message');
  return JSON.parse(message);
}

async function subscribeAccount() {
  const caller = createSyncCaller(backend, await backend.signInPro());
  const socket = await openSocket(JSON.stringify({ token: caller.token }));
  const { socketId } = await readMessage(socket);
  return { caller, socket, socketId };
}

test('a push to one process notifies a socket on another', async () => {
  const { caller, socket } = await subscribeAccount();
  const message = readMessage(socket);

  await caller.push(createListRecord());

  expect(await message).toEqual({ type: 'pull' });
});

test("a push with a socket's id notifies only the account's other sockets", async () => {
  const { caller, socket, socketId } = await subscribeAccount();
  const otherSocket = await openSocket(JSON.stringify({ token: caller.token }));
  await readMessage(otherSocket);
  const handleOwnMessage = vi.fn();
  socket.on('message', handleOwnMessage);
  const otherMessage = readMessage(otherSocket);

  await caller.sendRequest('POST', '/sync/push', { records: [createListRecord()], socketId });

  expect(await otherMessage).toEqual({ type: 'pull' });
  // The sender's socket subscribed first, so a message to it would precede this pong.
  socket.ping();
  await once(socket, 'pong');
  expect(handleOwnMessage).not.toHaveBeenCalled();
});

test.each(['{"token":"unknown"}', '{}', 'hello'])(
  'the first message %s closes with 4401',
  async (text) => {
    const socket = await openSocket(text);

    const [code] = await once(socket, 'close');

    expect(code).toBe(4401);
  },
);

test('a change during a PostgreSQL outage is notified after the reconnection', async () => {
  const { caller, socket } = await subscribeAccount();
  await proxy.disconnect();
  await caller.push(createListRecord());
  const message = readMessage(socket);

  await proxy.reconnect();

  expect(await message).toEqual({ type: 'pull' });
});

test('the socket of a signed-out session closes with 4401 at the next change', async () => {
  const { caller, socket } = await subscribeAccount();
  const otherSession = createSyncCaller(backend, await backend.signIn(caller.email));
  await caller.sendRequest('POST', '/auth/sign-out');
  const firstEvent = Promise.race([once(socket, 'close'), once(socket, 'message')]);

  await otherSession.push(createListRecord());

  expect((await firstEvent)[0]).toBe(4401);
});

test('the 21st socket of an account is closed with 1013', async () => {
  const firstMessage = JSON.stringify({ token: (await backend.signInPro()).token });
  const sockets = await Promise.all(
    Array.from({ length: 20 }, async () => {
      const socket = await openSocket(firstMessage);
      await readMessage(socket);
      return socket;
    }),
  );

  const [closeCode] = await once(await openSocket(firstMessage), 'close');

  expect(closeCode).toBe(1013);
  sockets.forEach((socket) => socket.close());
});
