import type { Context } from '../../core/context.ts';
import { handle, schedule } from '../../core/queue/job.ts';
import { forecastFlights } from '../forecast/jobs.ts';
import { scanJob } from '../sightings/index.ts';
import { scanAdsbFlights, scanFlights } from '../sightings/jobs.ts';
import { forgetPastAlerts, queueAllDue, queueUrgent } from './engine.ts';
import { sendEveningPreviews } from './evening-preview.ts';
import { memberCheckJob } from './queue.ts';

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

export const alertJobs = [
  schedule(scanJob.name, '0 * * * *', hourlyScan),
  schedule('alerts.check', '5-55/5 * * * *', checkBetweenScans),
  handle(memberCheckJob, ({ db }, { memberId }) => queueAllDue(db, memberId)),
];
