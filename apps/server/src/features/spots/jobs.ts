import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { defineJob, enqueue, handle, schedule } from '../../core/queue/job.ts';
import { readOutlook, refreshOutlooks } from './forecast/outlooks.ts';
import { refreshWeather } from './forecast/refresh-weather.ts';
import { askForViewpoints, offerViewpoints, viewpointsJob } from './viewpoints.ts';

const weatherJob = defineJob('spots.refresh-weather');
const outlookJob = defineJob('spots.refresh-outlooks');

/** Asks for what "Where to stand" needs at an airport. On a new server, the weather has not been read yet either. */
export async function prepareSpots(context: Context, airport: string) {
  await askForViewpoints(context, airport);
  const report = await context.db.selectFrom('airportWeather').select('airport').limit(1).executeTakeFirst();
  if (!report) await enqueue(context.db, weatherJob, {});
  if ((await readOutlook(context.db, airport, context.clock.now())).length === 0)
    await enqueue(context.db, outlookJob, {});
}

export const spotJobs = [
  handle(viewpointsJob, (context, { airport }) => offerViewpoints(context, airport), {
    concurrency: 1,
    timeoutSeconds: 180,
  }),
  schedule(weatherJob.name, '*/10 * * * *', refreshWeather),
  schedule(outlookJob.name, '3-59/10 * * * *', refreshOutlooks),
  schedule('spots.sweep-check-ins', '7 * * * *', ({ db }) =>
    db
      .deleteFrom('checkIns')
      .where('at', '<', sql<string>`private.check_ins_count_from()`)
      .execute(),
  ),
];
