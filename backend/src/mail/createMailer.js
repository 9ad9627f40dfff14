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
  // Auto-Submitted suppresses auto-replies, which could quote the code.
  const messageDefaults = { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } };
  return nodemailer.createTransport(transportOptions, messageDefaults);
}
