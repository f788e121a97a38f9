import { expect, test } from 'vitest';
import { aircraftSvg } from './aircraft-svg.ts';
import { silhouetteOf } from './silhouette.ts';

test.each([
  ['B748', 'jumbo'],
  ['A359', 'widebody'],
  ['AT76', 'turboprop'],
  ['A20N', 'narrowbody'],
  [null, 'narrowbody'],
])('%s is drawn as a %s', (type, silhouette) => {
  expect(silhouetteOf(type)).toBe(silhouette);
});

test("the fin wears the airline's colour", () => {
  expect(aircraftSvg({ airlineIcao: 'SWR' })).toContain('<g id="fin" fill="#DA1A22">');
});

test.each(['B748', 'A359', 'AT76', 'A320'])(
  'a %s in cruise has lost its gear and nothing else',
  (typeIcao) => {
    const groups = (svg: string) => svg.match(/<g id="\w+"/g) ?? [];
    const landing = groups(aircraftSvg({ typeIcao }));
    expect(groups(aircraftSvg({ typeIcao, phase: 'cruise' }))).toEqual(
      landing.filter((id) => !id.includes('gear')),
    );
  },
);

test('no given text reaches the document', () => {
  const text = '"><script>';
  expect(aircraftSvg({ typeIcao: text, airlineIcao: text, livery: text, seed: text })).not.toContain(
    'script',
  );
});
