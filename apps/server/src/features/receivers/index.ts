export { hearMembers, noteReception } from './hearing.ts';
