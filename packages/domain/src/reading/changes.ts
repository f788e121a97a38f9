import { NOTHING, type Changes } from '../api/change.ts';
import type { readingEndpoints } from './endpoints.ts';

export const readingChanges = { 'PUT /readings/:id': NOTHING } satisfies Changes<typeof readingEndpoints>;
