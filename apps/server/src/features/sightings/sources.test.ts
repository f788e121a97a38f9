import { expect, test } from 'vitest';
import { createContext } from '../../core/context.ts';
import { readSettings } from '../../core/settings/index.ts';
import { flightSources } from './sources.ts';

const REQUIRED = {
  DATABASE_URL: 'postgres://unused',
  SIGNING_SECRET: 'a secret that signs nothing in this test',
};

test.each([
  [{}, ['adsb.lol']],
  [{ ADSB: '0' }, []],
  [{ OFFLINE: '1' }, []],
  [{ AERODATABOX_KEY: 'key', FLIGHTS_FILE: 'flights.csv' }, ['aerodatabox', 'file', 'adsb.lol']],
  [{ ADSB_RECEIVER_URL: 'http://127.0.0.1/aircraft.json' }, ['receiver']],
  [{ DEMO: '1' }, ['demo', 'demo-positions', 'demo-receiver']],
  [{ DEMO: '1', FLIGHTS_FILE: 'flights.csv' }, ['file']],
])('the settings %o choose %o', (environment, names) => {
  const sources = createContext(readSettings({ ...REQUIRED, ...environment })).use(flightSources);
  expect(sources.map(({ name }) => name)).toEqual(names);
});
