import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { ApiError } from '../ApiError.js';
import { PLANS } from '../plans.js';
import { applyBillingEvent, getEntitlement } from '../services/billingService.js';
import { requireAccount } from './guards.js';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31);

const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);
const eventSchema = z.object({
  accountId: z.guid(),
  productId: z.string().regex(/^[ -~]{1,200}$/, 'Expected 1 to 200 printable ASCII characters'),
  expiresAt: timestampSchema,
  willRenew: z.boolean(),
  occurredAt: timestampSchema,
});

async function addBillingEventRoutes(app, { pool, config }) {
  const webhook = new Webhook(config.billingWebhookSecret);

  /** Replaces the raw body with the event that it encodes, if the signature is valid. */
  async function verifySignature(request) {
    try {
      request.body = webhook.verify(request.body ?? '', request.headers);
    } catch (error) {
      if (error instanceof SyntaxError) {
        throw new ApiError(400, 'invalid_request', 'body is not valid JSON');
      }
      throw new ApiError(401, 'invalid_signature', `webhook-signature: ${error.message}`);
    }
  }

  // The signature covers the exact bytes, so this plugin leaves the body unparsed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_, body) => body);

  app.post(
    '/billing/events',
    { preValidation: verifySignature, schema: { body: eventSchema } },
    (request) => applyBillingEvent(pool, request.body),
  );
}

export async function addBillingRoutes(app, { pool, config }) {
  app.get('/billing/plans', async () => ({
    plans: PLANS,
    checkoutUrl: config.billingCheckoutUrl,
    portalUrl: config.billingPortalUrl,
  }));

  app.get('/billing/entitlement', { onRequest: requireAccount }, (request) =>
    getEntitlement(pool, request.account.id, Date.now()),
  );

  app.register(addBillingEventRoutes, { pool, config });
}
