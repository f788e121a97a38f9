import { createHash, sign, type KeyObject } from 'node:crypto';

const ALGORITHM = 'GOOG4-RSA-SHA256';

export interface UnsignedRequest {
  method: string;
  origin: string;
  /** Not yet encoded: `/<bucket>/<object>`. */
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  at: Date;
  seconds: number;
}

const encode = (text: string) =>
  encodeURIComponent(text).replace(/[!'()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);

const byName = ([one = '']: string[], [other = '']: string[]) => (one < other ? -1 : 1);

/** The steps of a V4 signature that need no key. */
export function canonicalForm(
  email: string,
  { method, origin, path, query, headers, at, seconds }: UnsignedRequest,
) {
  const timestamp = at.toISOString().replace(/[-:]|\.\d+/g, '');
  const scope = `${timestamp.slice(0, 8)}/auto/storage/goog4_request`;
  const signed = Object.entries({ ...headers, host: new URL(origin).hostname })
    .map(([name, value]) => [name.toLowerCase(), value.trim().replace(/\s+/g, ' ')])
    .sort(byName);
  const signedNames = signed.map(([name]) => name).join(';');
  const search = Object.entries({
    ...query,
    'X-Goog-Algorithm': ALGORITHM,
    'X-Goog-Credential': `${email}/${scope}`,
    'X-Goog-Date': timestamp,
    'X-Goog-Expires': String(seconds),
    'X-Goog-SignedHeaders': signedNames,
  })
    .map((pair) => pair.map(encode))
    .sort(byName)
    .map((pair) => pair.join('='))
    .join('&');
  const encodedPath = path.split('/').map(encode).join('/');
  const payload = signed.find(([name]) => name === 'x-goog-content-sha256')?.[1] ?? 'UNSIGNED-PAYLOAD';
  const headerLines = signed.map((pair) => `${pair.join(':')}\n`).join('');
  const request = [method, encodedPath, search, headerLines, signedNames, payload].join('\n');
  const stringToSign = [ALGORITHM, timestamp, scope, createHash('sha256').update(request).digest('hex')].join(
    '\n',
  );
  return { request, stringToSign, url: `${origin}${encodedPath}?${search}` };
}

export function signUrl(account: { email: string; key: KeyObject }, request: UnsignedRequest) {
  const { stringToSign, url } = canonicalForm(account.email, request);
  return `${url}&X-Goog-Signature=${sign('sha256', Buffer.from(stringToSign), account.key).toString('hex')}`;
}
