import { identifyType } from '../aircraft/aircraft-types.ts';
import { airlineByIcao, resolveAirline } from '../aircraft/airlines.ts';
import { airportByCode } from '../aircraft/airports.ts';
import { parseRegistration, registrationKey } from '../aircraft/registration.ts';
import { remembering } from '../text/remembering.ts';
import { normalizeFlightNumber } from './flight-number.ts';
import type { FlightRecord } from './flight-record.ts';
import type { BoardRow } from './movement.ts';

/** What boards write where they have nothing to say. */
const PLACEHOLDER = /^(|[-–?]+|n\/?a|tb[adc]|null|none|unknown|unbekannt)$/i;

export function given(text: string | null | undefined) {
  // Postgres stores neither NUL nor half of a surrogate pair.
  const clean = text?.replace(/[\0\ud800-\udfff]/g, '').trim() ?? '';
  return PLACEHOLDER.test(clean) ? null : clean;
}

const inUtc = (time: string | null | undefined) => (time ? new Date(time).toISOString() : null);

/** A board speaks of the whole flight, and we of one end: an arrival that has departed is still to come. */
function statusOf({ status, direction }: FlightRecord) {
  if (status === 'unknown') return null;
  if (direction === 'arr' && status === 'departed') return 'airborne';
  if (direction === 'dep' && (status === 'airborne' || status === 'landed')) return 'departed';
  return status ?? 'scheduled';
}

/** Turns each record's own spellings into the codes that rules match on. */
export function toBoardRows(records: FlightRecord[], source: string): BoardRow[] {
  const typeOf = remembering(identifyType);
  return records.map((record) => {
    const registration = parseRegistration(given(record.registration) ?? '');
    const flightNo = normalizeFlightNumber(given(record.flightNo));
    const callsign = normalizeFlightNumber(given(record.callsign));
    const typeName = given(record.type);
    const type = typeOf(typeName ?? '');
    const airlineName = given(record.airline);
    const airlineIcao = resolveAirline({
      icao: given(record.airlineIcao),
      name: airlineName,
      flightNo: flightNo ?? callsign,
    });
    const farCode = given(record.farAirport);
    const far = airportByCode(farCode ?? '');
    const { certainty = 'confirmed' } = record;
    return {
      airport: airportByCode(record.airport)?.code ?? record.airport.toUpperCase(),
      direction: record.direction,
      scheduledAt: new Date(record.scheduledAt).toISOString(),
      estimatedAt: inUtc(record.estimatedAt),
      status: statusOf(record),
      flightNo,
      codeshares: [],
      callsign,
      registration,
      registrationKey: registration && registrationKey(registration),
      typeIcao: type.icao,
      typeFamily: type.family,
      typeName,
      airlineIcao,
      airlineName: airlineName ?? airlineByIcao(airlineIcao)?.name ?? null,
      farAirport: far?.code ?? (farCode && /^\w{3,4}$/.test(farCode) ? farCode.toUpperCase() : null),
      farAirportName: far?.city || (given(record.farAirportName) ?? farCode),
      farAt: inUtc(record.farAt),
      divertedFrom: record.divertedFrom ?? null,
      inferred: record.position !== undefined || certainty !== 'confirmed',
      certainty,
      reason: record.reason ?? null,
      position: record.position ?? null,
      source,
      role: record.role ?? null,
    };
  });
}
