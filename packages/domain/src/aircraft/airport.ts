import { rowsOf } from './data/rows.ts';

export interface Airport {
  /** The IATA code, or the ICAO code of a field that has none. */
  code: string;
  icao: string | null;
  name: string;
  city: string;
  aliases: string[];
  country: string;
  lat: number;
  lng: number;
  elevationFeet: number;
  timeZone: string;
  /** 3 is a large airport, 1 an airfield. */
  size: number;
  /** Has scheduled service and lies in the region, so the hourly scan covers it. */
  scanned: boolean;
  /** Rules can name it: a scanned airport, or a works field or air base that only positions cover. */
  watched: boolean;
  focus: boolean;
  closed: boolean;
}

export const airportsOf = (table: string): Airport[] =>
  rowsOf(table).map(
    ([
      code = '',
      icao,
      name = '',
      city = '',
      aliases,
      country = '',
      lat,
      lng,
      elevationFeet,
      timeZone = '',
      size,
      flags = '',
    ]) => ({
      code,
      icao: icao || null,
      name,
      city,
      aliases: aliases ? aliases.split('/') : [],
      country,
      lat: Number(lat),
      lng: Number(lng),
      elevationFeet: Number(elevationFeet),
      timeZone,
      size: Number(size),
      scanned: flags.includes('s'),
      watched: flags.includes('w'),
      focus: flags.includes('f'),
      closed: flags.includes('c'),
    }),
  );
