import { agreeOn, type Hearing } from '@spotter/domain/positions/agreement';
import type { Fix, Report } from '@spotter/domain/positions/report';
import { receptionOf } from '@spotter/domain/receivers/reception';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** Of the pushes within one slot, the last is kept. */
export const SLOT_MS = 10_000;
export const SLOTS = 18;
/** A receiver that has skipped a slot still has its say for this long. */
const WITNESS_MS = 30_000;
/** The weight of one round in a receiver's share of doubted reports. */
const ROUND_WEIGHT = 0.1;

interface Push {
  receiverId: string;
  ownerId: string;
  time: number;
  reports: Report[];
}

async function pushesBetween(db: Db, from: number, to: number): Promise<Push[]> {
  const pushes = await db
    .selectFrom('private.receiverPushes')
    .innerJoin('receivers', 'receivers.id', 'receiverId')
    .select(['receiverId', 'ownerId', 'receivedAt', sql<Report[]>`reports`.as('reports')])
    .where('state', '=', 'approved')
    .where((eb) => eb.between('receivedAt', new Date(from).toISOString(), new Date(to).toISOString()))
    .orderBy('receivedAt')
    .execute();
  return pushes.map(({ receivedAt, ...push }) => ({ ...push, time: Date.parse(receivedAt) }));
}

async function noteDoubts(db: Db, pushes: Push[], doubted: Set<Report>) {
  const shares = pushes
    .filter(({ reports }) => reports.length > 0)
    .map(({ receiverId, reports }) => ({
      id: receiverId,
      share: reports.filter((each) => doubted.has(each)).length / reports.length,
    }));
  await sql`
    update public.receivers set doubted = doubted + (share - doubted) * ${ROUND_WEIGHT}
    from json_to_recordset(${JSON.stringify(shares)}::json) as round (id uuid, share real) where round.id = receivers.id
  `.execute(db);
}

/** What members' receivers have agreed on between two times, with the operator's feed as a witness. */
export async function hearMembers(db: Db, from: number, to: number, feed: Hearing): Promise<Report[]> {
  const pushes = await pushesBetween(db, from - WITNESS_MS, to);
  const latest = new Map<string, Push>();
  const reports: Report[][] = [];
  let lastRound: { witnesses: Push[]; doubted: Set<Report> } | undefined;

  for (const [slot, inSlot] of Map.groupBy(pushes, ({ time }) => Math.floor(time / SLOT_MS))) {
    for (const push of inSlot) latest.set(push.receiverId, push);
    if (inSlot.every(({ time }) => time < from)) continue;
    const witnesses = [...latest.values()].filter(({ time }) => time >= slot * SLOT_MS - WITNESS_MS);
    const hearings = witnesses.map(({ ownerId, reports }) => ({ voice: ownerId, listsAll: true, reports }));
    const { agreed, doubted } = agreeOn([feed, ...hearings]);
    reports.push(agreed);
    lastRound = { witnesses, doubted };
  }
  if (lastRound) await noteDoubts(db, lastRound.witnesses, lastRound.doubted);
  return reports.flat();
}

/** Each receiver's last push, the newest first, while it still has its say. */
export async function latestHearings(db: Db, now: number): Promise<Hearing[]> {
  const { rows } = await sql<Hearing>`
    select owner_id as voice, true as lists_all, reports from public.receivers, lateral (
      select reports, received_at from private.receiver_pushes
      where receiver_id = receivers.id and received_at between ${new Date(now - WITNESS_MS)} and ${new Date(now + SLOT_MS)}
      order by received_at desc limit 1
    ) push
    where state = 'approved' order by received_at desc
  `.execute(db);
  return rows;
}

export async function noteReception(db: Db, fixes: Fix[], now: Date) {
  const rows = receptionOf(fixes).map((row) => ({ ...row, heardAt: now.toISOString() }));
  if (rows.length === 0) return;
  await db
    .insertInto('reception')
    .values(rows)
    .onConflict((known) => known.columns(['airport', 'level']).doUpdateSet({ heardAt: now.toISOString() }))
    .execute();
}
