import { serveOnLoopback } from './loopback.ts';

interface Received {
  path: string;
  headers: Record<string, string>;
  bytes: Buffer;
  json: unknown;
}

/** A vendor's server on loopback, which gives the answer that a test has set and keeps the last request. */
export async function startLoopbackVendor() {
  let answer = { status: 500, body: undefined as unknown };
  let last: Received | undefined;
  const server = await serveOnLoopback(async (request) => {
    const { pathname, search } = new URL(request.url);
    const headers = Object.fromEntries(request.headers);
    const bytes = Buffer.from(await request.arrayBuffer());
    const isJson = headers['content-type'] === 'application/json';
    last = { path: pathname + search, headers, bytes, json: isJson && JSON.parse(String(bytes)) };
    return new Response(JSON.stringify(answer.body), { status: answer.status });
  });

  return {
    ...server,
    answer: (status: number, body?: unknown) => void (answer = { status, body }),
    last: () => last,
  };
}
