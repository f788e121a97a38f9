import type { ListedSighting } from './sighting.ts';

type Candidate = Pick<ListedSighting, 'id' | 'airport' | 'livery' | 'registration'>;

/** The first few for a small card, in their order: each aircraft and livery once, and one from the home airport. */
export function previewOf<Flight extends Candidate>(
  coming: Flight[],
  homeAirport: string | undefined,
  count: number,
) {
  const atHome = coming.find(({ airport }) => airport === homeAirport);
  const byLook = new Map<string, Flight>();
  for (const flight of atHome ? [atHome, ...coming] : coming) {
    const look = flight.livery ?? flight.registration ?? flight.id;
    if (byLook.size < count && !byLook.has(look)) byLook.set(look, flight);
  }
  const chosen = new Set(byLook.values());
  return coming.filter((flight) => chosen.has(flight));
}
