import type { Context } from '../../core/context.ts';
import { defineJob, handle } from '../../core/queue/job.ts';
import { wantHighlightPhotos } from '../pictures/jobs.ts';
import { prepareSpots } from '../spots/jobs.ts';

/** A trigger queues it, by this name, when a member chooses a home airport. */
const prepareJob = defineJob<{ airport: string }>('launch.prepare-airport');

async function prepareAirport(context: Context, { airport }: { airport: string }) {
  await prepareSpots(context, airport);
  await wantHighlightPhotos(context, airport);
}

export const launchJobs = [handle(prepareJob, prepareAirport)];
