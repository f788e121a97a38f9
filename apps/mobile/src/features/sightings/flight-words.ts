import type { Sighting } from '@spotter/domain/sightings/sighting';

/** Boards show the airport's clock, wherever the phone is. All scanned airports share this one. */
export const nameOf = ({ registration, flightNo, callsign, typeIcao }: Sighting) =>
  registration ?? flightNo ?? callsign ?? typeIcao;

export const timeLabelOf = ({ direction }: Sighting) => (direction === 'arr' ? 'ETA' : 'ETD');

/** "Boeing 747-8" is "B747-8" where room is short. */
export const shortTypeOf = ({ typeName }: Sighting) =>
  typeName?.replace(/^Airbus /, '').replace(/^Boeing /, 'B');

export const isSimulated = (source?: string) => !!source?.startsWith('demo');
