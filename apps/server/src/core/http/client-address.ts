import type { Context as HonoContext } from 'hono';

/** What Node's and Deno's servers each pass along with a request. */
interface Connection {
  incoming?: { socket: { remoteAddress?: string } };
  remoteAddr?: { hostname: string };
}

/** Each trusted proxy appends its peer to `X-Forwarded-For`. Entries further left are the client's own claim. */
export function clientAddress(http: HonoContext, trustedProxies: number) {
  const connection = http.env as Connection | undefined;
  const peer = connection?.incoming?.socket.remoteAddress ?? connection?.remoteAddr?.hostname ?? 'unknown';
  const chain = [...(http.req.header('x-forwarded-for')?.split(',') ?? []), peer];
  return (chain.at(-1 - trustedProxies) ?? peer).trim().slice(0, 64);
}
