import { NOTHING, type Changes } from '../api/change.ts';
import type { crashEndpoints } from './endpoints.ts';

export const crashChanges = { 'POST /crashes': NOTHING } satisfies Changes<typeof crashEndpoints>;
