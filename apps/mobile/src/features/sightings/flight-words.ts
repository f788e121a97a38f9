import type { ListedSighting } from '@spotter/domain/sightings/sighting';

export const nameOf = ({ registration, flightNo, callsign, typeIcao }: ListedSighting) =>
  registration ?? flightNo ?? callsign ?? typeIcao;

export const timeLabelOf = ({ direction }: ListedSighting) => (direction === 'arr' ? 'ETA' : 'ETD');

/** "Boeing 747-8" is "B747-8" where room is short. */
export const shortTypeOf = ({ typeName }: ListedSighting) =>
  typeName?.replace(/^Airbus /, '').replace(/^Boeing /, 'B');

export const isSimulated = (source?: string) => !!source?.startsWith('demo');
