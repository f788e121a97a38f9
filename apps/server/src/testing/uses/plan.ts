import { berlinDayOf } from '@spotter/domain/time/berlin';
import { daysAfter } from '@spotter/domain/time/days-after';
import { expect } from 'vitest';
import { fresh, type Use } from './scene.ts';

export const alerts: Use = async ({ server, member }) => {
  const body = { kind: 'type' as const, value: 'A320', leadHours: 12 };
  await member.api('PUT /alerts/rules/:id', {
    params: fresh(),
    body: { ...body, wakeMe: true, direction: 'arr' },
  });
  await member.api('PUT /alerts/rules/:id', { params: fresh(), body });
  await server.runScheduled('sightings.scan');
};

export const liveries: Use = ({ member, write }) =>
  member.api('PUT /livery-proposals/:id', {
    params: fresh(),
    body: { registration: 'D-AOZE', name: write('livery') },
  });

export const trips: Use = async ({ server, member }) => {
  const { items } = await member.api('GET /sightings', { query: { airport: 'FRA', direction: 'dep' } });
  const { flightNo, farAirport, scheduledAt = server.clock.now() } = items[0] ?? {};
  await member.api('PUT /trips/:id', {
    params: fresh(),
    body: {
      flightNo: flightNo ?? '',
      day: berlinDayOf(scheduledAt),
      fromAirport: 'FRA',
      toAirport: farAirport ?? '',
    },
  });
};

export const tips: Use = async ({ server, member, friend, write }) => {
  const expectedAt = daysAfter(server.clock.now(), 20).toISOString();
  const tip = { airport: 'FRA', direction: 'arr' as const, expectedAt };
  const params = fresh();
  await member.api('PUT /channels/:airport/follow', { params: { airport: 'FRA' } });
  await member.api('PUT /tips/:id', { params: fresh(), body: { ...tip, type: 'C17', body: write('tip') } });
  await friend.api('PUT /tips/:id', { params, body: { ...tip, registration: '10+01' } });
  await member.api('PUT /tips/:id/vote', { params, body: { confirms: true } });
  return async () =>
    expect(await friend.api('GET /tips/:id', { params })).toMatchObject({ confirmations: 0 });
};
