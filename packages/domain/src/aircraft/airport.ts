import { rowsOf } from './data/rows.ts';

export interface Airport {
  iata: string;
  icao: string | null;
  name: string;
  city: string;
  aliases: string[];
  country: string;
  lat: number;
  lng: number;
  timeZone: string;
  /** 3 is a large airport, 1 an airfield. */
  size: number;
  /** Has scheduled service and lies in the region, so the hourly scan covers it. */
  scanned: boolean;
  focus: boolean;
  closed: boolean;
}

export const airportsOf = (table: string): Airport[] =>
  rowsOf(table).map(
    ([
      iata = '',
      icao,
      name = '',
      city = '',
      aliases,
      country = '',
      lat,
      lng,
      timeZone = '',
      size,
      flags = '',
    ]) => ({
      iata,
      icao: icao || null,
      name,
      city,
      aliases: aliases ? aliases.split('/') : [],
      country,
      lat: Number(lat),
      lng: Number(lng),
      timeZone,
      size: Number(size),
      scanned: flags.includes('s'),
      focus: flags.includes('f'),
      closed: flags.includes('c'),
    }),
  );
