export { hearMembers, latestHearings, noteReception } from './hearing.ts';
