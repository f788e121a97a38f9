import { handle, schedule } from '../../core/queue/job.ts';
import { refreshJob } from './queue.ts';
import { extendSchedules, refreshPlaces } from './refresh.ts';

export const placeJobs = [
  handle(refreshJob, (context, { airport }) => refreshPlaces(context, airport), { timeoutSeconds: 180 }),
  schedule('places.extend-schedules', '20 4 * * *', extendSchedules),
];
