import type { MemberSummary } from '../account/member.ts';
import type { Changes } from '../api/change.ts';
import { defineRecords, inPages, itself, patchOf, recount } from '../api/records.ts';
import type { CommunityEvent, eventEndpoints, RsvpAnswer } from './endpoints.ts';

export const events = defineRecords<CommunityEvent>('events', {
  'GET /events': inPages(),
  'GET /events/:id': itself(),
});

/** The event and its attendees once the member has answered. */
export const withAnswer = (id: string, me: MemberSummary, answer: RsvpAnswer) => [
  events.change(id, ({ goingCount, ownAnswer }) => ({
    ownAnswer: answer,
    goingCount: recount(goingCount, ownAnswer === 'going', answer === 'going'),
  })),
  patchOf('GET /events/:id/attendees', (page, { params }) => {
    if (params.id !== id) return page;
    const all = [...page.items.filter((member) => member.id !== me.id), { ...me, answer }];
    const items = ['going', 'maybe'].flatMap((given) => all.filter((member) => member.answer === given));
    return { ...page, items };
  }),
];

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
    shows: ({ params, body }, { me }) => withAnswer(params.id, me, body.answer),
  },
} satisfies Changes<typeof eventEndpoints>;
