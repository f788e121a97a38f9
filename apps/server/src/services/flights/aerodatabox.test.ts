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
