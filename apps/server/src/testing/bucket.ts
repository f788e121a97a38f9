import { createHash, generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { Hono } from 'hono';
import { serveOnLoopback } from './loopback.ts';

const BUCKET = 'spotter-media';
const KEYS_PER_PAGE = 3;
/** A resumable upload that breaks off keeps whole blocks only. */
const BLOCK_BYTES = 256 * 1024;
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
  const objects = new Map<string, { bytes: ArrayBuffer; type: string; generation: number }>();
  let generation = 0;
  const sessions = new Map<string, { key: string; held: Buffer; done?: boolean }>();
  const state: { fault?: () => Response } = {};

  async function continueSession(id: string, request: Request) {
    const session = sessions.get(id);
    if (!session) return refuse(404, 'NoSuchUpload');
    if (request.method === 'DELETE') return new Response(null, { status: sessions.delete(id) ? 204 : 404 });
    const [, first, total] =
      /^bytes (?:(\d+)-\d+|\*)\/(\d+)$/.exec(request.headers.get('content-range') ?? '') ?? [];
    if (!total || Number(first) > session.held.length) return refuse(400, 'InvalidArgument');
    if (first && request.body && !session.done) {
      let bytes = session.held.subarray(0, Number(first));
      for await (const chunk of request.body) {
        bytes = Buffer.concat([bytes, chunk]);
        session.held = bytes.subarray(0, bytes.length - (bytes.length % BLOCK_BYTES));
      }
      if (bytes.length === Number(total)) {
        if (objects.has(session.key)) return refuse(412, 'PreconditionFailed');
        session.done = true;
        objects.set(session.key, {
          bytes: new Uint8Array(bytes).buffer,
          type: 'application/octet-stream',
          generation: ++generation,
        });
      }
    }
    const { length } = session.held;
    if (session.done) return new Response(null, { headers: GENERATION });
    return new Response(null, { status: 308, headers: length ? { range: `bytes=0-${length - 1}` } : {} });
  }

  const app = new Hono()
    .onError(() => refuse(400, 'IncompleteBody'))
    .use(async ({ req }, next) => {
      if (state.fault) return state.fault();
      const sessionId = req.query('upload_id');
      if (sessionId) return continueSession(sessionId, req.raw);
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
      const contents = keys
        .slice(0, KEYS_PER_PAGE)
        .map(
          (key) =>
            `<Contents><Key>${key}</Key><Generation>${objects.get(key)?.generation}</Generation></Contents>`,
        );
      return http.body(
        `<ListBucketResult xmlns="http://doc.s3.amazonaws.com/2006-03-01">${next}${contents.join('')}</ListBucketResult>`,
      );
    })
    .all(`/${BUCKET}/:key{.+}`, async (http) => {
      const key = http.req.param('key');
      const object = objects.get(key);
      if (http.req.method === 'POST' && http.req.header('x-goog-resumable') === 'start') {
        const id = randomUUID();
        sessions.set(id, { key, held: Buffer.alloc(0) });
        return http.body(null, 201, { location: `${http.req.url.split('?')[0]}?upload_id=${id}` });
      }
      if (http.req.method === 'PUT') {
        if (!http.req.header('content-length')) return refuse(411, 'MissingContentLength');
        const bytes = await http.req.arrayBuffer();
        const maxBytes = Number(http.req.header('x-goog-content-length-range')?.split(',')[1] ?? Infinity);
        if (bytes.byteLength > maxBytes) return refuse(400, 'EntityTooLarge');
        if (object && http.req.header('x-goog-if-generation-match') === '0')
          return refuse(412, 'PreconditionFailed');
        objects.set(key, { bytes, type: http.req.header('content-type') ?? '', generation: ++generation });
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
