import { typeByIcao } from '../aircraft/aircraft-types.ts';
import type { Leg } from './leg.ts';

/** What the airframe tables and the feeds' flags say. */
export type Owner = 'state' | 'private';

const AIRLINE_CALLSIGN = /^[A-Z]{3}\d[A-Z0-9]{0,3}$/;

/**
 * Whether a flight may show where a person has been. Where no table names the owner, a business jet or a light aircraft
 * counts as somebody's own, and so does any other civil aircraft that flies under no airline's name.
 */
export function isPrivatelyOwned(
  { typeIcao, callsign, flightNo }: Pick<Leg, 'typeIcao' | 'callsign' | 'flightNo'>,
  owner?: Owner | null,
) {
  if (owner) return owner === 'private';
  const category = typeByIcao(typeIcao)?.category;
  if (category === 'military') return false;
  if (category === 'business' || category === 'light') return true;
  return !flightNo && !AIRLINE_CALLSIGN.test(callsign ?? '');
}
