import { schedule } from '../../core/queue/job.ts';
import { tableJobs } from './tables/refresh.ts';
import { forgetTracks } from './tracks.ts';

export { aircraftFeed, isSimulated } from './feed.ts';
export { followAircraft } from './follow.ts';
export { replaceRoutes } from './tables/route-table.ts';
export { positionSource, receiversAlone } from './source.ts';

export const positionJobs = [
  ...tableJobs,
  schedule('positions.forget', '23 * * * *', ({ db, clock }) => forgetTracks(db, clock.now())),
];
