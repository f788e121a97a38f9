import { buffer, text as textOf } from 'node:stream/consumers';
import type { z } from 'zod';
import type { Settings } from '../core/settings/index.ts';
import { upTo } from './up-to.ts';

const PRODUCT = 'spotter-community/1.0';

/** For free services, which want to know whom to write to. */
export const userAgent = ({ CONTACT, PUBLIC_URL = 'http://localhost' }: Settings) =>
  `${PRODUCT} (+${CONTACT ?? new URL(PUBLIC_URL).origin})`;

type CallOptions = Omit<RequestInit, 'headers'> & {
  seconds?: number;
  megabytes?: number;
  headers?: Record<string, string>;
  /** Sees the headers of every answer, such as what is left of a quota. */
  onHeaders?: (headers: Headers) => void;
};

/** Its message names only the host, because an address can hold a key. */
export class VendorRefusal extends Error {
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;
  readonly #body: string;

  constructor(url: string, response: Response, body: string) {
    super(`${new URL(url).host} answered ${response.status}.`);
    this.status = response.status;
    this.retryAfterSeconds = Number(response.headers.get('retry-after')) || undefined;
    this.#body = body;
  }

  /** The vendor's own words, which stay out of the log. */
  reason() {
    return this.#body.trim().slice(0, 200);
  }
}

/** The largest usual answers, a hub's board or all aircraft over the region, have a few megabytes. */
async function* chunksOf({ body, url }: Response, megabytes = 32) {
  const tooLarge = () => new Error(`${new URL(url).host} sent more than ${megabytes} MB.`);
  if (body) yield* upTo(megabytes * 2 ** 20, body, tooLarge);
}

export const readText = (response: Response, megabytes?: number) => textOf(chunksOf(response, megabytes));

async function fetchChunks(url: string, { seconds = 15, megabytes, onHeaders, ...init }: CallOptions = {}) {
  const response = await fetch(url, {
    ...init,
    headers: { 'user-agent': PRODUCT, ...init.headers },
    signal: AbortSignal.timeout(seconds * 1000),
  });
  onHeaders?.(response.headers);
  if (!response.ok) throw new VendorRefusal(url, response, await readText(response, megabytes));
  return chunksOf(response, megabytes);
}

export const fetchText = async (url: string, options?: CallOptions) =>
  textOf(await fetchChunks(url, options));
export const fetchBytes = async (url: string, options?: CallOptions) =>
  buffer(await fetchChunks(url, options));

/** An empty answer is checked as `undefined`. */
export async function fetchJson<Answer>(url: string, schema: z.ZodType<Answer>, options: CallOptions = {}) {
  const text = await fetchText(url, {
    ...options,
    headers: { accept: 'application/json', ...options.headers },
  });
  return schema.parse(text ? JSON.parse(text) : undefined);
}
