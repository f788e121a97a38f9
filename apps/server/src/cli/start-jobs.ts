import { backupJobs } from '../backup/jobs.ts';
import type { Context } from '../core/context.ts';
import { startWorker } from '../core/queue/worker.ts';
import { catchUp, catchUpJob } from '../demo/catch-up.ts';
import { sweepDemoSky } from '../demo/fence.ts';
import { rotationsJob } from '../demo/forecast.ts';
import { placeRegulars, presenceJob } from '../demo/presence.ts';
import { serveFences } from '../features/fence/jobs.ts';
import { isSimulated } from '../features/positions/index.ts';
import { scanNewSources } from '../features/sightings/jobs.ts';
import { jobs } from '../jobs.ts';

async function startQueue(context: Context) {
  await scanNewSources(context);
  if (!context.settings.DEMO) return startWorker(context, [...jobs, ...backupJobs(context.settings)]);
  await Promise.all([placeRegulars(context), catchUp(context)]);
  return startWorker(context, [...jobs, presenceJob, rotationsJob, catchUpJob]);
}

export async function startJobs(context: Context) {
  const queue = await startQueue(context);
  const fences = serveFences(context, isSimulated(context.settings) ? sweepDemoSky : undefined);
  return { stop: async () => void (await Promise.all([queue.stop(), fences.stop()])) };
}
