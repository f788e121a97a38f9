import type { z } from 'zod';

/** An empty answer is checked as `undefined`. Errors name only the host, because an address can hold a key. */
export async function fetchJson<Answer>(
  url: string,
  schema: z.ZodType<Answer>,
  { seconds = 15, ...init }: RequestInit & { seconds?: number; headers?: Record<string, string> } = {},
) {
  const response = await fetch(url, {
    ...init,
    headers: { accept: 'application/json', 'user-agent': 'spotter-community/1.0', ...init.headers },
    signal: AbortSignal.timeout(seconds * 1000),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${new URL(url).host} answered ${response.status}.`);
  return schema.parse(text ? JSON.parse(text) : undefined);
}
