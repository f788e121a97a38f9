import type { Language } from '../account/member.ts';
import { typeByIcao } from '../aircraft/aircraft-types.ts';
import { airlineByIcao } from '../aircraft/airlines.ts';
import { CERTAINTY_WORDS, doubtText } from '../sightings/reason-text.ts';
import { whyTexts } from '../sightings/why-text.ts';
import { dotted } from '../text/dotted.ts';
import { airportTimeText } from '../time/airport-time.ts';
import { aircraftNameOf, type Alert } from './alert.ts';
import type { RuleKind } from './rule.ts';

type Sentence = (item: Alert, time: string) => string;

const SENTENCES: Record<Language, Record<Alert['change'], Sentence>> = {
  de: {
    new: ({ direction, airport }, time) =>
      `${direction === 'arr' ? 'Landet' : 'Startet'} ${time} in ${airport}`,
    retimed: ({ direction, airport }, time) =>
      `Neue Zeit: ${direction === 'arr' ? 'Landung' : 'Start'} ${time} in ${airport}`,
    swapped: ({ airport, replacement }, time) =>
      `Getauscht: Stattdessen fliegt ${replacement ?? 'eine andere Maschine'}, ${time} in ${airport}`,
    cancelled: ({ airport }, time) => `Annulliert: ${time} in ${airport}`,
    diverted: ({ airport, inferred }, time) =>
      inferred ? `Kommt doch nicht nach ${airport}` : `Umgeleitet: kommt nicht ${time} nach ${airport}`,
    unlikely: ({ airport }, time) => `Wohl doch nicht: ${time} in ${airport}`,
    missed: ({ direction, airport }, time) =>
      `Verpasst: ${direction === 'arr' ? 'Landung' : 'Start'} ${time} in ${airport}`,
    tookOff: ({ airport, boundFor }, time) =>
      `Gestartet: ${time}${airport && ` in ${airport}`}${boundFor ? `, wohl nach ${boundFor}` : ''}`,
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
      inferred ? `Not coming to ${airport} after all` : `Diverted: not landing ${time} at ${airport}`,
    unlikely: ({ airport }, time) => `Unlikely after all: ${time} at ${airport}`,
    missed: ({ direction, airport }, time) =>
      `Missed: ${direction === 'arr' ? 'landing' : 'departure'} ${time} at ${airport}`,
    tookOff: ({ airport, boundFor }, time) =>
      `Took off: ${time}${airport && ` at ${airport}`}${boundFor ? `, probably for ${boundFor}` : ''}`,
  },
};

const WORDS = {
  de: {
    title: (count: number) => `${count} Alarme`,
    rest: (count: number) => `und ${count} weitere`,
    roughly: 'ca. ',
    newForMe: 'neu für dich',
  },
  en: {
    title: (count: number) => `${count} alerts`,
    rest: (count: number) => `and ${count} more`,
    roughly: 'about ',
    newForMe: 'new for you',
  },
};

const LINES_SHOWN = 4;

/** `now` is when it is read: a time on another day names that day. */
export const alertSentence = (item: Alert, language: Language, now: Date) =>
  SENTENCES[language][item.change](
    item,
    (item.inferred ? WORDS[language].roughly : '') + airportTimeText(item.expectedAt, now, language),
  );

const typeNameOf = ({ type }: Alert) => typeByIcao(type)?.name ?? type;

/** How a match names the subject of its rule, where nothing more special speaks for it. */
const SUBJECTS: Record<RuleKind, (item: Alert) => string | undefined> = {
  livery: () => undefined,
  registration: () => undefined,
  type: typeNameOf,
  airline: ({ airline }) => airlineByIcao(airline)?.name ?? airline,
};

/** Why the member hears of this flight, beside its registration. */
export function alertWhy(item: Alert, language: Language) {
  const why = dotted(item.livery, ...whyTexts(item, language), item.newForMe && WORDS[language].newForMe);
  return why || (item.rule && SUBJECTS[item.rule](item));
}

export function alertLines(items: Alert[], language: Language, now: Date) {
  const lines = items
    .slice(0, LINES_SHOWN)
    .map((item) =>
      dotted(
        aircraftNameOf(item),
        alertSentence(item, language, now),
        item.certainty && CERTAINTY_WORDS[item.certainty][language],
        alertWhy(item, language),
      ),
    );
  if (items.length > LINES_SHOWN) lines.push(WORDS[language].rest(items.length - LINES_SHOWN));
  return lines.join('\n');
}

export function alertBundleText(items: Alert[], language: Language, now: Date) {
  const [first] = items;
  if (!first || items.length > 1)
    return { title: WORDS[language].title(items.length), body: alertLines(items, language, now) };
  const look = first.livery ?? typeNameOf(first);
  const why = alertWhy({ ...first, livery: undefined }, language);
  const lines = [
    dotted(alertSentence(first, language, now), why !== look && why),
    doubtText(first, language),
  ];
  return { title: dotted(aircraftNameOf(first), look), body: lines.filter(Boolean).join('\n') };
}
