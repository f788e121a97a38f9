import { backupJobs } from '../backup/jobs.ts';
import type { Context } from '../core/context.ts';
import { startWorker } from '../core/queue/worker.ts';
import { catchUp, catchUpJob } from '../demo/catch-up.ts';
import { rotationsJob } from '../demo/forecast.ts';
import { placeRegulars, presenceJob } from '../demo/presence.ts';
import { scanNewSources } from '../features/sightings/jobs.ts';
import { jobs } from '../jobs.ts';

export async function startJobs(context: Context) {
  await scanNewSources(context);
  if (!context.settings.DEMO) return startWorker(context, [...jobs, ...backupJobs(context.settings)]);
  await Promise.all([placeRegulars(context), catchUp(context)]);
  return startWorker(context, [...jobs, presenceJob, rotationsJob, catchUpJob]);
}
