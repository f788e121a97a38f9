import type { Endpoint, EndpointKey } from '@spotter/domain/api/endpoint';
import { sql } from 'kysely';
import type { Db } from '../database/connect.ts';

type Fields = Record<string, unknown> | undefined;

export const isStaffAction = (key: EndpointKey, { access }: Endpoint) =>
  !key.startsWith('GET') && (access === 'moderator' || access === 'admin');

/** In the action's own transaction, so that the log holds exactly what happened. It keeps no free text. */
export async function logStaffAction(db: Db, key: EndpointKey, input: { params: unknown; body: unknown }) {
  const [target = null] = Object.values((input.params as Fields) ?? {});
  const body = input.body as Fields;
  const outcome = body?.decision ?? body?.role ?? body?.state ?? null;
  await sql`select private.log_staff_action(${key}, ${target}, ${outcome})`.execute(db);
}
