import { sql } from 'kysely';
import { schedule } from '../../core/queue/job.ts';
import { refreshOutlooks } from './forecast/outlooks.ts';
import { refreshWeather } from './forecast/refresh-weather.ts';

export const spotJobs = [
  schedule('spots.refresh-weather', '*/10 * * * *', refreshWeather),
  schedule('spots.refresh-outlooks', '3-59/10 * * * *', refreshOutlooks),
  schedule('spots.sweep-check-ins', '7 * * * *', ({ db }) =>
    db
      .deleteFrom('checkIns')
      .where('at', '<', sql<string>`private.check_ins_count_from()`)
      .execute(),
  ),
];
