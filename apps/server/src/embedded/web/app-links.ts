import { Hono } from 'hono';
import type { Settings } from '../../core/settings/index.ts';

/** Downloads and the links in mails must reach the server, not the app. */
const NOT_FOR_THE_APP = ['/auth/*', '/functions/*', '/public/*', '/storage/*'];

/** The files by which iOS and Android verify that this address belongs to the app. */
export function appLinks({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings) {
  return new Hono()
    .get('/apple-app-site-association', (http) => {
      if (!APPLE_TEAM_ID) return http.notFound();
      const apps = [`${APPLE_TEAM_ID}.${APP_ID}`];
      const components = [...NOT_FOR_THE_APP.map((path) => ({ '/': path, exclude: true })), { '/': '*' }];
      return http.json({ applinks: { details: [{ appIDs: apps, components }] }, webcredentials: { apps } });
    })
    .get('/assetlinks.json', (http) => {
      if (!ANDROID_CERT_SHA256) return http.notFound();
      const target = {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256.toUpperCase().split(/[\s,]+/),
      };
      return http.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
}
