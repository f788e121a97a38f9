import type { OutlookPeriod } from '@spotter/domain/spots/forecast/weather';
import { daysAfter } from '@spotter/domain/time/days-after';
import { HOUR_MS } from '@spotter/domain/time/units';
import { sql } from 'kysely';
import type { Context } from '../../../core/context.ts';
import type { Db } from '../../../core/database/connect.ts';
import { VendorRefusal } from '../../../services/fetch-json.ts';
import { outlookSource } from '../../../services/weather/index.ts';

/** The model runs only a few times a day. */
const FRESH_MS = 3 * HOUR_MS;
/** An older outlook would pass for today's word on the weekend. */
const TRUSTED_DAYS = 2;
const MOST_FAILURES = 3;

/** Asks for one airport after another, and for none before the service says that its last answer has expired. */
export async function refreshOutlooks({ db, use, clock, log }: Context) {
  const source = use(outlookSource);
  if (!source) return;
  const now = clock.now();
  const due = await db
    .selectFrom('airports')
    .leftJoin('airportOutlooks', 'airport', 'code')
    .select(['code', 'lat', 'lng', 'lastModified'])
    .where('watched', '=', true)
    .where(sql<boolean>`(due_at > ${now}) is not true`)
    .orderBy('size', 'desc')
    .execute();

  let failures = 0;
  for (const { code, lastModified: known, ...place } of due) {
    try {
      const { periods, lastModified, expires } = await source.read(place, known);
      const dueAt = new Date(Math.max(expires, +now + FRESH_MS)).toISOString();
      const state = { lastModified, checkedAt: now.toISOString(), dueAt };
      const changes = periods ? { ...state, periods: JSON.stringify(periods) } : state;
      await db
        .insertInto('airportOutlooks')
        .values({ airport: code, periods: '[]', ...changes })
        .onConflict((row) => row.column('airport').doUpdateSet(changes))
        .execute();
    } catch (err) {
      log.warn({ err, airport: code }, "The week's weather could not be read");
      const isTurnedAway = err instanceof VendorRefusal && [403, 429].includes(err.status);
      if (isTurnedAway || ++failures === MOST_FAILURES) return;
    }
  }
}

export async function readOutlook(db: Db, airport: string, now: Date) {
  const row = await db
    .selectFrom('airportOutlooks')
    .select('periods')
    .where('airport', '=', airport)
    .where('checkedAt', '>', daysAfter(now, -TRUSTED_DAYS).toISOString())
    .$castTo<{ periods: OutlookPeriod[] }>()
    .executeTakeFirst();
  return row?.periods ?? [];
}
