import type { Language } from '../account/member.ts';
import { typeByIcao } from '../aircraft/aircraft-types.ts';
import { dotted } from '../text/dotted.ts';
import { AIRPORT_ZONE } from '../time/zone.ts';
import { aircraftNameOf, type Alert } from './alert.ts';

type Sentence = (item: Alert, time: string) => string;

const SENTENCES: Record<Language, Record<Alert['change'], Sentence>> = {
  de: {
    new: ({ direction, airport }, time) =>
      `${direction === 'arr' ? 'Landet' : 'Startet'} ${time} in ${airport}`,
    retimed: ({ direction, airport }, time) =>
      `Neue Zeit: ${direction === 'arr' ? 'Landung' : 'Start'} ${time} in ${airport}`,
    swapped: ({ airport, replacement }, time) =>
      `Getauscht: Um ${time} in ${airport} fliegt stattdessen ${replacement ?? 'eine andere Maschine'}`,
    cancelled: ({ airport }, time) => `Annulliert: ${time} in ${airport}`,
    diverted: ({ airport, inferred }, time) =>
      inferred ? `Kommt doch nicht nach ${airport}` : `Umgeleitet: nicht um ${time} in ${airport}`,
    unlikely: ({ airport }, time) => `Wohl doch nicht: ${time} in ${airport}`,
    missed: ({ direction, airport }, time) =>
      `Verpasst: ${direction === 'arr' ? 'Landung' : 'Start'} ${time} in ${airport}`,
  },
  en: {
    new: ({ direction, airport }, time) =>
      `${direction === 'arr' ? 'Lands' : 'Departs'} ${time} at ${airport}`,
    retimed: ({ direction, airport }, time) =>
      `New time: ${direction === 'arr' ? 'landing' : 'departure'} ${time} at ${airport}`,
    swapped: ({ airport, replacement }, time) =>
      `Swapped: ${replacement ?? 'another aircraft'} flies instead, ${time} at ${airport}`,
    cancelled: ({ airport }, time) => `Cancelled: ${time} at ${airport}`,
    diverted: ({ airport, inferred }, time) =>
      inferred ? `Not coming to ${airport} after all` : `Diverted: not at ${airport} at ${time}`,
    unlikely: ({ airport }, time) => `Unlikely after all: ${time} at ${airport}`,
    missed: ({ direction, airport }, time) =>
      `Missed: ${direction === 'arr' ? 'landing' : 'departure'} ${time} at ${airport}`,
  },
};

const BUNDLE = {
  de: { title: (count: number) => `${count} Alarme`, rest: (count: number) => `und ${count} weitere` },
  en: { title: (count: number) => `${count} alerts`, rest: (count: number) => `and ${count} more` },
};

const LINES_SHOWN = 4;

/** The airport's clock, as on every board, wherever the member is. */
const clock = new Intl.DateTimeFormat('de', { hour: '2-digit', minute: '2-digit', timeZone: AIRPORT_ZONE });
const ROUGHLY = { de: 'ca. ', en: 'about ' };

export const alertSentence = (item: Alert, language: Language) =>
  SENTENCES[language][item.change](
    item,
    (item.inferred ? ROUGHLY[language] : '') + clock.format(new Date(item.expectedAt)),
  );

export function alertLines(items: Alert[], language: Language) {
  const lines = items
    .slice(0, LINES_SHOWN)
    .map((item) => `${aircraftNameOf(item)} · ${alertSentence(item, language)}`);
  if (items.length > LINES_SHOWN) lines.push(BUNDLE[language].rest(items.length - LINES_SHOWN));
  return lines.join('\n');
}

export function alertBundleText(items: Alert[], language: Language) {
  const [first] = items;
  if (first && items.length === 1) {
    const title = dotted(aircraftNameOf(first), first.livery ?? typeByIcao(first.type)?.name ?? first.type);
    return { title, body: alertSentence(first, language) };
  }
  return { title: BUNDLE[language].title(items.length), body: alertLines(items, language) };
}
