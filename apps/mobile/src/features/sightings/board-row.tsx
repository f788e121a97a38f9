import type { Sighting } from '@spotter/domain/sightings/sighting';
import { isComing } from '@spotter/domain/sightings/timing';
import { dotted } from '@spotter/domain/text/dotted';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { useFormat } from '@/platform/language/format';
import { timeLabelOf } from './flight-words';
import { SightingRow } from './sighting-row';
import { useTexts } from './texts';

/** A board is of one airport, so its rows have room for the far one and for the time left. */
export function BoardRow({ sighting, now }: { sighting: Sighting; now: number }) {
  const t = useTexts();
  const format = useFormat();
  const { flightNo, callsign, direction, farAirport, farAirportName, expectedAt } = sighting;
  const place = format.city(farAirportName) || farAirport;
  const left = Date.parse(expectedAt) - now;
  const countdown = left < MINUTE_MS ? t('now') : t('timeLeft', { span: format.duration(left) });
  const route = dotted(flightNo ?? callsign, place && t(direction === 'arr' ? 'from' : 'to', { place }));
  // With no "from" or "to", only the label tells an arrival from a departure.
  const caption = dotted(!place && timeLabelOf(sighting), isComing(sighting, now) && countdown);
  return <SightingRow sighting={sighting} route={route} caption={caption} />;
}
