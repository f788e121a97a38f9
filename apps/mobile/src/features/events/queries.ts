import type { ApiKey } from '@spotter/domain/api/client';

export const EVENT_VIEWS: ApiKey[] = ['GET /events', 'GET /events/:id', 'GET /events/:id/attendees'];
