import { createPrivateKey, randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@spotter/domain/time/units';
import type { Context } from '../../core/context.ts';
import { UserError } from '../../core/user-error.ts';
import { readText } from '../fetch-json.ts';
import {
  ANSWER_TIMEOUT_MS,
  arrivedIn,
  cancelSession,
  openSession,
  restOf,
  unavailable,
} from './gcs-sessions.ts';
import { signUrl, type UnsignedRequest } from './gcs-signing.ts';
import { contentTypeOf, FILE_CACHING, savedAs, UPLOAD_URL_SECONDS, type Storage } from './storage.ts';

const TRANSFER_TIMEOUT_MS = 20 * MINUTE_MS;
const DELETES_AT_ONCE = 16;

type Body = Parameters<Storage['write']>[1];
type Extras = Partial<Pick<UnsignedRequest, 'query' | 'headers' | 'at' | 'seconds'>>;

/** Keys hold only letters, digits and `_.-/`, so nothing in them is escaped. */
const elements = (xml: string, name: string) =>
  [...xml.matchAll(new RegExp(`<${name}>([^<]*)</${name}>`, 'g'))].map(([, text]) => text as string);

const uploadHeaders = (contentType: string, maxBytes: number) => ({
  'content-type': contentType,
  'x-goog-content-length-range': `1,${maxBytes}`,
  'x-goog-if-generation-match': '0',
});

/** A signed request may be refused without a Content-Length, so a stream is written out to learn its length. */
async function withLength(
  content: AsyncIterable<Uint8Array>,
  send: (body: Body, bytes: number) => Promise<unknown>,
) {
  const path = join(tmpdir(), randomUUID());
  const file = await open(path, 'wx+', 0o600);
  try {
    // Without a name, it is gone even if the process is killed.
    await rm(path);
    await writeFile(file, content);
    await send(file.createReadStream({ start: 0 }), (await file.stat()).size);
  } finally {
    await file.close();
  }
}

/** The server's own calls use signed URLs on the XML API too, so it needs no OAuth token. */
export function cloudStorage({ settings, clock }: Context): Storage {
  const { GCS_BUCKET: bucket, GCS_SERVICE_ACCOUNT: serviceAccount, GCS_URL: origin } = settings;
  if (!serviceAccount) throw new UserError('GCS_BUCKET needs GCS_SERVICE_ACCOUNT.');
  const account = { email: serviceAccount.client_email, key: createPrivateKey(serviceAccount.private_key) };

  function signed(method: string, key: string, extras?: Extras) {
    const path = key ? `/${bucket}/${key}` : `/${bucket}`;
    return signUrl(account, {
      method,
      origin,
      path,
      at: clock.now(),
      seconds: UPLOAD_URL_SECONDS,
      ...extras,
    });
  }

  /** The same for a whole period, so that caches work, and valid for one more. */
  const steady = (periodMs: number) => ({
    at: new Date(Math.floor(clock.now().getTime() / periodMs) * periodMs),
    seconds: (2 * periodMs) / 1000,
  });

  async function call(method: string, key: string, extras?: Extras, body?: Body) {
    // A download may take long, but must begin soon, as a member can be waiting for it.
    const silence = new AbortController();
    const timer = body ? undefined : setTimeout(() => silence.abort(), ANSWER_TIMEOUT_MS);
    const signal = AbortSignal.any([silence.signal, AbortSignal.timeout(TRANSFER_TIMEOUT_MS)]);
    // To be able to follow a redirect, `fetch` would keep all that it has sent in memory.
    const init = {
      method,
      headers: extras?.headers,
      body,
      duplex: 'half',
      redirect: 'error',
      signal,
    } as RequestInit;
    const response = await fetch(signed(method, key, extras), init)
      .catch(() => {
        throw unavailable('cannot be reached');
      })
      .finally(() => clearTimeout(timer));
    const isAbsent = response.status === 404 && (method === 'HEAD' || method === 'DELETE');
    // A proxy's own page also comes with 200, and must not pass for a stored file.
    const isOwn = method === 'DELETE' ? response.status === 204 : response.headers.has('x-goog-generation');
    if (response.ok && key && !isOwn) throw unavailable('sent no file');
    if (response.ok || isAbsent) return response;
    throw unavailable(['answered', response.status, ...elements(await readText(response), 'Code')].join(' '));
  }

  async function read(key: string) {
    const { body } = await call('GET', key);
    if (!body) throw unavailable('sent no file');
    return body;
  }

  async function versions(folder: string, found = new Map<string, string>(), marker?: string) {
    const xml = await readText(
      await call('GET', '', { query: { prefix: folder, ...(marker && { marker }) } }),
    );
    if (!xml.includes('<ListBucketResult')) throw unavailable('sent no listing');
    const [next] = elements(xml, 'NextMarker');
    const generations = elements(xml, 'Generation');
    elements(xml, 'Key').forEach((key, index) => found.set(key, generations[index] ?? ''));
    if (next) await versions(folder, found, next);
    return found;
  }

  const list = async (folder: string) => [...(await versions(folder)).keys()];

  async function size(key: string) {
    const { ok, headers } = await call('HEAD', key);
    return ok ? Number(headers.get('content-length')) : null;
  }

  /** A restored backup can name the sessions of another storage. */
  const isOurs = (session: string | null): session is string =>
    Boolean(session?.startsWith(`${origin}/${bucket}/`));

  function open(key: string, bytes: number) {
    const headers = { ...uploadHeaders(contentTypeOf(key), bytes), 'x-goog-resumable': 'start' };
    // A session lets only the origin that has opened it read its answers.
    const page = new URL(settings.PUBLIC_URL).origin;
    return openSession(signed('POST', key, { headers }), { ...headers, origin: page });
  }

  return {
    async uploadTarget(key, { contentType, maxBytes }) {
      const headers = uploadHeaders(contentType, maxBytes);
      return { url: signed('PUT', key, { headers }), headers };
    },
    async resumeUpload(key, bytes, known) {
      if (isOurs(known)) {
        const offset = await arrivedIn(known, bytes);
        if (offset !== null) return { session: known, rest: restOf(known, offset, bytes) };
        if ((await size(key)) !== null) return { session: known, rest: null };
      }
      const session = await open(key, bytes);
      return { session, rest: restOf(session, 0, bytes) };
    },
    async cancelUpload(session) {
      if (isOurs(session)) await cancelSession(session);
    },
    async downloadUrl(key, { expiresAt, saveAs } = {}) {
      const query = saveAs ? { 'response-content-disposition': savedAs(saveAs) } : undefined;
      const seconds = expiresAt && Math.floor((expiresAt.getTime() - clock.now().getTime()) / 1000);
      return signed('GET', key, { query, ...(seconds === undefined ? steady(DAY_MS) : { seconds }) });
    },
    serve: async (key) =>
      new Response(null, {
        status: 302,
        headers: { location: signed('GET', key, steady(HOUR_MS)), 'cache-control': 'private, max-age=3000' },
      }),
    size,
    read,
    async localPath(key, scratchFolder) {
      const path = join(scratchFolder, 'download');
      await writeFile(path, await read(key));
      return path;
    },
    async write(key, content) {
      const headers = { 'content-type': contentTypeOf(key), 'cache-control': FILE_CACHING };
      const put = (body: Body, bytes: number) =>
        call('PUT', key, { headers: { ...headers, 'content-length': String(bytes) } }, body);
      await (content instanceof Uint8Array ? put(content, content.length) : withLength(content, put));
    },
    list,
    versions,
    async remove(key) {
      const keys = key.endsWith('/') ? await list(key) : [key];
      while (keys.length > 0)
        await Promise.all(keys.splice(0, DELETES_AT_ONCE).map((one) => call('DELETE', one)));
    },
  };
}
