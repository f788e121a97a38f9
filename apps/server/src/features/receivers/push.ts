import { json } from 'node:stream/consumers';
import { ApiError } from '@spotter/domain/api/errors';
import { km } from '@spotter/domain/positions/report';
import { PUSH_LIMITS } from '@spotter/domain/receivers/endpoints';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { prepared } from '../../core/database/prepared.ts';
import { spend } from '../../core/http/rate-limit.ts';
import { readAircraftJson } from '../../services/flights/aircraft-json.ts';
import { upTo } from '../../services/up-to.ts';
import { SLOT_MS, SLOTS } from './hearing.ts';
import { digestOf } from './tokens.ts';

/** The radio horizon at cruising height, and the way to the nearest airport. */
const RANGE_KM = 550;
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

const receiverOf = prepared(
  () => sql<{ id: string; state: string; lat: number; lng: number }>`
    select receivers.id, lat, lng,
      case when suspended_at is null and deletion_requested_at is null then state else 'revoked' end as state
    from private.receiver_tokens join public.receivers on receivers.id = receiver_id
    join public.profiles on profiles.id = owner_id join public.airports on code = airport
    where digest = $1
  `,
);

const keep = prepared(
  () => sql`
    with heard as (update public.receivers set heard_at = $2, aircraft = $3 where id = $1 returning state)
    insert into private.receiver_pushes (receiver_id, received_at, slot, reports)
    select $1, $2, $4, $5 from heard where state = 'approved'
    on conflict (receiver_id, slot) do update set received_at = excluded.received_at, reports = excluded.reports
  `,
);

async function readPush({ body, headers }: Request) {
  const sent =
    headers.get('content-encoding') === 'gzip' ? body?.pipeThrough(new DecompressionStream('gzip')) : body;
  const tooLarge = () => new ApiError('too_large', `The body is larger than ${PUSH_LIMITS.bytes} bytes.`);
  try {
    const list = (sent ? await json(upTo(PUSH_LIMITS.bytes, sent, tooLarge)) : {}) as Record<string, unknown>;
    if (Array.isArray(list.aircraft) && list.aircraft.length > PUSH_LIMITS.aircraft)
      throw new ApiError('too_large', `A push holds at most ${PUSH_LIMITS.aircraft} aircraft.`);
    return readAircraftJson({ now: list.now, aircraft: list.aircraft });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'invalid_input',
      'The body is not readsb\'s aircraft.json, with "now" and "aircraft".',
    );
  }
}

/** A receiver that awaits approval is only noted as alive, so that its owner can set it up meanwhile. */
export async function takePush({ db, clock }: Context, request: Request) {
  const token = request.headers.get('authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
  const [receiver] = await receiverOf(digestOf(token)).execute(db);
  if (!receiver) throw new ApiError('unauthorized', 'No receiver has this token. Make a new one in the app.');
  if (receiver.state === 'revoked') throw new ApiError('forbidden', 'This receiver has been revoked.');
  await spend(db, 'receiver', receiver.id, PUSH_LIMITS.rate);

  const { time, reports } = await readPush(request);
  const now = clock.now();
  const ahead = time - +now;
  if (Math.abs(ahead) > CLOCK_TOLERANCE_MS)
    throw new ApiError(
      'invalid_input',
      "This list is not of now. Has readsb stopped, or is the receiver's clock wrong?",
    );
  // Its own clock only says how old each position is.
  const heard = reports
    .filter(({ fix }) => km(fix, receiver) <= RANGE_KM)
    .map((report) => ({ ...report, fix: { ...report.fix, time: report.fix.time - ahead } }));
  const slot = Math.floor(+now / SLOT_MS) % SLOTS;
  await keep(receiver.id, now.toISOString(), heard.length, slot, JSON.stringify(heard)).execute(db);
}
