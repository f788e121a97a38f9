import timeZoneAt from '@photostructure/tz-lookup';
import { parseRegistration, registrationKey } from '@spotter/domain/aircraft/registration';
import { bearing } from '@spotter/domain/geo/sphere';
import { sql, type RawBuilder } from 'kysely';

/** One kind of file from OurAirports or standing-data. */
export interface PublicTable<Field extends string = string> {
  name: string;
  columns: Record<Field, string[]>;
  /** A file is of the first kind whose required columns it has. */
  required: NoInfer<Field>[];
  /** Nothing for a row that is of no use here. Of several rows with one `key`, the first counts. */
  read(values: Record<NoInfer<Field>, string>): { key: string; [column: string]: unknown } | undefined;
  /** Gets a JSON array of what `read` gave. */
  save(rows: string): RawBuilder<unknown>;
}

const define = <Field extends string>(table: PublicTable<Field>) => table as PublicTable;
const orNull = (text: string, pattern: RegExp) => (pattern.test(text) ? text : null);
const THREE_LETTERS = /^[A-Z]{3}$/;
const TYPE_CODE = /^[A-Z0-9]{2,4}$/;

function pointOf(lat: string, lng: string) {
  const point = { lat: Number(lat || NaN), lng: Number(lng || NaN) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : undefined;
}

const airports = define({
  name: 'airports',
  columns: {
    iata: ['iata_code', 'iata'],
    icao: ['icao_code', 'icao', 'gps_code', 'ident'],
    name: ['name'],
    city: ['municipality', 'location', 'city'],
    country: ['iso_country', 'CountryISO2', 'country'],
    lat: ['latitude_deg', 'latitude', 'lat'],
    lng: ['longitude_deg', 'longitude', 'lng'],
    elevation: ['elevation_ft', 'AltitudeFeet'],
    size: ['type', 'size'],
    scheduled: ['scheduled_service'],
  },
  required: ['iata', 'name', 'country', 'lat', 'lng'],
  read({ iata, name, city, country, lat, lng, elevation, size, scheduled, ...row }) {
    const point = pointOf(lat, lng);
    const icao = orNull(row.icao, /^[A-Z]{4}$/);
    const code = orNull(iata, THREE_LETTERS) ?? (size === 'heliport' ? null : icao);
    if (!code || !point || !name || size === 'closed') return undefined;
    const scanned = code === iata && scheduled === 'yes' && ['DE', 'AT', 'CH'].includes(country);
    return {
      key: code,
      ...point,
      code,
      icao,
      elevation_feet: /^-?\d{1,5}$/.test(elevation) ? Number(elevation) : 0,
      name,
      city: city || name,
      country,
      time_zone: timeZoneAt(point.lat, point.lng),
      size: size === 'large_airport' ? 3 : size === 'medium_airport' ? 2 : 1,
      scanned,
    };
  },
  // The shipped names stay, since they are the ones that members search for. So does the code of a field
  // that gains or loses an IATA code, since posts and rules hold it.
  save: (rows) => sql`
    insert into airports as known (code, icao, name, city, country, lat, lng, elevation_feet, time_zone, size, scanned, watched)
    select code, icao, name, city, country, lat, lng, elevation_feet, time_zone, size, scanned, scanned
    from jsonb_populate_recordset(null::airports, ${rows}) given
    where not exists (
      select from airports same
      where same.icao = given.icao and same.code <> given.code and same.icao in (same.code, given.code)
    )
    on conflict (code) do update set icao = coalesce(excluded.icao, known.icao), lat = excluded.lat, lng = excluded.lng,
      size = greatest(known.size, excluded.size), scanned = known.scanned or excluded.scanned,
      watched = known.watched or excluded.scanned
    where not known.closed`,
});

const runways = define({
  name: 'runways',
  columns: {
    airport: ['airport_ident'],
    feet: ['length_ft'],
    closed: ['closed'],
    lowIdent: ['le_ident'],
    lowLat: ['le_latitude_deg'],
    lowLng: ['le_longitude_deg'],
    highIdent: ['he_ident'],
    highLat: ['he_latitude_deg'],
    highLng: ['he_longitude_deg'],
  },
  required: ['airport', 'feet', 'lowIdent', 'lowLat', 'lowLng', 'highIdent', 'highLat', 'highLng'],
  read(row) {
    const [low, high] = [pointOf(row.lowLat, row.lowLng), pointOf(row.highLat, row.highLng)];
    if (!low || !high || row.closed === '1' || !/^\d{1,6}$/.test(row.feet)) return undefined;
    return {
      key: `${row.airport} ${row.lowIdent}`,
      airport: row.airport,
      length_metres: Math.round(Number(row.feet) * 0.3048),
      ...{
        low_ident: row.lowIdent,
        low_lat: low.lat,
        low_lng: low.lng,
        low_heading: Math.round(bearing(low, high)),
      },
      ...{
        high_ident: row.highIdent,
        high_lat: high.lat,
        high_lng: high.lng,
        high_heading: Math.round(bearing(high, low)),
      },
    };
  },
  // Runways get new numbers now and then, so an airport's old ones go.
  save: (rows) => sql`
    with given as (
      select code, low_ident, low_lat, low_lng, low_heading, high_ident, high_lat, high_lng, high_heading, length_metres
      from jsonb_populate_recordset(null::runways, ${rows}) runway join airports on icao = runway.airport and not closed
    ), renumbered as (
      delete from runways where airport in (select code from given) and (airport, low_ident) not in (select code, low_ident from given)
    )
    insert into runways select * from given
    on conflict (airport, low_ident) do update set
      (low_lat, low_lng, low_heading, high_ident, high_lat, high_lng, high_heading, length_metres) = (
        excluded.low_lat, excluded.low_lng, excluded.low_heading, excluded.high_ident,
        excluded.high_lat, excluded.high_lng, excluded.high_heading, excluded.length_metres
      )`,
});

const airlines = define({
  name: 'airlines',
  columns: { code: ['Code'], name: ['Name'], icao: ['ICAO'], iata: ['IATA'] },
  required: ['code', 'name', 'icao', 'iata'],
  read: ({ icao, iata, name }) =>
    THREE_LETTERS.test(icao) && name ? { key: icao, icao, iata: iata || null, name } : undefined,
  save: (rows) => sql`
    insert into airlines as known (icao, iata, name) select icao, iata, name from jsonb_populate_recordset(null::airlines, ${rows})
    on conflict (icao) do update set iata = excluded.iata, name = excluded.name where not known.common`,
});

const types = define({
  name: 'aircraft types',
  columns: {
    icao: ['ICAO'],
    maker: ['Manufacturer'],
    model: ['Model'],
    engine: ['EngineTypeCode'],
    wake: ['WakeTurbulenceCode'],
  },
  required: ['icao', 'model', 'engine'],
  read({ icao, maker, model, engine, wake }) {
    const body = engine !== 'J' ? 'turboprop' : wake === 'H' || wake === 'J' ? 'widebody' : 'narrowbody';
    return TYPE_CODE.test(icao) && model
      ? { key: icao, icao, name: `${maker} ${model}`.trim(), body }
      : undefined;
  },
  save: (rows) => sql`
    insert into aircraft_types (icao, name, body) select icao, name, body from jsonb_populate_recordset(null::aircraft_types, ${rows})
    on conflict do nothing`,
});

export const AIRFRAMES = define({
  name: 'aircraft',
  columns: {
    registration: ['Registration'],
    icao24: ['icao24', 'ICAO'],
    type: ['ModelICAO', 'type'],
    airline: ['AirlineCode', 'airline_icao'],
    isPrivate: ['IsPrivateOperator'],
    msn: ['SerialNumber'],
    built: ['YearBuilt'],
  },
  required: ['registration', 'icao24', 'type'],
  read(row) {
    const registration = parseRegistration(row.registration);
    if (!registration) return undefined;
    return {
      key: registrationKey(registration),
      registration,
      icao24: orNull(row.icao24.toLowerCase(), /^[0-9a-f]{6}$/),
      type: orNull(row.type, TYPE_CODE),
      airline: orNull(row.airline, THREE_LETTERS),
      msn: orNull(row.msn, /^.{1,30}$/),
      built: orNull(row.built, /^(19|20)\d\d$/),
      owner: row.isPrivate === '1' ? 'private' : null,
    };
  },
  // Of a private person's aircraft, only what it takes to leave it alone is kept.
  save: (rows) => sql`
    with given as (select * from jsonb_populate_recordset(null::aircraft, ${rows})), marked as (
      insert into aircraft as known (registration, icao24, owner) select registration, icao24, owner from given where owner = 'private'
      on conflict (key) do update set owner = 'private', icao24 = coalesce(excluded.icao24, known.icao24)
    ), untracked as (
      delete from private.tracks where hex in (select icao24 from given where owner = 'private')
    ), forgotten as (
      delete from legs where registration_key in (select key from given where owner = 'private')
    )
    insert into aircraft as known (registration, type, airline, icao24, msn, built)
    select registration, type, airline, icao24, msn, built from given where owner is null
    on conflict (key) do update set type = coalesce(excluded.type, known.type),
      airline = coalesce(excluded.airline, known.airline), icao24 = coalesce(excluded.icao24, known.icao24),
      msn = coalesce(excluded.msn, case when (excluded.type <> known.type) is not true then known.msn end),
      built = coalesce(excluded.built, case when (excluded.type <> known.type) is not true then known.built end),
      owner = nullif(known.owner, 'private')`,
});

const routes = define({
  name: 'routes',
  columns: { callsign: ['Callsign'], airline: ['AirlineCode'], airports: ['AirportCodes'] },
  required: ['callsign', 'airports'],
  read: ({ callsign, airline, airports: chain }) =>
    callsign && /^\w+(-\w+)+$/.test(chain)
      ? { key: callsign, callsign, airline: airline || null, airports: chain.split('-') }
      : undefined,
  save: (rows) => sql`
    insert into routes as known select * from jsonb_populate_recordset(null::routes, ${rows})
    on conflict (callsign) do update set airline = excluded.airline, airports = excluded.airports
    where (known.airline, known.airports) is distinct from (excluded.airline, excluded.airports)`,
});

/** Airports come first, since runways need them. */
export const PUBLIC_TABLES = [airports, runways, airlines, types, AIRFRAMES, routes];
