import { LogController } from 'fastify';
import pg from 'pg';

// Logs contain no sign-in code, token, address or list content. Each serializer therefore selects
// its fields instead of redacting known ones.

/** Logs the route pattern: the URL itself can contain an invitation code. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

function serializeError(error) {
  // Messages from PostgreSQL and from an SMTP server quote the rejected value or address.
  const isRemoteMessage = error instanceof pg.DatabaseError || error.response !== undefined;
  const stackLines = error.stack?.split('\n') ?? [];
  return {
    type: error.name,
    code: error.code,
    message: isRemoteMessage ? undefined : error.message,
    constraint: error.constraint,
    responseCode: error.responseCode,
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLoggerOptions({ level, stream }) {
  return { level, stream, serializers: { req: serializeRequest, err: serializeError } };
}

/** Logs one line for each request, where Fastify's default logs two. */
export class RequestLogController extends LogController {
  incomingRequest(request) {
    request.log.debug({ req: request }, 'incoming request');
  }

  requestCompleted(error, request, reply) {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) {
      reply.log.error({ ...fields, err: error }, 'request errored');
    } else {
      reply.log.info(fields, 'request completed');
    }
  }
}
