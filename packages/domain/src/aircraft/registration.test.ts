import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRegistration, registrationKey } from './registration.ts';

test.each([
  ['dabyt', 'D-ABYT'],
  ['DA-BYT', 'D-ABYT'],
  [' HB JMJ ', 'HB-JMJ'],
  ['oe\u2013lbo', 'OE-LBO'],
  ['54 + 01', '54+01'],
  ['a9cfg', 'A9C-FG'],
  ['N1', 'N1'],
  ['N-123AB', 'N123AB'],
  ['ja-873a', 'JA873A'],
  ['cgegc', 'C-GEGC'],
  ['cstua', 'CS-TUA'],
  ['b308m', 'B-308M'],
  ['ra96023', 'RA-96023'],
  ['08-8204', '08-8204'],
  ['zz336', 'ZZ336'],
  ['lx-n90451', 'LX-N90451'],
  ['LXN20199', 'LX-N20199'],
  ['T.23-04', 'T.23-04'],
  ['ud.1402', 'UD.14-02'],
  ['C.9-72', 'C.9-72'],
  ['A62-001', 'A62-001'],
  ['a41206', 'A41-206'],
  ['N-319', 'N-319'],
  ['N319', 'N319'],
  ['CSX62219', 'CSX62219'],
  ['ja+111', 'JA+111'],
  ['EC1-234', 'EC1-234'],
  ['OMH-1201', 'OMH-1201'],
])('%s is spelled %s', (typed, proper) => expect(parseRegistration(typed)).toBe(proper));

test.each(['', '-', 'D', 'D-ABYT!', 'Lufthansa', '=1+1', 'Ä-BCDE'])('"%s" is no registration', (text) =>
  expect(parseRegistration(text)).toBeNull(),
);

test('a plus counts when comparing', () =>
  expect(registrationKey('54+01')).not.toBe(registrationKey('5401')));

test('every plain registration is accepted, keeps its key, and is spelled for good', async () => {
  const plain = fc.stringMatching(/^[A-Z0-9]{1,2}-?[A-Z0-9]{2,5}$/);
  await fc.assert(
    fc.property(plain, (text) => {
      const proper = parseRegistration(text.toLowerCase());
      expect(registrationKey(proper)).toBe(registrationKey(text));
      expect(parseRegistration(proper)).toBe(proper);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
