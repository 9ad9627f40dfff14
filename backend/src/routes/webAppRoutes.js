import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { ApiError } from '../ApiError.js';

// The build directory also contains the phone bundles and the source maps.
const PRIVATE_PATH_PATTERN = /\.(map|hbc)$|^\/metadata\.json$/;
// Expo puts a content hash in the name of every bundle and asset.
const HASHED_PATH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeader(response, filePath) {
  const isHashed = HASHED_PATH_PATTERN.test(filePath);
  response.setHeader(
    'cache-control',
    isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

function isPageNavigation(request) {
  return request.method === 'GET' && request.headers.accept?.includes('text/html');
}

/** Serves the web build, if there is one, and handles every request that matches no route. */
export async function addWebAppRoutes(app, { config }) {
  const hasWebBuild = existsSync(join(config.webDirectory, 'index.html'));
  if (hasWebBuild) {
    await app.register(fastifyStatic, {
      root: config.webDirectory,
      allowedPath: (path) => !PRIVATE_PATH_PATTERN.test(path),
      cacheControl: false,
      setHeaders: setCacheHeader,
    });
  }

  app.setNotFoundHandler(async (request, reply) => {
    if (hasWebBuild && isPageNavigation(request)) {
      return reply.sendFile('index.html');
    }
    throw new ApiError(404, 'not_found', `No ${request.method} route matches this path`);
  });
}
