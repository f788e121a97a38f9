import type { Changes } from '../api/change.ts';
import { defineRecords, inPages, itself, recount } from '../api/records.ts';
import type { CommunityEvent, eventEndpoints, RsvpAnswer } from './endpoints.ts';

export const events = defineRecords<CommunityEvent>('events', {
  'GET /events': inPages(),
  'GET /events/:id': itself(),
});

export const withAnswer = (id: string, answer: RsvpAnswer) =>
  events.change(id, ({ goingCount, ownAnswer }) => ({
    ownAnswer: answer,
    goingCount: recount(goingCount, ownAnswer === 'going', answer === 'going'),
  }));

const outdates = ['GET /events/*', 'GET /conversations'] as const;

export const eventChanges = {
  'PUT /events/:id': { outdates },
  'PATCH /events/:id': { outdates },
  'POST /events/:id/cancel': { outdates },
  'DELETE /events/:id': { outdates, shows: ({ params }) => [events.remove(params.id)] },
  'PUT /events/:id/rsvp': {
    // The answer opens and closes the event's chat.
    lane: ({ params }) => `chat:${params.id}`,
    outdates: [...outdates, 'GET /conversations/:id'],
    shows: ({ params, body }) => [withAnswer(params.id, body.answer)],
  },
} satisfies Changes<typeof eventEndpoints>;
