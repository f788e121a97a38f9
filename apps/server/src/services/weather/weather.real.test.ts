import { readFileSync } from 'node:fs';
import { readMetar } from '@spotter/domain/spots/forecast/weather';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { startLoopbackVendor } from '../../testing/loopback-vendor.ts';
import { aviationWeather } from './aviation-weather.ts';

const vendor = await startLoopbackVendor();
afterAll(vendor.stop);

const shared = (path) => readFileSync(`../shared/${path}`, 'utf8');
const reports = Papa.parse(shared('data/traffic/metars-dach.csv'), {
  header: true,
  skipEmptyLines: true,
}).data;

test('each of 456 real reports gives the wind of its first wind group, or none if that is blank', () => {
  expect(reports).toHaveLength(456);
  for (const { raw } of reports) {
    const group = raw.split(' ').find((word) => word.endsWith('KT')) ?? '/';
    const knots = Number(group.slice(3, 5));
    const expected = group.includes('/')
      ? undefined
      : { direction: group.startsWith('VRB') || !knots ? null : Number(group.slice(0, 3)), knots };
    expect(readMetar(raw)?.wind, raw).toEqual(expected);
  }
});

test("the adapter asks as the API's description says, and keeps each station's newest wind", async () => {
  vendor.answer(
    200,
    reports
      .map(({ station, observed_utc: at, raw }) => ({
        icaoId: station,
        obsTime: Date.parse(at) / 1000,
        rawOb: raw,
      }))
      .reverse(),
  );
  const weather = await aviationWeather(vendor.url).read(['EDDF', 'EDAC']);
  expect(weather.get('EDAC').observed).toMatchObject({
    at: '2022-10-23T11:20:00.000Z',
    wind: { direction: null, knots: 3 },
  });

  const { paths, components } = JSON.parse(shared('api-specs/aviationweather.openapi.json'));
  const { pathname, searchParams } = new URL(vendor.last().path, vendor.url);
  const allowed = paths[pathname].get.parameters.map(
    (parameter) => components.parameters[parameter.$ref?.split('/').at(-1)] ?? parameter,
  );
  expect(allowed.map(({ name }) => name)).toEqual(expect.arrayContaining([...searchParams.keys()]));
  expect(allowed.find(({ name }) => name === 'format').schema.enum).toContain(searchParams.get('format'));
});
