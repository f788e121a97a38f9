import type { Change, Changes } from '../api/change.ts';
import { defineRecords, inPages, itself, patchOf, recount } from '../api/records.ts';
import type { Channel, tipEndpoints } from './endpoints.ts';
import type { Tip } from './tip.ts';

export const tips = defineRecords<Tip>('tips', { 'GET /tips': inPages(), 'GET /tips/:id': itself() });

// Today follows by broadcast, once the worker has placed the tip.
const outdates = ['GET /tips', 'GET /channels/*', 'GET /week'] as const;

const follow = (following: boolean) =>
  ({
    lane: ({ params }) => `channel:${params.airport}`,
    latestOnly: true,
    outdates: ['GET /channels'],
    shows({ params }) {
      const change = <Shown extends Channel>(channel: Shown) =>
        channel.airport === params.airport
          ? { ...channel, following, followers: recount(channel.followers, channel.following, following) }
          : channel;
      return [patchOf('GET /channels/:airport', change), patchOf('GET /channels', (all) => all.map(change))];
    },
  }) satisfies Change<'PUT /channels/:airport/follow'>;

export const tipChanges = {
  'PUT /tips/:id': { lane: ({ params }) => `tip:${params.id}`, outdates },
  'PATCH /tips/:id': { outdates, shows: (_, { answer }) => [tips.refresh(answer)] },
  'DELETE /tips/:id': { outdates, shows: ({ params }) => [tips.remove(params.id)] },
  'PUT /tips/:id/vote': { outdates: [], shows: (_, { answer }) => [tips.refresh(answer)] },
  'DELETE /tips/:id/vote': { outdates: [], shows: (_, { answer }) => [tips.refresh(answer)] },
  'PUT /channels/:airport/follow': follow(true),
  'DELETE /channels/:airport/follow': follow(false),
} satisfies Changes<typeof tipEndpoints>;
