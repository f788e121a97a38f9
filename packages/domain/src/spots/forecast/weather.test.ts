import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { conditionsAt, readMetar } from './weather.ts';

test.each([
  ['EDDF 211020Z 25012G25KT 210V280 9999 BKN030', 250, 12, false],
  ['EDDM 211020Z AUTO VRB02KT 0300 FG VV///', null, 2, true],
  ['LSZH 211020Z 00000KT CAVOK TEMPO OVC004', null, 0, false],
  ['LOWW 211020Z 36005MPS OVC012', 360, 10, true],
])('reads %s', (report, direction, knots, overcast) => {
  expect(readMetar(report)).toEqual({ wind: { direction, knots }, overcast });
});

test.each(['EDAC 272150Z AUTO /////KT 9999 BECMG 27010KT', 'EDDF 211020Z NIL', 'EDDF 211020Z 99010KT'])(
  'finds no wind in %s',
  (report) => {
    expect(readMetar(report)).toBeNull();
  },
);

test('any text gives a possible wind or none', async () => {
  const group = fc.stringMatching(/^[\dVRB/]{3}P?\d{2,3}(G\d\d)?(KT|MPS|X)$/);
  await fc.assert(
    fc.property(fc.array(fc.oneof(group, fc.string())), (groups) => {
      const { direction, knots } = readMetar(` ${groups.join(' ')}`)?.wind ?? { direction: 0, knots: 0 };
      return (direction ?? 0) <= 360 && Number.isInteger(knots);
    }),
    { seed: 1 },
  );
});

test('with no forecast, an observation counts for three hours', () => {
  const weather = {
    observed: { wind: { direction: 250, knots: 8 }, overcast: false, at: '2027-05-21T10:00:00Z' },
    forecast: [],
  };
  expect(conditionsAt(weather, new Date('2027-05-21T13:00:00Z'))).toMatchObject({ source: 'metar' });
  expect(conditionsAt(weather, new Date('2027-05-21T13:01:00Z'))).toBeNull();
});
