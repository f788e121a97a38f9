export { aircraftFeed, isSimulated } from './feed.ts';
export { identify, type Heard } from './identify.ts';
export { routesOf } from './routes-flown.ts';
export { readTracks } from './tracks.ts';
