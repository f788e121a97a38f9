import { expect, test } from 'vitest';
import { evidenceOf } from './evidence.ts';
import { evenly, identify, isLikely, isSure } from './identify.ts';
import { lettering } from './lettering.test-data.ts';

const OTHERS = Array.from('ABCDEFGHIJKLMNOPQRST', (letter) => `G-EU${letter}${letter}`);
const best = (lines: string[], listed: string[] = []) =>
  identify(evidenceOf(lettering(...lines)), evenly(listed.length > 0 ? [...listed, ...OTHERS] : []))[0];

test.each([
  ['D-ABYT', 'D-ABYT'],
  ['8-207S', 'B-207S'],
  ['JA38IA', 'JA381A'],
  ['AIRBUS A350 D-AIXP', 'D-AIXP'],
  ['54+01', '54+01'],
])('"%s" is %s', (line, registration) => {
  expect(best([line])).toMatchObject({ registration, isRead: true });
  expect(isLikely(best([line]))).toBe(true);
});

test.each(['DELTA', 'QATAR', 'Lufthansa', 'HSBC', '00000000', 'DREAMLINER', '737-800', '© N123AB'])(
  '"%s" is no registration',
  (line) => expect(isLikely(best([line]))).toBe(false),
);

test('a zero that may be an O, a D or a Q is only a suggestion', () => {
  expect(best(['D-AB0K']).registration).toBe('D-ABOK');
  expect(isLikely(best(['D-AB0K']))).toBe(false);
});

test('tiny letters are sure only where a flight bears them out', () => {
  const tiny = evidenceOf(lettering('D-ABYT').map((inscription) => ({ ...inscription, width: 24 })));
  expect([best(['D-ABYT']), identify(tiny)[0], identify(tiny, evenly(['D-ABYT']))[0]].map(isSure)).toEqual([
    true,
    false,
    true,
  ]);
});

test("a photographer's mark along the edge is not read", () => {
  const signed = lettering('D-ABYT').map((inscription) => ({ ...inscription, y: 0.97 }));
  expect(identify(evidenceOf(signed))).toEqual([]);
});

test('a damaged reading finds its candidate, but does not choose between two that fit', () => {
  expect(isSure(best(['O-A1X'], ['D-AIXB']))).toBe(true);
  expect(isLikely(best(['O-A1X'], ['D-AIXB', 'D-AIXC']))).toBe(false);
});

test("the nose door's letters and the airline's title settle it", () => {
  expect(best(['D-AIX', 'XC'], ['D-AIXB', 'D-AIXC']).registration).toBe('D-AIXC');
  const candidates = [
    { registration: 'D-AIXB', airline: 'DLH', share: 0.4 },
    { registration: 'D-AIXC', airline: 'CFG', share: 0.4 },
  ];
  expect(identify(evidenceOf(lettering('D-AIX', 'condor')), candidates)[0].registration).toBe('D-AIXC');
});

test('a clear reading stands against a listed sister ship', () =>
  expect(best(['D-AIZA'], ['D-AIZX']).registration).toBe('D-AIZA'));
