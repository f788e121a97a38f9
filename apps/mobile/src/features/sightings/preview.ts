import type { Sighting } from '@spotter/domain/sightings/sighting';
import { isComing } from '@spotter/domain/sightings/timing';

/** The next few aircraft for a small card: each aircraft and livery once, liveries first, and one from the home airport if there is one. */
export function previewOf(highlights: Sighting[], homeAirport: string | null, now: number, count: number) {
  const coming = highlights.filter((sighting) => isComing(sighting, now));
  const atHome = coming.find(({ airport }) => airport === homeAirport);
  const chosen = new Map<string, Sighting>();
  for (const sighting of atHome ? [atHome, ...coming] : coming) {
    const look = sighting.livery ?? sighting.registration ?? sighting.id;
    if (chosen.size < count && !chosen.has(look)) chosen.set(look, sighting);
  }
  return {
    sightings: coming.filter((sighting) => [...chosen.values()].includes(sighting)),
    liveryCount: new Set(coming.filter(({ livery }) => livery).map(({ registration }) => registration)).size,
  };
}
