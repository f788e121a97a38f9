import { daysAfter } from '@spotter/domain/time/days-after';
import type { Context } from '../../core/context.ts';
import { selectLegs } from '../legs/index.ts';
import { scanDerived } from '../sightings/jobs.ts';
import { forecastSource } from './source.ts';

export { foresee } from './source.ts';

/** Once in each half hour, after the scan that has brought the newest legs. */
export async function forecastFlights(context: Context) {
  const { db, clock } = context;
  const since = daysAfter(clock.now(), -2).toISOString();
  if (await selectLegs(db).where('firstAt', '>', since).limit(1).executeTakeFirst())
    await scanDerived(context, forecastSource(db));
}
