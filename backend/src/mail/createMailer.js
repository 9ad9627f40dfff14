import nodemailer from 'nodemailer';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Optional STARTTLS can be stripped in transit, which would expose the credentials. */
export function isTlsRequired(smtpUrl) {
  const { username, hostname, searchParams } = new URL(smtpUrl);
  if (searchParams.has('requireTLS')) {
    return searchParams.get('requireTLS') !== 'false';
  }
  return username !== '' && !LOOPBACK_HOST_PATTERN.test(hostname);
}

/** Returns `{ sendMail }`, which rejects when sending takes longer than `mailTimeoutMs`. */
export function createMailer({ smtpUrl, mailFrom, mailTimeoutMs }) {
  const transportOptions = { url: smtpUrl, requireTLS: isTlsRequired(smtpUrl) };
  // Auto-Submitted suppresses auto-replies, which could quote the code.
  const messageDefaults = { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } };
  const transport = nodemailer.createTransport(transportOptions, messageDefaults);

  function sendMail(message) {
    return transport.sendMail({ ...message, signal: AbortSignal.timeout(mailTimeoutMs) });
  }

  return { sendMail };
}
