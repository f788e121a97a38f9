import { TZDate } from '@date-fns/tz';
import type { OpeningSchedule } from '@spotter/domain/places/opening';
import { DAY_MS } from '@spotter/domain/time/units';
import type { nominatim_object, opening_hours_warning_type } from 'opening_hours';
import type { PlaceAirport } from './area.ts';

const DAYS_AHEAD = 8;

/** The library repairs what it can and warns of it. Only these warnings mean that it did not have to guess. */
const HARMLESS: opening_hours_warning_type[] = [
  'additional_rule_separator_not_used_after_time_wrapping_midnight',
  'additional_rule_which_evaluates_to_closed',
  'date_past',
  'date_range_past',
  'nothing_useful',
  'strange_24_7',
  'year_past',
];

/** Public holidays differ by state. Around other airports only the national ones count. */
const AIRPORTS_BY_STATE = {
  'Baden-Württemberg': 'STR FKB FDH MHG',
  Bayern: 'MUC NUE FMM OBF IGS ETSL ETSN',
  Brandenburg: 'BER',
  Hessen: 'FRA KSF WIE',
  'Mecklenburg-Vorpommern': 'RLG HDF',
  Niedersachsen: 'HAJ BWE FCN ETNW ETNT',
  'Nordrhein-Westfalen': 'DUS CGN DTM FMO PAD NRN GKE ETNN',
  'Rheinland-Pfalz': 'HHN RMS SPM ETSB',
  Saarland: 'SCN',
  Sachsen: 'LEJ DRS',
  'Schleswig-Holstein': 'GWT LBC',
  Thüringen: 'ERF',
  Bremen: 'BRE',
  Hamburg: 'HAM XFW',
  Bern: 'BRN',
  Genève: 'GVA',
  Zürich: 'ZRH',
};

const wallClock = (date: Date) =>
  [date.getFullYear(), date.getMonth(), date.getDate(), date.getHours(), date.getMinutes()] as const;

/**
 * Gives a function that works out the coming days of an `opening_hours` text, or null for one that is not
 * clear. The library is large, so it loads on first use.
 */
export async function hoursReader({ code, lat, lng, country, timeZone }: PlaceAirport, now: Date) {
  const { default: OpeningHours } = await import('opening_hours');
  const state =
    Object.entries(AIRPORTS_BY_STATE).find(([, codes]) => codes.split(' ').includes(code))?.[0] ?? '';
  const location: nominatim_object = {
    lat,
    lon: lng,
    address: { country_code: country.toLowerCase(), state },
  };

  // The library reads and writes dates in the process's time zone, so they are carried over by their wall clock.
  const toLibrary = (time: number) => new Date(...wallClock(new TZDate(time, timeZone)));
  const fromLibrary = (date: Date) => new TZDate(...wallClock(date), timeZone).getTime();
  const from = toLibrary(now.getTime() - DAY_MS);
  const to = toLibrary(now.getTime() + DAYS_AHEAD * DAY_MS);

  return (hours: string): OpeningSchedule | null => {
    // Its sun times come out in the process's zone too, and would be wrong by the difference.
    if (/sunrise|sunset|dawn|dusk/i.test(hours)) return null;
    try {
      const rules = new OpeningHours(hours, location);
      if (rules.getStructuredWarnings().some(({ type }) => !HARMLESS.includes(type))) return null;
      const spans = rules.getOpenIntervals(from, to);
      return {
        from: fromLibrary(from),
        to: fromLibrary(to),
        spans: spans.map(([start, end, unknown]) => [
          fromLibrary(start),
          fromLibrary(end),
          unknown ? 'unknown' : 'open',
        ]),
      };
    } catch {
      return null;
    }
  };
}
