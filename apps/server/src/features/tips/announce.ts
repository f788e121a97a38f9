import type { Language } from '@spotter/domain/account/member';
import { isTakenBack, timeOf } from '@spotter/domain/sightings/movement';
import { GRACE_MS } from '@spotter/domain/sightings/timing';
import { aircraftText, visitText, type Visit } from '@spotter/domain/tips/tip-text';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { notify } from '../notifications/index.ts';
import { sightingsWithLivery } from '../sightings/index.ts';
import { movementById } from '../sightings/jobs.ts';
import type { StoredTip } from './place.ts';

const HEADINGS = {
  given: { de: 'Tipp', en: 'Tip' },
  retimed: { de: 'Tipp mit neuer Zeit', en: 'Tip with a new time' },
  withdrawn: { de: 'Tipp gilt nicht mehr', en: 'Tip no longer holds' },
};

/** The title has all the facts, because the author's note takes the body's place. */
function noticeText(heading: keyof typeof HEADINGS, visit: Visit, livery?: string | null) {
  const wording = (language: Language) => ({
    title: `${HEADINGS[heading][language]}: ${visit.registration ?? visit.type} · ${visitText(visit, language)}`,
    body: aircraftText({ ...visit, livery }),
  });
  return { de: wording('de'), en: wording('en') };
}

/** The alerts keep these members up to date themselves. */
const alertedTo = (sightingId: string) =>
  sql<string>`(select user_id from private.alert_deliveries where sighting_id = ${sightingId})`;

/**
 * Within the longest lead, the channel's notice counts as the alert of each follower whose rule matches, so that they
 * hear of it once, and of its changes. A "wake me" rule keeps its own alert, which the notice cannot stand in for.
 */
const countAsAlerted = (db: Db, key: string, sightingId: string) =>
  sql`
    insert into private.alert_deliveries
      (user_id, sighting_id, notification_id, expected_at, change, registration, type, checked_aircraft, wakes)
    select user_id, flight.id, notice.id, expected_at, 'new', registration, type, aircraft, false
    from notifications as notice, private.alert_flights as flight
    where notice.key = ${key} and flight.id = ${sightingId} and expected_at <= private.now() + interval '12 hours' and (
      select not bool_or(wake_me) from alert_rules as rule where rule.user_id = notice.user_id and active
        and private.rule_matches(rule, airport, flight.direction, keys, marks, registration)
    )
    on conflict do nothing
  `.execute(db);

/** Tells the followers of the airport's channel, once for each movement however many tips it gets. */
export async function announce(
  db: Db,
  tip: StoredTip & { sightingId: string },
  now: Date,
  { retimed = false },
) {
  const { id, airport, sightingId } = tip;
  if (tip.held || tip.announced || Date.parse(tip.expectedAt) + GRACE_MS < +now) return;
  const earlier = await db
    .selectFrom('tips')
    .select('id')
    .where((eb) => eb.and({ sightingId, announced: true, stands: true }))
    .executeTakeFirst();
  await db.updateTable('tips').set({ announced: true }).where('id', '=', id).execute();
  if (earlier) return;

  const followers = await db
    .selectFrom('channelFollows')
    .select('memberId')
    .where('airport', '=', airport)
    .where('memberId', 'not in', alertedTo(sightingId))
    .execute();
  const flight = await sightingsWithLivery(db)
    .select('livery.name')
    .where('sightings.id', '=', sightingId)
    .executeTakeFirst();
  const key = `tip:${id}`;
  await notify(db, {
    to: followers.map(({ memberId }) => memberId),
    category: 'alerts',
    link: `/tip/${id}`,
    text: noticeText(retimed ? 'retimed' : 'given', tip, flight?.name),
    quote: tip.body,
    actorId: tip.authorId,
    key,
  });
  await countAsAlerted(db, key, sightingId);
}

/** Tells those who had a tip's push that it is off, unless a source or another tip still speaks for the flight. */
export async function takeBack(db: Db, sightingId: string, told: string[], now: Date) {
  const movement = await movementById(db, sightingId);
  if (!movement || !isTakenBack(movement) || Date.parse(timeOf(movement)) < +now) return;
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${told}::uuid[]) as id where id not in ${alertedTo(sightingId)}
  `.execute(db);
  const visit = {
    ...movement,
    expectedAt: timeOf(movement),
    type: movement.typeIcao,
    airline: movement.airlineIcao,
  };
  await notify(db, {
    to: rows.map(({ id }) => id),
    category: 'alerts',
    link: `/channel/${movement.airport}`,
    text: noticeText('withdrawn', visit),
    key: `tip-withdrawn:${sightingId}`,
  });
}
