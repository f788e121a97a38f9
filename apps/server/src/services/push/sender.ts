import type { Alert } from '@spotter/domain/alerts/alert';

export interface PushMessage {
  /** The same on every try, so that a device shows a repeat in place of the first. */
  id: string;
  title: string;
  body: string;
  /** A path in the app. */
  link: string;
  alerts: Alert[];
  ttlSeconds: number;
}

export interface PushTarget {
  kind: string;
  address: string;
  keys?: { p256dh: string; auth: string } | null;
}

export type PushOutcome = { state: 'accepted'; receipt?: string } | { state: 'gone' };

export interface PushSender {
  /** Throws where another try may help. */
  send(target: PushTarget, message: PushMessage): Promise<PushOutcome>;
}

/** Push services carry about 4 KB. */
const MAX_SIGHTING_IDS = 30;
const TIMEOUT_MS = 10_000;

export function dataOf({ id, link, alerts }: PushMessage) {
  if (alerts.length === 0) return { type: 'notification', id, link };
  const sightingIds = alerts.slice(0, MAX_SIGHTING_IDS).map(({ sightingId }) => sightingId);
  return { type: 'alert_bundle', id, link, count: alerts.length, sightingIds };
}

export const post = (url: string, headers: Record<string, string>, body: string | Uint8Array<ArrayBuffer>) =>
  fetch(url, { method: 'POST', headers, body, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });

export async function postJson(
  url: string,
  headers: Record<string, string>,
  body: unknown,
): Promise<unknown> {
  const response = await post(url, { ...headers, 'content-type': 'application/json' }, JSON.stringify(body));
  const answer = await response.text();
  if (!response.ok)
    throw new Error(`${new URL(url).host} answered ${response.status}: ${answer.slice(0, 200)}`);
  return JSON.parse(answer);
}
