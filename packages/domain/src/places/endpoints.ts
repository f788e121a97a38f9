import { z } from 'zod';
import { defineBroadcast } from '../api/broadcast.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, byId, editOf, id } from '../api/schemas.ts';
import { memberPrice, place, placeCategory, placeSource, priceInput } from './place.ts';

export const placesRefreshed = defineBroadcast<{ airport: string }>('places.refreshed');

export const notedPrice = priceInput.extend({ placeId: id });

export const placeEndpoints = {
  'GET /places': {
    summary: 'The stored places around an airport; asks their sources again if they are old',
    access: 'member',
    query: z.object({ airport: airportCode }),
    response: z.object({
      items: z.array(place),
      /** A source has yet to answer or fail for the first time. */
      loading: z.boolean(),
      /** Sources whose last attempt failed, so that their places are as old as `updatedAt` says. */
      failing: z.array(placeSource),
      googleEnabled: z.boolean(),
    }),
  },
  'GET /places/google': {
    summary: 'Places from Google, for showing on a Google map only; never stored',
    access: 'member',
    query: z.object({ airport: airportCode, category: placeCategory }),
    response: z.object({ items: z.array(place) }),
    limit: { count: 30, seconds: 3600 },
  },
  'GET /places/:id/prices': {
    summary: 'The prices that members noted at a place, newest first',
    access: 'member',
    params: byId,
    response: z.object({ items: z.array(memberPrice) }),
  },
  'PUT /place-prices/:id': {
    summary: 'Note or change a price',
    access: 'member',
    params: byId,
    body: notedPrice,
    limit: { count: 60, seconds: 3600 },
  },
  'PATCH /place-prices/:id': {
    summary: 'Change some fields of an own price',
    access: 'member',
    params: byId,
    body: editOf(priceInput),
    limit: { count: 60, seconds: 3600 },
  },
  'DELETE /place-prices/:id': { summary: 'Delete a noted price', access: 'member', params: byId },
} satisfies Endpoints;
