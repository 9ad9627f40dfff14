import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps the latest mail of each recipient. */
export async function startMailSink({ onMail = () => {} } = {}) {
  const latestMailByRecipient = new Map();

  async function storeMail(stream, session) {
    const { headers, subject, text, html } = await simpleParser(stream);
    const recipient = session.envelope.rcptTo[0].address;
    const code = text.match(/^[\d-]{6,}$/m)?.[0];
    const mail = { recipient, headers, subject, text, html, code };
    latestMailByRecipient.set(recipient, mail);
    onMail(mail);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) =>
      storeMail(stream, session).then(() => callback(), callback),
  });
  // A sender that disconnects mid-session emits 'error', which would otherwise end the process.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    getLatestMail: (email) => latestMailByRecipient.get(email.trim().toLowerCase()) ?? null,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
