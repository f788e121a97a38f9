import { scanWindow } from '@spotter/domain/sightings/day';
import { expect, test } from 'vitest';
import { startFlightVendor } from '../../testing/flights.ts';
import { readAeroDataBoxBoard } from './aerodatabox-board.ts';
import { aeroDataBox } from './aerodatabox.ts';

const row = (details = {}) => ({
  number: 'LH 401',
  status: 'Expected',
  codeshareStatus: 'IsOperator',
  isCargo: false,
  departure: { airport: { name: 'Somewhere' } },
  arrival: { scheduledTime: { utc: '2027-02-06 13:05Z' } },
  ...details,
});

function read(url: string, airports: string[], time = '2027-02-06T12:00:00Z', channel = 'rapidapi') {
  const now = new Date(time);
  const settings = { AERODATABOX_URL: url, AERODATABOX_CHANNEL: channel, AERODATABOX_CALLS_PER_SECOND: 1000 };
  return aeroDataBox('the key', settings).read({ airports, now, ...scanWindow(now) });
}

test('in the morning, a second call reaches midnight', async () => {
  using vendor = await startFlightVendor(() => new Response(null, { status: 204 }));
  expect(await read(vendor.url, ['FRA'], '2027-02-06T05:00:00Z')).toEqual({ flights: [], problems: [] });
  const windows = vendor.requests.map(({ url }) =>
    /offsetMinutes=(\d+)&durationMinutes=(\d+)/.exec(url).slice(1).join('+'),
  );
  expect(windows.sort()).toEqual(['0+720', '720+360']);
});

test.each([
  ['rapidapi', 'x-rapidapi-key'],
  ['apimarket', 'x-api-market-key'],
  ['direct', 'x-api-key'],
])('%s gets its key in %s', async (channel, header) => {
  using vendor = await startFlightVendor(() => Response.json({}));
  await read(vendor.url, ['FRA'], undefined, channel);
  expect(vendor.requests.map(({ headers }) => headers.get(header))).toEqual(['the key']);
});

test('airports that fail or talk nonsense stop no other', async () => {
  const answers = {
    MUC: () => Response.json({ message: 'Down' }, { status: 503 }),
    BER: () => new Response('<html>'),
    HAM: () => Response.json({ message: 'Slow down' }, { status: 429 }),
    FRA: () => Response.json({ arrivals: [row(), row({ number: 'LH 9', arrival: {} }), 7] }),
  };
  using vendor = await startFlightVendor(({ pathname }) => answers[pathname.slice(-3)]());
  const { flights, problems } = await read(vendor.url, Object.keys(answers));
  expect(flights).toMatchObject([
    {
      airport: 'FRA',
      flightNo: 'LH 401',
      scheduledAt: '2027-02-06T13:05:00.000Z',
      farAirportName: 'Somewhere',
    },
  ]);
  expect(problems.map((problem) => problem.slice(0, 3))).toEqual(['MUC', 'BER', 'HAM', 'FRA', 'FRA']);
});

test('a refused key fails the source with the reason', async () => {
  using vendor = await startFlightVendor(() => Response.json({ message: 'Not subscribed' }, { status: 403 }));
  await expect(read(vendor.url, ['FRA', 'MUC'])).rejects.toThrow(/403.*Not subscribed/);
});

test.each([
  ['Canceled', 'cancelled'],
  ['Diverted', 'diverted'],
  ['CanceledUncertain', 'unknown'],
  ['Departed', 'airborne'],
  ['Arrived', 'landed'],
  ['SomethingNew', 'unknown'],
])('an arrival that is %s is %s', (status, ours) => {
  expect(readAeroDataBoxBoard({ arrivals: [row({ status })] }, 'FRA').flights).toMatchObject([
    { status: ours },
  ]);
});

test.each([429, 503])('a call is made again after %i', async (status) => {
  const answers = [Response.json({ message: 'Later' }, { status }), Response.json({ arrivals: [row()] })];
  using vendor = await startFlightVendor(() => answers.shift());
  expect(await read(vendor.url, ['FRA'])).toMatchObject({ flights: [{ flightNo: 'LH 401' }], problems: [] });
});

test('a vendor that stays busy gets three tries, and none if it asks for a long wait', async () => {
  using vendor = await startFlightVendor(
    ({ pathname }) =>
      new Response('Busy', {
        status: 503,
        headers: pathname.endsWith('MUC') ? { 'retry-after': '900' } : {},
      }),
  );
  await expect(read(vendor.url, ['FRA', 'MUC'])).rejects.toThrow(/503/);
  const asked = vendor.requests.map(({ url }) => new URL(url).pathname.slice(-3));
  expect(asked.sort()).toEqual(['FRA', 'FRA', 'FRA', 'MUC']);
});

const MANY = ['FRA', 'MUC', 'BER', 'HAM', 'DUS', 'VIE', 'ZRH', 'STR'];
const slowly = (url: string) =>
  aeroDataBox('key', {
    AERODATABOX_URL: url,
    AERODATABOX_CHANNEL: 'direct',
    AERODATABOX_CALLS_PER_SECOND: 4,
  });
const requestAt = (time: string) => ({ airports: MANY, now: new Date(time), ...scanWindow(new Date(time)) });

test('a spent quota ends the scan, and keeps what was read', async () => {
  using vendor = await startFlightVendor(({ pathname }) =>
    pathname.endsWith('FRA')
      ? Response.json({ arrivals: [row()] })
      : Response.json({ message: 'You have exceeded the MONTHLY quota for API Units' }, { status: 429 }),
  );
  const { flights, problems } = await slowly(vendor.url).read(requestAt('2027-02-06T12:00:00Z'));
  expect(flights).toHaveLength(1);
  expect(problems).toEqual([expect.stringMatching(/^The quota is spent.*not read: 7/)]);
  expect(vendor.requests.length).toBeLessThan(MANY.length);
});

test('with no units left, nothing is asked until the plan renews', async () => {
  const headers = { 'x-ratelimit-api-units-remaining': '0', 'x-ratelimit-api-units-reset': '7200' };
  using vendor = await startFlightVendor(() => Response.json({}, { headers }));
  const source = slowly(vendor.url);
  await source.read(requestAt('2027-02-06T12:00:00Z'));
  const asked = vendor.requests.length;
  await expect(source.read(requestAt('2027-02-06T13:00:00Z'))).rejects.toThrow(/quota is spent.*T14:00/);
  expect(vendor.requests).toHaveLength(asked);
  await source.read(requestAt('2027-02-06T14:00:00Z'));
  expect(vendor.requests.length).toBeGreaterThan(asked);
});
