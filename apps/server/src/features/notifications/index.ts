export { markLinkRead, notify } from './notify.ts';
