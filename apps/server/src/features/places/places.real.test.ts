import { readFileSync } from 'node:fs';
import { openingAt } from '@spotter/domain/places/opening';
import Ajv from 'ajv';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { googlePlaces } from '../../services/places/google.ts';
import { overpass } from '../../services/places/overpass.ts';
import { tankerkoenig } from '../../services/places/tankerkoenig.ts';
import { startLoopbackVendor } from '../../testing/loopback-vendor.ts';
import { hoursReader } from './hours.ts';

const vendor = await startLoopbackVendor();
afterAll(vendor.stop);

const MUNICH = { code: 'MUC', lat: 48.35, lng: 11.79, country: 'DE', timeZone: 'Europe/Berlin' };
const shared = (path) => readFileSync(`../shared/${path}`, 'utf8');
const rowsOf = (path) => Papa.parse(shared(path), { header: true, skipEmptyLines: true }).data;

test('all 2,398 real opening hours are read, and nearly all are clear', async () => {
  const wednesday = new Date('2027-02-03T10:10:00+01:00');
  const read = await hoursReader(MUNICH, wednesday);
  const answers = new Map(
    rowsOf('data/places/osm-opening-hours.csv').map(({ opening_hours: text }) => [
      text,
      openingAt(read(text), wednesday),
    ]),
  );
  expect(answers.size).toBe(2398);
  expect([...answers.values()].filter(Boolean).length).toBeGreaterThan(2300);
  for (const text of ['unsigned', 'Mo-Su 10:00-00pp:00', 'Tu-Fr 17-22; Sa 11:30-22:00'])
    expect(answers.get(text)).toBeNull();

  // The plainest kind, worked out a second way.
  const plain = [...answers].filter(([text]) =>
    /^(Mo|Tu)-(Fr|Sa|Su) \d\d:\d\d-(1\d|2[0-3]):\d\d$/.test(text),
  );
  expect(plain.length).toBeGreaterThan(200);
  for (const [text, answer] of plain) {
    const [from, to] = text.slice(6).split('-');
    expect(answer.open, text).toBe(from <= '10:10' && '10:10' < to);
  }
}, 120_000);

test('384 real places, in the form that Overpass gives, keep their category and hours', async () => {
  const TAGS = {
    parking: { amenity: 'parking' },
    fuel: { amenity: 'fuel' },
    restroom: { amenity: 'toilets' },
    bakery: { shop: 'bakery' },
    snack: { amenity: 'fast_food' },
  };
  const rows = rowsOf('data/places/osm-pois.csv');
  const elements = rows.map(({ osm_id: id, category, lat, lng, name, opening_hours, fee }) => {
    const position = { lat: Number(lat), lon: Number(lng) };
    const tags = {
      ...TAGS[category],
      ...Object.fromEntries(Object.entries({ name, opening_hours, fee }).filter(([, value]) => value)),
    };
    return {
      id: Number(id.slice(1)),
      tags,
      ...(id[0] === 'n' ? { type: 'node', ...position } : { type: 'way', center: position }),
    };
  });
  vendor.answer(200, { elements });
  const places = await overpass(vendor.url).read(MUNICH);
  expect(places).toHaveLength(384);
  expect(places.map(({ category, hours = '' }) => [category, hours])).toEqual(
    rows.map((row) => [row.category, row.opening_hours]),
  );
});

test("Tankerkönig's recorded answer is read whole", async () => {
  const recorded = JSON.parse(shared('api-specs/tankerkoenig-list.response.json'));
  vendor.answer(200, recorded);
  const stations = await tankerkoenig(vendor.url, 'key').read(MUNICH);
  expect(stations).toHaveLength(recorded.stations.length);
  expect(stations.slice(0, 2)).toMatchObject([
    {
      name: 'AVIA',
      openNow: true,
      fuel: { prices: [{ amount: 1.669 }, { amount: 1.749 }, { amount: 1.689 }] },
    },
    { name: 'Heinrich Albers OHG' },
  ]);
});

test("the request to Google fits its API's description", async () => {
  const { schemas, resources } = JSON.parse(shared('api-specs/google-places.discovery.json'), (key, value) =>
    value?.properties && value.type === 'object'
      ? { type: 'object', properties: value.properties, additionalProperties: false }
      : value,
  );
  const { path, request } = resources.places.methods.searchNearby;
  const ajv = new Ajv({ strict: false, logger: false, validateSchema: false, format: false });
  for (const [name, schema] of Object.entries(schemas)) ajv.addSchema(schema, name);

  vendor.answer(200, {});
  expect(await googlePlaces(vendor.url, 'key').search(MUNICH, 'fuel', new Date())).toEqual([]);
  const { path: called, json, headers } = vendor.last();
  expect(called).toBe(`/${path}`);
  expect(ajv.validate(request.$ref, json) || ajv.errors).toBe(true);
  const fields = Object.keys(schemas.GoogleMapsPlacesV1Place.properties).map((field) => `places.${field}`);
  expect(fields).toEqual(expect.arrayContaining(headers['x-goog-fieldmask'].split(',')));
});
