import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Fact } from '@spotter/domain/lounge/endpoints';
import { isWithdrawn } from '@spotter/domain/sightings/movement';
import { dotted } from '@spotter/domain/text/dotted';
import { daysAfter } from '@spotter/domain/time/days-after';
import type { Scope } from '../../core/http/implement.ts';
import { listEvents } from '../events/index.ts';
import { listHighlights } from '../sightings/index.ts';
import { listStreams } from '../streams/index.ts';

const MOST_OF_A_KIND = 40;

/** Read with the asker's rights, so the spotter knows nothing that they may not see. */
export async function knownFacts(scope: Scope): Promise<Fact[]> {
  const events = (await listEvents(scope, { past: false, limit: MOST_OF_A_KIND })).items.filter(
    ({ cancelled }) => !cancelled,
  );
  const streams = (await listStreams(scope.db)).filter(({ state }) => state !== 'ended');
  const flights = (await listHighlights(scope, { from: scope.now, to: daysAfter(scope.now, 1) })).filter(
    ({ status, certainty }) => !isWithdrawn(status) && certainty === 'confirmed',
  );
  return [
    ...events.map(({ id, title, location, startsAt }): Fact => ({
      kind: 'event',
      title,
      detail: location,
      at: startsAt,
      link: `/event/${id}`,
    })),
    ...streams.slice(0, MOST_OF_A_KIND).map(({ id, title, state, startsAt }): Fact => ({
      kind: 'stream',
      title,
      detail: dotted(state === 'live' && 'Live'),
      at: startsAt,
      link: `/live?stream=${id}`,
    })),
    ...flights.slice(0, MOST_OF_A_KIND).map((flight): Fact => ({
      kind: 'flight',
      title: dotted(flight.registration ?? flight.flightNo, flight.livery),
      detail: dotted(
        `${flight.direction === 'arr' ? 'ETA' : 'ETD'} ${flight.airport}`,
        regionalAirport(flight.airport)?.city,
        flight.airlineName,
        flight.typeName,
      ),
      at: flight.expectedAt,
      link: `/flight/${flight.id}`,
    })),
  ];
}
