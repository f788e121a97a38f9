import { serveStatic } from '@hono/node-server/serve-static';
import { ApiError } from '@spotter/domain/api/errors';
import { Hono } from 'hono';
import { contentTypeOf, FILE_CACHING } from './storage.ts';

/** With ranges, which players need. */
export async function fileResponse(path: string, request: Request) {
  const response = await new Hono().use(serveStatic({ path })).fetch(request);
  if (response.status === 404) throw new ApiError('not_found', 'There is no such file.');
  response.headers.set('content-type', contentTypeOf(path));
  response.headers.set('cache-control', FILE_CACHING);
  // Members' files share the app's origin, so they must never run as a page.
  response.headers.set('content-security-policy', 'sandbox');
  response.headers.set('x-content-type-options', 'nosniff');
  return response;
}
