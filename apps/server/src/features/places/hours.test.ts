import { openingAt } from '@spotter/domain/places/opening';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { hoursReader } from './hours.ts';

const MUNICH = { code: 'MUC', lat: 48.35, lng: 11.79, country: 'DE', timeZone: 'Europe/Berlin' };

async function opening(hours, time, airport = MUNICH) {
  const now = new Date(time);
  return openingAt((await hoursReader(airport, now))(hours), now);
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'Europe/Berlin', 'America/Los_Angeles'])('on a server in %s', (zone) => {
  test.each([
    ['Mo-Fr 06:00-18:00', '2027-02-05T17:59+01:00', true, '2027-02-05T17:00:00.000Z'],
    ['Mo-Fr 06:00-18:00', '2027-02-05T18:00+01:00', false, '2027-02-08T05:00:00.000Z'],
    ['Fr 20:00-02:00', '2027-02-06T01:00+01:00', true, '2027-02-06T01:00:00.000Z'],
    ['07:00-11:00', '2027-03-27T12:00+01:00', false, '2027-03-28T05:00:00.000Z'],
    ['Mo-Sa 07:00-20:00; PH off', '2027-01-06T12:00+01:00', false, '2027-01-07T06:00:00.000Z'],
    ['24/7', '2027-02-05T03:00+01:00', true, null],
  ])('"%s" at %s', async (hours, time, open, until) => {
    vi.stubEnv('TZ', zone);
    expect(await opening(hours, time)).toEqual({ open, until });
  });
});

test("Epiphany closes Bavaria's shops but not Hesse's", async () => {
  const hesse = { ...MUNICH, code: 'FRA' };
  expect(await opening('Mo-Sa 07:00-20:00; PH off', '2027-01-06T12:00+01:00', hesse)).toMatchObject({
    open: true,
  });
});

test.each(['VIE AT', 'ZRH CH', 'GVA CH', 'BSL FR', 'ACH CH', 'BER DE'])(
  'Christmas Day is a holiday at %s',
  async (place) => {
    const [code, country] = place.split(' ');
    expect(
      await opening('24/7; PH off', '2026-12-25T12:00+01:00', { ...MUNICH, code, country }),
    ).toMatchObject({ open: false });
  },
);

test.each([
  'bei gutem Wetter',
  'Mo-Fr 9-5',
  'Jun-Sep',
  '"nach Vereinbarung"',
  'Mo-Su 10:00+',
  'sunrise-sunset',
  '',
])('"%s" gives no guess', async (hours) => {
  expect(await opening(hours, '2027-02-05T12:00+01:00')).toBeNull();
});
