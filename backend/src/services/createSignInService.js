import { randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@tallybag/common';
import { ApiError } from '../ApiError.js';
import { withTransaction } from '../database/pool.js';
import { renderSignInMail } from '../mail/renderSignInMail.js';
import {
  deleteExpiredSignInCodes,
  deleteSignInCode,
  recordSignInAttempt,
  replaceSignInCode,
} from '../repositories/signInCodeRepository.js';
import { createKeyedHash } from './createKeyedHash.js';
import { createRateLimit } from './createRateLimit.js';
import { getNetworkKey } from './getNetworkKey.js';
import { createSession } from './sessionService.js';

const CODE_LIFETIME_SECONDS = 10 * 60;
const MAX_ATTEMPTS_PER_CODE = 5;
const QUARTER_HOUR_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function createMailError(cause) {
  const isRecipientRejected = cause.command === 'RCPT TO' && cause.responseCode >= 500;
  if (isRecipientRejected) {
    return new ApiError(422, 'email_rejected', 'The mail server rejected email', { cause });
  }
  return new ApiError(503, 'mail_unavailable', 'The sign-in mail could not be sent', { cause });
}

export function createSignInService({ pool, mailer, config }) {
  const ipLimit = createRateLimit(pool, {
    name: 'sign_in_ip',
    description: 'sign-in requests per IP address',
    limit: config.signInRequestsPerIp,
    windowSeconds: QUARTER_HOUR_SECONDS,
  });
  const codeLimit = createRateLimit(pool, {
    name: 'sign_in_code',
    description: 'sign-in codes per email',
    limit: 5,
    windowSeconds: QUARTER_HOUR_SECONDS,
  });
  const failureLimit = createRateLimit(pool, {
    name: 'sign_in_failure',
    description: 'failed sign-in attempts per email',
    limit: 20,
    windowSeconds: DAY_SECONDS,
  });

  function hashValue(value) {
    return createKeyedHash(config.authSecret, value);
  }

  function hashCode(email, code) {
    return hashValue(`${email} ${code}`);
  }

  /** Does the same work whether or not `email` has an account. */
  async function sendCode({ email, ip }) {
    const emailHash = hashValue(email);
    await ipLimit.consume(hashValue(getNetworkKey(ip)));
    await codeLimit.consume(emailHash);

    const code = generateCode();
    try {
      const content = renderSignInMail({ code, lifetimeMinutes: CODE_LIFETIME_SECONDS / 60 });
      await mailer.sendMail({ to: email, ...content });
    } catch (error) {
      await codeLimit.decrement(emailHash);
      throw createMailError(error);
    }
    // Stored only once it is sent, so that a failed resend leaves the previous code valid.
    await deleteExpiredSignInCodes(pool);
    await replaceSignInCode(pool, {
      emailHash,
      codeHash: hashCode(email, code),
      lifetimeSeconds: CODE_LIFETIME_SECONDS,
    });
    return { expiresInSeconds: CODE_LIFETIME_SECONDS };
  }

  /** Returns an error instead of throwing it, so that the attempt count is committed. */
  async function consumeCode(client, { email, emailHash, code }) {
    const storedCode = await recordSignInAttempt(client, emailHash);
    if (storedCode?.attemptCount > MAX_ATTEMPTS_PER_CODE) {
      const message = `code allows ${MAX_ATTEMPTS_PER_CODE} attempts; request a new one`;
      return { error: new ApiError(401, 'too_many_attempts', message) };
    }
    const receivedHash = Buffer.from(hashCode(email, code));
    if (!storedCode || !timingSafeEqual(Buffer.from(storedCode.codeHash), receivedHash)) {
      return {
        error: new ApiError(401, 'invalid_code', 'code is incorrect, expired or already used'),
      };
    }
    await deleteSignInCode(client, emailHash);
    return { session: await createSession(client, email) };
  }

  async function verifyCode({ email, code, ip }) {
    const emailHash = hashValue(email);
    await ipLimit.consume(hashValue(getNetworkKey(ip)));
    // Incremented first and decremented on success, so concurrent attempts cannot exceed the limit.
    await failureLimit.consume(emailHash);

    const { session, error } = await withTransaction(pool, (client) =>
      consumeCode(client, { email, emailHash, code }),
    );
    if (error) {
      throw error;
    }
    await failureLimit.decrement(emailHash);
    return session;
  }

  return { sendCode, verifyCode };
}
