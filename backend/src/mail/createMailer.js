import nodemailer from 'nodemailer';

// A sign-in request waits for the mail server, and nodemailer's default timeouts are minutes long.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transportOptions = {
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  // Auto-Submitted stops vacation responders from answering, and from quoting the code.
  const messageDefaults = { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } };
  return nodemailer.createTransport(transportOptions, messageDefaults);
}
