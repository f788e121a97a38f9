import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { withPatches } from '../api/records.ts';
import { messages } from './changes.ts';

const withMessage = (items, message) =>
  withPatches(
    [messages.put({ ...message, conversationId: 'c' })],
    'GET /conversations/:id/messages',
    { params: { id: 'c' } },
    { items },
  ).items;

test('any order and any repeats give the same timeline', async () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 20 })), (arrivals) => {
    const timeline = arrivals.map((seq) => ({ id: `m${seq}`, seq })).reduce(withMessage, []);
    expect(timeline.map(({ seq }) => seq)).toEqual([...new Set(arrivals)].sort((a, b) => b - a));
  });
  await fc.assert(property, { seed: 1 });
});
