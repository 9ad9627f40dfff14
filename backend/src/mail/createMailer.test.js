import { once } from 'node:events';
import { createServer } from 'node:net';
import { startMailSink } from '../../../dev/server/startMailSink.js';
import { createMailer, isTlsRequired } from './createMailer.js';

function sendMail(smtpUrl, mailTimeoutMs = 10_000) {
  const mailer = createMailer({ smtpUrl, mailFrom: 'sign-in@example.com', mailTimeoutMs });
  return mailer.sendMail({ to: 'ada@example.com', text: 'Hello' });
}

test.each([
  ['smtp://user:password@smtp.example.com:587', true],
  ['smtp://user:password@127.0.0.1.example.com', true],
  ['smtp://user:password@smtp.example.com?requireTLS=false', false],
  ['smtp://user:password@localhost', false],
  ['smtp://user:password@127.0.0.1', false],
  ['smtp://user:password@[::1]', false],
  ['smtp://relay.example.com', false],
  ['smtp://relay.example.com?requireTLS=true', true],
])('isTlsRequired(%s) is %s', (smtpUrl, expected) => {
  expect(isTlsRequired(smtpUrl)).toBe(expected);
});

test('when TLS is required, sending to a server without STARTTLS fails', async () => {
  const mailSink = await startMailSink();
  onTestFinished(mailSink.close);

  await expect(sendMail(`${mailSink.url}?requireTLS=true`)).rejects.toMatchObject({ code: 'ETLS' });
});

test('sending is aborted at the timeout, although the server is never idle', async () => {
  const server = createServer((socket) => {
    const timer = setInterval(() => socket.write('220-Greeting continues\r\n'), 10);
    socket.on('error', () => {}).on('close', () => clearInterval(timer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  await expect(sendMail(`smtp://127.0.0.1:${server.address().port}`, 200)).rejects.toMatchObject({
    name: 'AbortError',
  });
});
