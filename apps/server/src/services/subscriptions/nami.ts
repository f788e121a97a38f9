import { Buffer } from 'node:buffer';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@spotter/domain/api/errors';
import { id } from '@spotter/domain/api/schemas';
import { z } from 'zod';

export interface SubscriptionState {
  memberId: string;
  /** Equal to `statedAt` where there is no entitlement. */
  endsAt: Date;
  statedAt: Date;
}

const ENTITLEMENT = 'premium';
const NEVER = new Date('9999-01-01T00:00:00Z');

// A time without an offset is UTC, whatever the server's zone.
const time = z.iso
  .datetime({ offset: true, local: true })
  .transform((text) => new Date(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`));

const anyEvent = z.looseObject({ event_type: z.string() });
const userEvent = z.object({
  created_date: time,
  external_ids: z.array(z.object({ key: z.string(), value: z.string() })).nullish(),
  active_entitlements: z
    .array(z.object({ entitlement_ref_id: z.string(), expiration: time.nullish() }))
    .optional(),
});

function isSigned(body: Uint8Array, signature: string, secret: string) {
  const expected = createHmac('sha256', secret).update(body).digest();
  const given = Buffer.from(signature, 'hex');
  return given.length === expected.length && timingSafeEqual(given, expected);
}

function parseUserEvent(body: Uint8Array) {
  try {
    const event = anyEvent.parse(JSON.parse(new TextDecoder().decode(body)));
    return event.event_type.startsWith('user.') ? userEvent.parse(event) : null;
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : 'It is not JSON.';
    throw new ApiError('invalid_input', `This is not one of Nami's events. ${cause}`);
  }
}

/**
 * `user.*` events carry the whole state, which is read in place of the event's name, since a cancelled subscription
 * runs on. Null for an event that says nothing about a member's entitlements.
 */
export async function readNamiEvent(
  request: Request,
  secret: string | undefined,
): Promise<SubscriptionState | null> {
  const body = new Uint8Array(await request.arrayBuffer());
  if (!secret || !isSigned(body, request.headers.get('nami-signature') ?? '', secret))
    throw new ApiError('unauthorized', 'The signature does not match NAMI_WEBHOOK_SECRET.');

  const event = parseUserEvent(body);
  const memberId = id.safeParse(event?.external_ids?.find(({ key }) => key === 'external_id')?.value).data;
  if (!event?.active_entitlements || !memberId) return null;
  const ends = event.active_entitlements
    .filter(({ entitlement_ref_id }) => entitlement_ref_id === ENTITLEMENT)
    .map(({ expiration }) => Number(expiration ?? NEVER));
  return {
    memberId,
    endsAt: new Date(Math.max(Number(event.created_date), ...ends)),
    statedAt: event.created_date,
  };
}
