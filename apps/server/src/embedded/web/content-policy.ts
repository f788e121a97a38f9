import type { Settings } from '../../core/settings/index.ts';

const MAP_TILES = 'https://tiles.openfreemap.org';
const GIPHY = 'https://*.giphy.com';
const TWILIO_SOCKETS = 'wss://*.twilio.com';
const YOUTUBE = ['https://www.youtube-nocookie.com', 'https://www.youtube.com'];

/** Only our own scripts run, and a page talks only to this community and the services that it uses. */
export function contentPolicy(settings: Settings) {
  const servers = [settings.PUBLIC_URL, settings.SUPABASE_URL].flatMap((url) =>
    url ? new URL(url).origin : [],
  );
  const sockets = servers.map((origin) => origin.replace(/^http/, 'ws'));
  const bucket = settings.GCS_BUCKET ? [new URL(settings.GCS_URL).origin] : [];
  const files = ["'self'", 'blob:', 'data:', ...servers, ...bucket, GIPHY];
  const directives = {
    'default-src': ["'none'"],
    // CanvasKit and the HEIC decoder are WebAssembly.
    'script-src': ["'self'", "'wasm-unsafe-eval'"],
    // React Native for Web writes its styles at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'worker-src': ["'self'", 'blob:'],
    'connect-src': [
      ...files,
      ...sockets,
      MAP_TILES,
      ...(settings.TWILIO_SERVICE_SID ? [TWILIO_SOCKETS] : []),
    ],
    'img-src': [...files, 'https://i.ytimg.com'],
    'media-src': files,
    'font-src': ["'self'", 'data:'],
    'frame-src': YOUTUBE,
    'manifest-src': ["'self'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  };
  return Object.entries(directives)
    .map(([name, sources]) => [name, ...sources].join(' '))
    .join('; ');
}
