import type { Context } from '../core/context.ts';
import { startWorker } from '../core/queue/worker.ts';
import { placeRegulars, presenceJob } from '../demo/presence.ts';
import { scanNewSources } from '../features/sightings/jobs.ts';
import { jobs } from '../jobs.ts';

export async function startJobs(context: Context) {
  await scanNewSources(context);
  if (!context.settings.DEMO) return startWorker(context, jobs);
  await placeRegulars(context);
  return startWorker(context, [...jobs, presenceJob]);
}
