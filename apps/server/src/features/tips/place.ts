import { randomUUID } from 'node:crypto';
import { isOnlyTip } from '@spotter/domain/sightings/movement';
import { newMovement } from '@spotter/domain/sightings/update-movement';
import { movementOf, rowOfTip, withTip } from '@spotter/domain/tips/placing';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { knownAround, movementById, writeMovements } from '../sightings/jobs.ts';

/** A known registration fills in the type and the airline that a tip leaves out. */
const selectTips = (db: Db) =>
  db
    .selectFrom('tips')
    .leftJoin('aircraft', (join) => join.on('key', '=', sql`private.registration_key(tips.registration)`))
    .select([
      'id',
      'authorId',
      'airport',
      'direction',
      'expectedAt',
      'tips.registration',
      'body',
      'sightingId',
    ])
    .select(['confirmations', 'held', 'announced', 'stands'])
    .select(({ fn }) => [
      fn.coalesce('tips.type', 'aircraft.type').as('type'),
      fn.coalesce('tips.airline', 'aircraft.airline').as('airline'),
    ]);

export const loadTip = (db: Db, id: string) =>
  selectTips(db).where('id', '=', id).forNoKeyUpdate('tips').executeTakeFirst();

export type StoredTip = NonNullable<Awaited<ReturnType<typeof loadTip>>>;

async function isOwnMovement(db: Db, tipId: string, sightingId: string) {
  const movement = await movementById(db, sightingId);
  const tips = await db.selectFrom('tips').select('id').where('sightingId', '=', sightingId).execute();
  return !!movement && isOnlyTip(movement) && tips.every(({ id }) => id === tipId);
}

/** Ties a tip to its movement, which it adds if need be. One that rests on this tip alone moves with it. */
export async function place(db: Db, tip: StoredTip, moved: boolean) {
  if (tip.sightingId && (!moved || (await isOwnMovement(db, tip.id, tip.sightingId)))) return tip.sightingId;
  const row = rowOfTip(tip);
  const known = movementOf(row, await knownAround(db, [row]));
  const sightingId = known?.id ?? randomUUID();
  if (!known) await writeMovements(db, [{ ...newMovement(row), id: sightingId }]);
  await db.updateTable('tips').set({ sightingId }).where('id', '=', tip.id).execute();
  return sightingId;
}

/** Lays the best of a movement's tips over it, or takes it back if none stands. */
export async function restate(db: Db, sightingId: string, now: Date) {
  const movement = await movementById(db, sightingId);
  const best = await selectTips(db)
    .where((eb) => eb.and({ sightingId, stands: true }))
    .orderBy('held')
    .orderBy('confirmations', 'desc')
    .orderBy('createdAt')
    .executeTakeFirst();
  if (movement) await writeMovements(db, [withTip(movement, best, now)]);
}

/** A withdrawn tip's movement stays, struck out, only while somebody's alert leads to it. */
export const forgetIfUnheard = (db: Db, sightingId: string) =>
  sql`
    delete from sightings where id = ${sightingId} and certainty = 'tip' and inferred
      and not exists (select from tips where sighting_id = ${sightingId})
      and not exists (select from private.alert_deliveries where sighting_id = ${sightingId})
  `.execute(db);
