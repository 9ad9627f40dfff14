import { emailSchema } from '@tallybag/common';
import { z } from 'zod';
import { ApiError } from '../../backend/src/ApiError.js';
import { PLANS } from '../../backend/src/plans.js';
import { requireAccount } from '../../backend/src/routes/guards.js';
import { getEntitlement } from '../../backend/src/services/billingService.js';
import { createSession } from '../../backend/src/services/sessionService.js';
import { createBillingEvent, signBillingEvent } from './billingEvents.js';
import { renderCheckoutPage, renderPortalPage, renderReceiptPage } from './checkoutPages.js';

// Anyone on the network can call these routes. RFC 2606 reserves these domains, so no person has an
// address at one.
const TEST_DOMAIN_PATTERN = /[@.]example\.(com|net|org)$|\.(example|test)$/;

const testEmailSchema = emailSchema.refine(
  (email) => TEST_DOMAIN_PATTERN.test(email),
  'Expected a test address, such as one at example.com',
);
const productIdSchema = z.enum(PLANS.map((plan) => plan.productId));
const loginSchema = z.object({
  email: testEmailSchema.default('dev@example.com'),
  isPro: z.boolean().default(false),
});
const billingSchema = z.object({
  accountId: z.guid(),
  action: z.enum(['grant', 'cancel', 'lapse']),
  productId: productIdSchema.nullish(),
});
const codeQuerySchema = z.object({ email: testEmailSchema });
const checkoutQuerySchema = z.object({ accountId: z.guid(), productId: productIdSchema });
const aiModeSchema = z.object({
  mode: z.enum(['real', 'fixed', 'delay', 'fail', 'empty']),
  delayMs: z.int().nonnegative().optional(),
});

export async function devRoutes(app, { pool, config, mailSink, aiEngine }) {
  /** Acts as the payment system: the entitlement changes only through the signed event. */
  async function sendBillingEvent({ accountId, action, productId }) {
    const entitlement = await getEntitlement(pool, accountId, Date.now());
    const event = createBillingEvent({
      accountId,
      action,
      productId: productId ?? entitlement.productId,
      currentExpiresAt: entitlement.expiresAt,
    });
    const response = await app.inject(signBillingEvent(event, config.billingWebhookSecret));
    if (!response.json().isApplied) {
      throw new ApiError(409, 'event_ignored', `No event was applied to accountId ${accountId}`);
    }
    return getEntitlement(pool, accountId, Date.now());
  }

  app.post('/dev/login', { schema: { body: loginSchema } }, async (request) => {
    const { email, isPro } = request.body;
    const session = await createSession(pool, email);
    if (isPro) {
      await sendBillingEvent({ accountId: session.accountId, action: 'grant' });
    }
    return { ...session, email };
  });

  app.post('/dev/billing', { schema: { body: billingSchema } }, (request) =>
    sendBillingEvent(request.body),
  );

  app.get('/dev/codes', { schema: { querystring: codeQuerySchema } }, async (request) => {
    const mail = mailSink.getLatestMail(request.query.email);
    if (mail === null) {
      throw new ApiError(404, 'not_found', `No mail has arrived for ${request.query.email}`);
    }
    return { code: mail.code };
  });

  app.post('/dev/ai', {
    onRequest: requireAccount,
    schema: { body: aiModeSchema },
    handler: async (request) => {
      aiEngine.setMode(request.account.id, request.body);
      return { mode: request.body.mode };
    },
  });

  // The checkout form has no fields.
  app.addContentTypeParser('application/x-www-form-urlencoded', async () => null);
  const checkoutOptions = { schema: { querystring: checkoutQuerySchema } };

  app.get('/dev/checkout', checkoutOptions, async (request, reply) => {
    const plan = PLANS.find(({ productId }) => productId === request.query.productId);
    return reply.type('text/html').send(renderCheckoutPage(plan));
  });

  app.post('/dev/checkout', checkoutOptions, async (request, reply) => {
    await sendBillingEvent({ ...request.query, action: 'grant' });
    return reply.type('text/html').send(renderReceiptPage());
  });

  app.get('/dev/portal', async (request, reply) =>
    reply.type('text/html').send(renderPortalPage()),
  );
}
