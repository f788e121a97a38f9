/**
 * One flight of one aircraft. Either end may be unknown, but one of the two times is always there.
 * An airport is named by its IATA code, or by its ICAO code where it has none. Times are ISO strings in UTC.
 */
export interface Leg {
  registration: string;
  typeIcao: string | null;
  callsign: string | null;
  flightNo: string | null;
  from: string | null;
  /** Before the landing, where its route says that it is bound. */
  to: string | null;
  takeOff: string | null;
  landing: string | null;
  takeOffRunway: string | null;
  landingRunway: string | null;
}

/** Two take-offs, or two landings, of one aircraft that lie this close together are one. */
export const SAME_LEG_MINUTES = 20;
