import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { PLANS } from '../../backend/src/plans.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const INTERVAL_MS = { year: 365 * DAY_MS, month: 30 * DAY_MS };

let latestOccurredAt = 0;

/** Builds the event that a payment system sends for `action`: 'grant', 'cancel' or 'lapse'. */
export function createBillingEvent({ accountId, action, productId, currentExpiresAt }) {
  const plan = PLANS.find((candidate) => candidate.productId === productId) ?? PLANS[0];
  const now = Date.now();
  const periodEnd = now + INTERVAL_MS[plan.interval];
  const expiresAtByAction = {
    grant: periodEnd,
    cancel: currentExpiresAt ?? periodEnd,
    lapse: now - DAY_MS,
  };
  // The backend ignores an event that is not later than the previous one.
  latestOccurredAt = Math.max(now, latestOccurredAt + 1);
  return {
    accountId,
    productId: plan.productId,
    expiresAt: expiresAtByAction[action],
    willRenew: action === 'grant',
    occurredAt: latestOccurredAt,
  };
}

/** Returns the signed request for `event`, as options for Fastify's `inject`. */
export function signBillingEvent(event, secret, sentAt = new Date()) {
  const id = randomUUID();
  const payload = JSON.stringify(event);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, payload),
  };
  return { method: 'POST', url: '/billing/events', headers, payload };
}
