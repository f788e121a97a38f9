import type { Alert } from '@spotter/domain/alerts/alert';
import type { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';

export interface PushMessage {
  /** The same on every try, so that a device shows a repeat in place of the first. */
  id: string;
  title: string;
  body: string;
  /** A path in the app. */
  link: string;
  alerts: Alert[];
  ttlSeconds: number;
  /** A member's own message, which passes those that wait. */
  direct: boolean;
}

export interface PushTarget {
  kind: string;
  address: string;
  keys?: { p256dh: string; auth: string } | null;
  platform?: 'ios' | 'android' | null;
}

export type PushOutcome = { state: 'accepted'; receipt?: string } | { state: 'gone' };

export interface PushSender {
  /** Throws where another try may help. */
  send(target: PushTarget, message: PushMessage): Promise<PushOutcome>;
}

/** Push services carry about 4 KB. */
const MAX_SIGHTING_IDS = 30;
/** Well within the minute for which a worker leases a push. */
export const TIMEOUT_SECONDS = 10;

export function dataOf({ id, link, alerts }: PushMessage) {
  if (alerts.length === 0) return { type: 'notification', id, link };
  const sightingIds = alerts.slice(0, MAX_SIGHTING_IDS).flatMap(({ sightingId }) => sightingId ?? []);
  return { type: 'alert_bundle', id, link, count: alerts.length, sightingIds };
}

export const postJson = <Answer>(
  url: string,
  answer: z.ZodType<Answer>,
  headers: Record<string, string>,
  body: unknown,
) =>
  fetchJson(url, answer, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    seconds: TIMEOUT_SECONDS,
  });
