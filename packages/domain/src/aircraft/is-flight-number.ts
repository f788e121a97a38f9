import { airlineOfFlight } from './airlines.ts';
import { hasNationalMark, parseRegistration } from './registration.ts';

/**
 * Whether what was typed as a registration is a flight of an airline seen in the region. EK412 is, although Armenia
 * has an EK-412: whoever means that types its dash.
 */
export function isFlightNumber(text: string) {
  if (!/^([A-Z]{3}|\w\w)[\s-]*\d{1,4}[A-Z]{0,2}$/i.test(text) || !airlineOfFlight(text)) return false;
  const lacksItsDash = !text.includes('-') && parseRegistration(text)?.includes('-') === true;
  return lacksItsDash || !hasNationalMark(text);
}
