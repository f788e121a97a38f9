import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** Expo's limit holds for the whole project, so all workers book their calls in Postgres. */
const PUSHES_PER_SECOND = 600;
/** Of each second, so that a direct message need not wait for the next. */
const KEPT_FOR_DIRECT = 10;
/** Rather than make a smaller call than this, wait for more room. */
const SMALLEST_PART = 50;
/** A little over Expo's second, since a call arrives some time after it is booked. */
const COUNTED_MS = 1020;

/** A booking for as many of the pushes as may go now, or else how long to wait. */
type Booking = { id: number; pushes: number; waitMs: null } | { id: null; pushes: null; waitMs: number };

export async function bookCall(db: Db, pushes: number, { direct }: { direct: boolean }) {
  const allowed = PUSHES_PER_SECOND - (direct ? 0 : KEPT_FOR_DIRECT);
  const least = direct ? 1 : Math.min(pushes, SMALLEST_PART);
  const { rows } = await sql<Booking>`
    select * from private.book_expo_call(${pushes}, ${least}, ${allowed}, ${COUNTED_MS})
  `.execute(db);
  return rows[0] as Booking;
}

/** A call that took longer than others may have arrived that much later. */
export const extendBooking = (db: Db, id: number, milliseconds: number) =>
  sql`
    update private.expo_calls set counts_until = counts_until + ${milliseconds} * interval '1 millisecond' where id = ${id}
  `.execute(db);
