import type { ApiKey } from '@spotter/domain/api/client';

export const LIVERY_CHANGES: ApiKey[] = [
  'GET /liveries',
  'GET /livery-proposals',
  'GET /aircraft/:registration',
];
