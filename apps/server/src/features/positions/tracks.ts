import type { Followed } from '@spotter/domain/positions/track';
import { daysAfter } from '@spotter/domain/time/days-after';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** The planner asks less often for a wanted aircraft that was last seen far away. */
const KEPT_DAYS = { wanted: 7, other: 1, hidden: 90 };

/** By the columns of `private.tracks`. */
export async function readTracks(db: Db, condition: Expression<SqlBool>) {
  const rows = await db
    .selectFrom('private.tracks')
    .select(sql<Followed>`followed`.as('followed'))
    .where(condition)
    .execute();
  return rows.map(({ followed }) => followed);
}

export async function saveTracks(db: Db, aircraft: Followed[]) {
  const rows = aircraft.map((followed) => {
    const { last, linedUp } = followed.track;
    return {
      hex: followed.hex,
      seen_at: new Date(last.time),
      lat: last.lat,
      lng: last.lng,
      is_wanted: followed.isWanted,
      is_on_final: !last.onGround && linedUp?.time === last.time,
      followed,
    };
  });
  await sql`
    insert into private.tracks select * from json_populate_recordset(null::private.tracks, ${JSON.stringify(rows)}::json)
    on conflict (hex) do update set (seen_at, lat, lng, is_wanted, is_on_final, followed) = (
      excluded.seen_at, excluded.lat, excluded.lng, excluded.is_wanted, excluded.is_on_final, excluded.followed
    )
  `.execute(db);
}

export const forgetTracks = (db: Db, now: Date) =>
  sql`
    with unhidden as (delete from private.hidden_aircraft where flagged_at < ${daysAfter(now, -KEPT_DAYS.hidden)})
    delete from private.tracks
    where seen_at < case when is_wanted then ${daysAfter(now, -KEPT_DAYS.wanted)}::timestamptz else ${daysAfter(now, -KEPT_DAYS.other)} end
  `.execute(db);
