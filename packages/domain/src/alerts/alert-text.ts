import type { Language } from '../account/member.ts';
import { dotted } from '../text/dotted.ts';
import { aircraftNameOf, type Alert } from './alert.ts';

export interface Reader {
  language: Language;
  timeZone: string;
}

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
    diverted: ({ airport }, time) => `Umgeleitet: nicht um ${time} in ${airport}`,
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
    diverted: ({ airport }, time) => `Diverted: not at ${airport} at ${time}`,
    missed: ({ direction, airport }, time) =>
      `Missed: ${direction === 'arr' ? 'landing' : 'departure'} ${time} at ${airport}`,
  },
};

const BUNDLE = {
  de: { title: (count: number) => `${count} Alarme`, rest: (count: number) => `und ${count} weitere` },
  en: { title: (count: number) => `${count} alerts`, rest: (count: number) => `and ${count} more` },
};

const LINES_SHOWN = 4;

// Making a formatter costs far more than using it, and one scan writes to every member.
const clocks = new Map<string, Intl.DateTimeFormat>();

/** Postgres, which checks a member's zone, knows names that `Intl` does not, such as `UTC+3`. */
function clockIn(timeZone: string) {
  const style = { hour: '2-digit', minute: '2-digit' } as const;
  try {
    return new Intl.DateTimeFormat('de', { ...style, timeZone });
  } catch {
    return new Intl.DateTimeFormat('de', { ...style, timeZone: 'Europe/Berlin' });
  }
}

function clockTime(instant: string, timeZone: string) {
  const clock = clocks.get(timeZone) ?? clockIn(timeZone);
  clocks.set(timeZone, clock);
  return clock.format(new Date(instant));
}

export const alertSentence = (item: Alert, { language, timeZone }: Reader) =>
  SENTENCES[language][item.change](item, clockTime(item.expectedAt, timeZone));

export function alertLines(items: Alert[], reader: Reader) {
  const lines = items
    .slice(0, LINES_SHOWN)
    .map((item) => `${aircraftNameOf(item)} · ${alertSentence(item, reader)}`);
  if (items.length > LINES_SHOWN) lines.push(BUNDLE[reader.language].rest(items.length - LINES_SHOWN));
  return lines.join('\n');
}

export function alertBundleText(items: Alert[], reader: Reader) {
  const [first] = items;
  if (first && items.length === 1) {
    const title = dotted(aircraftNameOf(first), first.livery ?? first.type);
    return { title, body: alertSentence(first, reader) };
  }
  return { title: BUNDLE[reader.language].title(items.length), body: alertLines(items, reader) };
}
