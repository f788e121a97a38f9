import { z } from 'zod';
import { airportCode, id, instant, requiredText } from '../api/schemas.ts';
import { MINUTE_MS } from '../time/units.ts';

export const receiverInput = z.object({
  name: requiredText(60),
  /** The nearest one. Only the owner and moderators see it. */
  airport: airportCode,
});

export const receiver = z.object({
  id,
  name: z.string(),
  airport: airportCode,
  state: z.enum(['pending', 'approved', 'revoked']),
  heardAt: instant.nullable(),
  /** In its last push. */
  aircraft: z.number(),
  /** The share of its recent reports that other receivers contradict. */
  doubted: z.number(),
});

/** How low the receivers hear at an airport, the best first. */
export const receptionLevel = z.enum(['ground', 'approach', 'overhead']);

export type Receiver = z.infer<typeof receiver>;
export type ReceptionLevel = z.infer<typeof receptionLevel>;

export const isSending = ({ heardAt }: Receiver, now: number) =>
  heardAt !== null && now - Date.parse(heardAt) < 2 * MINUTE_MS;

export const PUSH_PATH = '/receivers/push';

/** For the receiver's shell. */
export const pushLine = (apiUrl: string, token: string) =>
  `while sleep 3; do gzip -c /run/readsb/aircraft.json | curl -sS -m 10 -H 'Authorization: Bearer ${token}' ` +
  `-H 'Content-Encoding: gzip' --data-binary @- '${apiUrl}${PUSH_PATH}'; done`;
