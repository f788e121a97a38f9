import { createHash, generateKeyPairSync, verify } from 'node:crypto';
import { Hono } from 'hono';
import { serveOnLoopback } from './loopback.ts';

const BUCKET = 'spotter-media';
const KEYS_PER_PAGE = 3;
const GENERATION = { 'x-goog-generation': '1' };

const refuse = (status: number, code: string) =>
  new Response(`<?xml version='1.0' encoding='UTF-8'?><Error><Code>${code}</Code></Error>`, { status });

function stringToSign(request: Request) {
  const { pathname, hostname, search, searchParams } = new URL(request.url);
  const names = searchParams.get('X-Goog-SignedHeaders') ?? '';
  const headers = names
    .split(';')
    .map((name) => `${name}:${name === 'host' ? hostname : request.headers.get(name)}\n`);
  const query = search
    .slice(1)
    .split('&')
    .filter((pair) => !pair.startsWith('X-Goog-Signature='))
    .sort();
  const canonical = [
    request.method,
    pathname,
    query.join('&'),
    headers.join(''),
    names,
    'UNSIGNED-PAYLOAD',
  ].join('\n');
  const scope = searchParams.get('X-Goog-Credential')?.replace(/^[^/]*\//, '');
  return [
    'GOOG4-RSA-SHA256',
    searchParams.get('X-Goog-Date'),
    scope,
    createHash('sha256').update(canonical).digest('hex'),
  ].join('\n');
}

/** A stand-in for a private Cloud Storage bucket's XML API. It checks every signature against its own key. */
export async function startBucket(now: () => Date) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const objects = new Map<string, { bytes: ArrayBuffer; type: string }>();
  const state: { fault?: () => Response } = {};

  const app = new Hono()
    .use(async ({ req }, next) => {
      if (state.fault) return state.fault();
      const {
        'X-Goog-Date': date = '',
        'X-Goog-Expires': seconds,
        'X-Goog-Signature': signature = '',
      } = req.query();
      if (!verify('sha256', Buffer.from(stringToSign(req.raw)), publicKey, Buffer.from(signature, 'hex'))) {
        return refuse(403, 'SignatureDoesNotMatch');
      }
      const signedAt = Date.parse(date.replace(/(....)(..)(..)T(..)(..)/, '$1-$2-$3T$4:$5:'));
      return signedAt + Number(seconds) * 1000 < now().getTime() ? refuse(400, 'ExpiredToken') : next();
    })
    .get(`/${BUCKET}`, (http) => {
      const { prefix = '', marker = '' } = http.req.query();
      const keys = [...objects.keys()].filter((key) => key.startsWith(prefix) && key > marker).sort();
      const next = keys.length > KEYS_PER_PAGE ? `<NextMarker>${keys[KEYS_PER_PAGE - 1]}</NextMarker>` : '';
      const contents = keys.slice(0, KEYS_PER_PAGE).map((key) => `<Contents><Key>${key}</Key></Contents>`);
      return http.body(
        `<ListBucketResult xmlns="http://doc.s3.amazonaws.com/2006-03-01">${next}${contents.join('')}</ListBucketResult>`,
      );
    })
    .all(`/${BUCKET}/:key{.+}`, async (http) => {
      const key = http.req.param('key');
      const object = objects.get(key);
      if (http.req.method === 'PUT') {
        if (!http.req.header('content-length')) return refuse(411, 'MissingContentLength');
        const bytes = await http.req.arrayBuffer();
        const maxBytes = Number(http.req.header('x-goog-content-length-range')?.split(',')[1] ?? Infinity);
        if (bytes.byteLength > maxBytes) return refuse(400, 'EntityTooLarge');
        if (object && http.req.header('x-goog-if-generation-match') === '0')
          return refuse(412, 'PreconditionFailed');
        objects.set(key, { bytes, type: http.req.header('content-type') ?? '' });
        return http.body(null, 200, GENERATION);
      }
      if (!object) return refuse(404, 'NoSuchKey');
      if (http.req.method === 'DELETE')
        return objects.delete(key) ? http.body(null, 204) : refuse(404, 'NoSuchKey');
      return http.body(object.bytes, 200, {
        ...GENERATION,
        'content-type': object.type,
        'content-length': String(object.bytes.byteLength),
      });
    });

  const server = await serveOnLoopback(app.fetch);
  const account = {
    client_email: 'media@project.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return {
    objects,
    state,
    settings: {
      GCS_BUCKET: BUCKET,
      GCS_SERVICE_ACCOUNT: JSON.stringify(account),
      GCS_URL: server.url,
    },
    stop: server.stop,
  };
}
