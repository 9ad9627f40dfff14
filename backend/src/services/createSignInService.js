import { randomInt } from 'node:crypto';
import { LONG_SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '@tallybag/common';
import { ApiError } from '../ApiError.js';
import { withTransaction } from '../database/pool.js';
import { renderSignInMail } from '../mail/renderSignInMail.js';
import {
  recordSignInAttempt,
  redeemSignInCode,
  replaceSignInCode,
} from '../repositories/signInCodeRepository.js';
import { createKeyedHash } from './createKeyedHash.js';
import { createSignInLimits, OVERFLOW_WINDOW_SECONDS } from './createSignInLimits.js';
import { getNetworkKey } from './getNetworkKey.js';
import { hashAddress } from './hashAddress.js';
import { purgeExpiredRows } from './purgeExpiredRows.js';
import { createSession } from './sessionService.js';

const CODE_LIFETIME_SECONDS = 10 * 60;
const MAX_ATTEMPTS_PER_CODE = 5;

function generateShortCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function generateLongCode() {
  return Array.from({ length: LONG_SIGN_IN_CODE_LENGTH }, () => randomInt(10)).join('');
}

function createInvalidCodeError() {
  return new ApiError(401, 'invalid_code', 'code is incorrect, expired or already used');
}

function createMailError(cause) {
  const isRecipientRejected = cause.command === 'RCPT TO' && cause.responseCode >= 500;
  if (isRecipientRejected) {
    return new ApiError(422, 'email_rejected', 'The mail server rejected email', { cause });
  }
  return new ApiError(503, 'mail_unavailable', 'The sign-in mail could not be sent', { cause });
}

export function createSignInService({ pool, mailer, config }) {
  const { ipLimit, plusAddressLimit, mailboxLimit, overflowLimit, guessLimit } = createSignInLimits(
    pool,
    config,
  );

  function hashNetwork(ip) {
    return createKeyedHash(config.authSecret, getNetworkKey(ip));
  }

  function hashCode(email, code) {
    return createKeyedHash(config.authSecret, `${email} ${code}`);
  }

  /** Mails and stores a new code. When sending fails, calls `onMailError` before it throws. */
  async function issueCode({ email, isLongCode, onMailError }) {
    const { emailHash, longCodeEmailHash } = hashAddress(config.authSecret, email);
    const code = isLongCode ? generateLongCode() : generateShortCode();
    try {
      const content = renderSignInMail({ code, lifetimeMinutes: CODE_LIFETIME_SECONDS / 60 });
      await mailer.sendMail({ to: email, ...content });
    } catch (error) {
      await onMailError();
      throw createMailError(error);
    }
    await purgeExpiredRows(pool);
    // Stored only once it is sent, so that a failed resend leaves the previous code valid.
    await replaceSignInCode(pool, {
      emailHash: isLongCode ? longCodeEmailHash : emailHash,
      codeHash: hashCode(email, code),
      lifetimeSeconds: CODE_LIFETIME_SECONDS,
    });
    return { expiresInSeconds: CODE_LIFETIME_SECONDS, ...(isLongCode && { isLongCode }) };
  }

  /** Does the same work whether or not `email` has an account. */
  async function sendCode({ email, ip }) {
    const { emailHash, mailboxHash } = hashAddress(config.authSecret, email);
    const networkHash = hashNetwork(ip);
    await ipLimit.consume(networkHash);
    if (emailHash !== mailboxHash) {
      await plusAddressLimit.consume(`${mailboxHash} ${networkHash}`);
    }

    if (await mailboxLimit.tryConsume(mailboxHash)) {
      const isLongCode = await guessLimit.isExhausted(mailboxHash);
      return issueCode({
        email,
        isLongCode,
        onMailError: () => mailboxLimit.decrement(mailboxHash),
      });
    }
    if (await overflowLimit.tryConsume(emailHash)) {
      return issueCode({
        email,
        isLongCode: true,
        onMailError: () => overflowLimit.reset(emailHash),
      });
    }
    // No mail is needed: the long code that was sent in this overflow window is still valid.
    return { expiresInSeconds: CODE_LIFETIME_SECONDS - OVERFLOW_WINDOW_SECONDS, isLongCode: true };
  }

  /** Throws unless the address has a six-digit code, and that code may be guessed once more. */
  async function countGuess({ emailHash, mailboxHash }) {
    const attemptCount = await recordSignInAttempt(pool, emailHash);
    if (attemptCount === null) {
      throw createInvalidCodeError();
    }
    if (attemptCount > MAX_ATTEMPTS_PER_CODE || !(await guessLimit.tryConsume(mailboxHash))) {
      throw new ApiError(401, 'too_many_attempts', 'code has no attempts left; request a new one');
    }
  }

  async function verifyCode({ email, code, ip }) {
    const { emailHash, longCodeEmailHash, mailboxHash } = hashAddress(config.authSecret, email);
    const isShortCode = code.length === SIGN_IN_CODE_LENGTH;
    await ipLimit.consume(hashNetwork(ip));
    if (isShortCode) {
      // Counted first and decremented on success, so concurrent guesses cannot exceed the limit.
      await countGuess({ emailHash, mailboxHash });
    }

    const session = await withTransaction(pool, async (client) => {
      const emailHashes = [emailHash, longCodeEmailHash];
      if (!(await redeemSignInCode(client, { emailHashes, codeHash: hashCode(email, code) }))) {
        throw createInvalidCodeError();
      }
      return createSession(client, email);
    });

    if (isShortCode) {
      await guessLimit.decrement(mailboxHash);
    }
    // The long code is deleted, so the next request must send another.
    await overflowLimit.reset(emailHash);
    return session;
  }

  return { sendCode, verifyCode };
}
