import type { Language } from '../account/member.ts';
import { typeByIcao } from '../aircraft/aircraft-types.ts';
import { airlineByIcao } from '../aircraft/airlines.ts';
import { dotted } from '../text/dotted.ts';
import { airportDayAndTimeText } from '../time/airport-time.ts';
import type { TipInput } from './tip.ts';

export type Visit = Omit<TipInput, 'body' | 'bodyPublic'>;

const VERBS = {
  de: { arr: 'Landung', dep: 'Start', at: 'in' },
  en: { arr: 'Landing', dep: 'Departure', at: 'at' },
};

export const aircraftText = ({ registration, livery, type, airline }: Visit & { livery?: string | null }) =>
  dotted(registration, livery, airlineByIcao(airline)?.name, typeByIcao(type)?.name ?? type);

/** It always names the day, since it may be read days later. */
export function visitText({ direction, airport, expectedAt }: Visit, language: Language) {
  const words = VERBS[language];
  return `${words[direction]} ${words.at} ${airport}, ${airportDayAndTimeText(expectedAt, language)}`;
}
