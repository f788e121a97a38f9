import type { ApiKey } from '@spotter/domain/api/client';

export const LIVERY_VIEWS: ApiKey[] = [
  'GET /liveries',
  'GET /livery-proposals',
  'GET /aircraft/:registration',
];
