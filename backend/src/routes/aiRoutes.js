import { CURRENCY_CODES, LIMITS, LIST_TYPES } from '@tallybag/common';
import { z } from 'zod';
import { speakerProfileSchema } from '../ai/speech/speakerProfile.js';
import { ApiError, createRequestCancelledError } from '../ApiError.js';
import { createRateLimit } from '../services/createRateLimit.js';
import { createConcurrencyGuard } from './createConcurrencyGuard.js';
import { requirePro } from './guards.js';

const JPEG_CONTENT_TYPES = ['image/jpeg'];
const PNG_CONTENT_TYPE = 'image/png';
const WAV_CONTENT_TYPES = ['audio/wav', 'audio/wave', 'audio/x-wav', 'audio/vnd.wave'];

function isLocale(value) {
  try {
    Intl.getCanonicalLocales(value);
    return true;
  } catch {
    return false;
  }
}

const querySchema = z.object({
  listType: z.enum(LIST_TYPES).optional(),
  locale: z.string().refine(isLocale, 'Expected a BCP 47 language tag').optional(),
  currency: z.enum(CURRENCY_CODES, 'Expected an ISO 4217 currency code').optional(),
  // The device's clock. As a Date in this process's zone, it shows the same date and time.
  now: z.iso
    .datetime({ local: true, precision: z.TimePrecision.Minute })
    .transform((localTime) => new Date(localTime))
    .optional(),
  includeSkipped: z.stringbool().optional(),
});
const voiceQuerySchema = querySchema.extend({ speakerProfile: speakerProfileSchema.optional() });
const textRequestSchema = z.object({ text: z.string().max(LIMITS.importTextLength) });
const namesRequestSchema = z.object({
  names: z
    .array(z.string().trim().min(1).max(LIMITS.itemNameLength))
    .max(LIMITS.categorizeNameCount),
});

function getFormatOptions({ headers }) {
  return headers['content-type'].toLowerCase().startsWith(PNG_CONTENT_TYPE)
    ? { format: 'PNG' }
    : {};
}

/** Calls `runEngine(options, signal)`, and aborts it on a disconnect or after `timeoutMs`. */
async function runWithCancellation({ request, reply, timeoutMs }, runEngine) {
  // Fastify's request.signal aborts, and its handlerTimeout is cleared, once a POST body is read.
  const controller = new AbortController();
  const abortOnDisconnect = () => controller.abort(createRequestCancelledError());
  const abortOnTimeout = () =>
    controller.abort(
      new ApiError(504, 'ai_timeout', `The engine exceeded the timeout of ${timeoutMs} ms`),
    );

  const timeout = setTimeout(abortOnTimeout, timeoutMs);
  reply.raw.once('close', abortOnDisconnect);
  if (reply.raw.destroyed) {
    abortOnDisconnect();
  }
  try {
    return await runEngine(request.query, controller.signal);
  } catch (error) {
    throw controller.signal.aborted ? controller.signal.reason : error;
  } finally {
    clearTimeout(timeout);
    reply.raw.off('close', abortOnDisconnect);
  }
}

export async function addAiRoutes(app, { pool, aiEngine, config }) {
  const rateLimit = createRateLimit(pool, {
    name: 'ai',
    description: 'AI requests per account',
    limit: config.aiRequestsPerMinute,
    windowSeconds: 60,
  });

  function createHandler(runEngine) {
    return (request, reply) =>
      runWithCancellation({ request, reply, timeoutMs: config.aiTimeoutMs }, (options, signal) =>
        runEngine(request.body, { ...options, ...getFormatOptions(request) }, signal),
      );
  }

  /** Each media route has its own scope, in which any other content type fails with 415. */
  function registerMediaRoute({
    path,
    contentTypes,
    bodyLimit,
    querystring = querySchema,
    runEngine,
  }) {
    app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser(contentTypes, { parseAs: 'buffer' }, async (_, body) => body);
      scope.post(path, {
        bodyLimit,
        config: { bodyLimitErrorCode: 'media_too_large' },
        schema: {
          querystring,
          body: z.instanceof(Buffer, { error: 'Expected media' }),
        },
        handler: createHandler(runEngine),
      });
    });
  }

  app.addHook('onRequest', requirePro);
  app.addHook('onRequest', (request) => rateLimit.consume(request.account.id));
  // An engine's queue then holds one job of each account, so that accounts are served in turn.
  app.addHook(
    'onRequest',
    createConcurrencyGuard({
      description: 'Requests of one account to one AI route',
      concurrency: 1,
      getKey: (request) => `${request.account.id} ${request.routeOptions.url}`,
    }),
  );

  app.post('/ai/parse-text', {
    schema: { querystring: querySchema, body: textRequestSchema },
    handler: createHandler(({ text }, options, signal) =>
      aiEngine.parseText(text, options, signal),
    ),
  });

  app.post('/ai/categorize', {
    schema: { querystring: querySchema, body: namesRequestSchema },
    handler: createHandler(({ names }, options, signal) =>
      aiEngine.categorizeNames(names, options, signal),
    ),
  });

  registerMediaRoute({
    path: '/ai/parse-photo',
    contentTypes: [...JPEG_CONTENT_TYPES, PNG_CONTENT_TYPE],
    bodyLimit: LIMITS.photoBytes,
    runEngine: aiEngine.parsePhoto,
  });

  registerMediaRoute({
    path: '/ai/parse-receipt',
    contentTypes: JPEG_CONTENT_TYPES,
    bodyLimit: LIMITS.photoBytes,
    runEngine: aiEngine.parseReceipt,
  });

  registerMediaRoute({
    path: '/ai/parse-voice',
    contentTypes: WAV_CONTENT_TYPES,
    bodyLimit: LIMITS.audioBytes,
    querystring: voiceQuerySchema,
    runEngine: aiEngine.parseVoice,
  });
}
