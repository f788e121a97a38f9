import type { Context } from '../../core/context.ts';
import { handle, schedule } from '../../core/queue/job.ts';
import { forecastFlights } from '../forecast/jobs.ts';
import { followAircraft } from '../positions/jobs.ts';
import { scanJob } from '../sightings/index.ts';
import { scanAdsbFlights, scanFlights } from '../sightings/jobs.ts';
import { forgetPastAlerts, queueAllDue, queueUrgent } from './engine.ts';
import { sendEveningPreviews } from './evening-preview.ts';
import { memberCheckJob } from './queue.ts';

export { queueUrgent };

export async function hourlyScan(context: Context) {
  await scanFlights(context);
  await forecastFlights(context);
  await queueAllDue(context.db);
  await sendEveningPreviews(context);
  await forgetPastAlerts(context.db);
}

export async function checkBetweenScans(context: Context) {
  await scanAdsbFlights(context);
  await forecastFlights(context);
  await queueUrgent(context.db);
}

/** A descent gives only minutes of warning, so news from the air does not wait for the next check. */
export async function followBetweenChecks(context: Context) {
  if (context.settings.ADSB && (await followAircraft(context)).hasNews) await checkBetweenScans(context);
}

export const alertJobs = [
  schedule('alerts.follow', '* * * * *', followBetweenChecks, { retries: 0 }),
  schedule(scanJob.name, '0 * * * *', hourlyScan),
  schedule('alerts.check', '5-55/5 * * * *', checkBetweenScans),
  handle(memberCheckJob, ({ db }, { memberId }) => queueAllDue(db, memberId)),
];
