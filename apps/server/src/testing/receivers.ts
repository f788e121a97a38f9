import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { API_PATH } from '@spotter/domain/api/endpoint';
import { PUSH_PATH } from '@spotter/domain/receivers/receiver';
import type { Context } from '../core/context.ts';
import { renewToken } from '../features/receivers/tokens.ts';
import { createMember } from './members.ts';

/** A new member's receiver at Frankfurt, which pushes readsb's rows to the server at `url`. */
export async function approvedReceiver(context: Context, url: string) {
  const { db, clock } = context;
  const [id, owner] = [randomUUID(), await createMember(context)];
  await db
    .insertInto('receivers')
    .values({ id, ownerId: owner.id, name: 'Dach', airport: 'FRA', state: 'approved' })
    .execute();
  const { token } = await renewToken(db, id);
  return {
    async push(...aircraft: object[]) {
      const answer = await fetch(url + API_PATH + PUSH_PATH, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-encoding': 'gzip' },
        body: gzipSync(JSON.stringify({ now: +clock.now() / 1000, aircraft })),
      });
      if (!answer.ok) throw new Error(await answer.text());
    },
  };
}
