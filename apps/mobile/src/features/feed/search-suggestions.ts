import { hasNationalMark, parseRegistration, registrationKey } from '@spotter/domain/aircraft/registration';
import type { PostFilter } from '@spotter/domain/posts/input';
import { aircraftLine } from '@/features/aircraft';
import { useApiQuery } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { useFormat } from '@/platform/language/format';

const PER_KIND = 3;

export interface Suggestion {
  kind: keyof PostFilter;
  value: string;
  title: string;
  detail?: string;
}

/** Any short word would pass as a registration, so an unlisted one must have a dash, a plus, a digit or a country's mark. */
const unlistedRegistration = (text: string) =>
  /[\d+-]/.test(text) || hasNationalMark(text) ? parseRegistration(text) : null;

/** The filters that the text may mean. Those that it spells exactly come first, then the search in captions. */
export function useSuggestions(text: string) {
  const format = useFormat();
  const q = useDebounced(text).slice(0, 50);
  const [request, options] = [{ query: { q } }, { enabled: q !== '', keepPrevious: true, persist: false }];
  const some = <Item>({ data = [] }: { data?: Item[] }) => data.slice(0, PER_KIND);
  const aircraft = some(useApiQuery('GET /aircraft', request, options));
  const airports = some(useApiQuery('GET /airports', request, options));
  const airlines = some(useApiQuery('GET /airlines', request, options));
  const types = some(useApiQuery('GET /aircraft-types', request, options));
  const members = some(useApiQuery('GET /members', request, options));

  const typed = unlistedRegistration(text);
  const isListed = aircraft.some(({ registration }) => registration === typed);
  const suggest = (kind: Suggestion['kind'], value: string, title: string, detail?: string) => ({
    kind,
    value,
    title,
    detail,
  });
  const all: Suggestion[] = [
    ...airports.map(({ code, city, name }) =>
      suggest('airport', code, `${code} · ${format.city(city)}`, name),
    ),
    ...types.map(({ icao, name }) => suggest('aircraftType', icao, name, icao)),
    ...airlines.map(({ icao, name }) => suggest('airline', icao, name, icao)),
    ...aircraft.map((one) => suggest('registration', one.registration, one.registration, aircraftLine(one))),
    ...(typed && !isListed ? [suggest('registration', typed, typed)] : []),
  ];
  // "Fotos" would do for F-OTOS, so a plain word that names no known aircraft is a word first.
  const isGuess = !isListed && !/[\d+-]/.test(text);
  const isExact = ({ kind, value, title }: Suggestion) =>
    !(kind === 'registration' && isGuess) &&
    [value, title].map(registrationKey).includes(registrationKey(text));
  const filters = [
    ...all.filter(isExact),
    suggest('words', text, text),
    ...all.filter((one) => !isExact(one)),
  ];
  return { filters, members };
}
