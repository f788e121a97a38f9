import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { except } from 'hono/combine';
import { cors } from 'hono/cors';
import { etag } from 'hono/etag';
import type { Settings } from '../../core/settings/index.ts';
import { appLinks } from './app-links.ts';
import { clientConfig } from './client-config.ts';
import { contentPolicy } from './content-policy.ts';
import { previewTags } from './link-preview.ts';

const HASHED = /^\/(_expo|assets)\//;
/** Supabase's own paths, and files: a page in their place would only confuse whoever asked. */
const NOT_A_PAGE = /^\/(_|(auth|functions|realtime|rest|storage)\/v1\b|assets\/)|\.\w+$/;

/** Serves the built web app in `folder`. Any other path is one of its screens. */
export function webServer(settings: Settings, folder: string) {
  let files: ReturnType<typeof serveStatic> | undefined;
  const guards = {
    'content-security-policy': contentPolicy(settings),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'strict-origin-when-cross-origin',
    ...(settings.PUBLIC_URL.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };

  return new Hono()
    .route('/.well-known', appLinks(settings))
    .get('/config.json', cors(), (http) =>
      http.json(clientConfig(settings), 200, { 'cache-control': 'no-cache' }),
    )
    .get(
      '*',
      except(({ req }) => HASHED.test(req.path), etag()),
      async (http) => {
        const { path } = http.req;
        const headers = { ...guards, 'cache-control': 'no-cache' };
        if (!NOT_A_PAGE.test(path)) {
          const page = await readFile(join(folder, 'index.html'), 'utf8').catch(() => undefined);
          if (!page) return http.text('The web app is not built.', 404);
          const tags = await previewTags(settings.PUBLIC_URL, path);
          return http.html(
            page.replace('</head>', (end) => tags + end),
            200,
            headers,
          );
        }
        files ??= serveStatic({ root: folder, precompressed: true });
        const response = await files(http, async () => {});
        if (!response) return http.text('Not found', 404);
        if (HASHED.test(path)) headers['cache-control'] = 'public, max-age=31536000, immutable';
        for (const [name, value] of Object.entries(headers)) response.headers.set(name, value);
        return response;
      },
    );
}
