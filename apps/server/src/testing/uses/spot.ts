import { uploadAttachment } from '../media.ts';
import { fresh, type Use } from './scene.ts';

const AT_FRA = { lat: 50.04, lng: 8.59 };

export const spots: Use = async ({ server, member, write }) => {
  const params = fresh();
  const photoId = await uploadAttachment(member, 'spot');
  await member.api('PUT /spots/:id', {
    params,
    body: { name: 'Stays for the community', photoId, position: { ...AT_FRA, accuracy: 5 } },
  });
  await member.api('PUT /spots/:id/rating', { params, body: { stars: 4 } });
  await member.api('PUT /spots/:id/check-in', { params });
  const place = await server.db
    .insertInto('places')
    .values({
      ...AT_FRA,
      airport: 'FRA',
      category: 'bakery',
      source: 'osm',
      sourceId: 'node/1',
      name: 'Bakery',
      updatedAt: server.clock.now().toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const price = { label: write('coffee'), cents: 250, currency: 'EUR' as const, placeId: place.id };
  await member.api('PUT /place-prices/:id', { params: fresh(), body: price });
};

export const receivers: Use = async ({ member, write, secret }) => {
  const params = fresh();
  await member.api('PUT /receivers/:id', {
    params,
    body: { name: write('receiver'), airport: 'FRA' },
  });
  secret((await member.api('POST /receivers/:id/token', { params })).token);
};
