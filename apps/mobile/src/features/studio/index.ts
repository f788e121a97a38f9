export { Studio } from './studio';
export type { StudioResult } from './types';
