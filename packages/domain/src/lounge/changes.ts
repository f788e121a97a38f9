import type { Changes } from '../api/change.ts';
import { patchOf } from '../api/records.ts';
import type { loungeEndpoints } from './endpoints.ts';

export const loungeChanges = {
  'PUT /admin/lounge/items/:id': { lane: () => 'lounge', outdates: ['GET /admin/lounge/items'] },
  'DELETE /admin/lounge/items/:id': { outdates: ['GET /admin/lounge/items'] },
  'PUT /spotter/questions/:id': {
    outdates: ['GET /spotter/questions'],
    shows: ({ params, body }, { answer: said }) => [
      patchOf('GET /spotter/questions', (talk) => {
        const others = talk.items.filter(({ id }) => id !== params.id);
        return said?.answer
          ? { ...talk, items: [...others, { ...params, ...body, answer: said.answer }] }
          : talk;
      }),
    ],
  },
} satisfies Changes<typeof loungeEndpoints>;
