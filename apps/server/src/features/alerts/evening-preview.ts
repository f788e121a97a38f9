import type { Language } from '@spotter/domain/account/member';
import type { Alert } from '@spotter/domain/alerts/alert';
import { alertLines } from '@spotter/domain/alerts/alert-text';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notify } from '../notifications/index.ts';

const TITLES = { de: 'Heute Nacht und morgen früh', en: 'Tonight and early tomorrow' };

interface Preview {
  id: string;
  day: string;
  alerts: Alert[];
}

/**
 * In the last hour before night mode, tells those who asked for it of the matches that they would hear of late
 * or not at all: those that pass during the night, or within two hours of its end.
 */
export async function sendEveningPreviews({ db, clock }: Context) {
  const { rows } = await sql<Preview>`
    with readers as (
      select id, local::date as day,
        (local + ((night_end - local::time)::interval + '24 hours')::time) at time zone time_zone as morning
      from private.recipients, timezone(time_zone, private.now()) as local
      where night_mode and not asleep and 'preview' <> all (muted)
        and (night_start - local::time + '24 hours')::time <= '01:00'
    )
    select readers.id, day, json_agg(private.alert_copy('new', flight) order by flight.expected_at) as alerts
    from readers
    join private.alert_flights as flight
      on expected_at between (select private.now()) and morning + interval '2 hours' and withdrawal is null
    where exists (
      select from alert_rules as rule
      where rule.user_id = readers.id and active and match_key = any (keys)
        and (not wake_me or doubt = any (marks))
        and private.rule_matches(rule, airport, flight.direction, keys, marks, flight.registration)
    ) and not exists (select from private.alert_deliveries where user_id = readers.id and sighting_id = flight.id)
      and not exists (select from private.unheard_tips where user_id = readers.id and sighting_id = flight.id)
    group by readers.id, day
  `.execute(db);

  for (const { id, day, alerts } of rows) {
    const wording = (language: Language) => ({
      title: TITLES[language],
      body: alertLines(alerts, language, clock.now()),
    });
    await notify(db, {
      to: id,
      category: 'preview',
      link: `/flight/${alerts[0]?.sightingId}`,
      text: { de: wording('de'), en: wording('en') },
      key: `preview:${day}`,
    });
  }
}
