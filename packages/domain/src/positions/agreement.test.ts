import { expect, test } from 'vitest';
import { agreeOn } from './agreement.ts';

const report = (fix = {}, more = {}) => ({
  hex: 'abcdef',
  callsign: 'DLH1',
  registration: null,
  isPrivate: false,
  fix: { lat: 50.1, lng: 8.6, time: 0, onGround: false, altitudeFeet: 9000, ...fix },
  ...more,
});
const [TRUE, MOVED, LOWER] = [
  report(),
  report({ lat: 50.4 }),
  report({ altitudeFeet: 3000 }, { hex: '123456' }),
];

// prettier-ignore
test.each([
  ['a lone receiver is believed', [['a', TRUE]], 50.1],
  ['also beside one other that misses the aircraft', [['a', TRUE], ['b', LOWER]], 50.1],
  ['but not against two', [['a', TRUE], ['b', LOWER], ['c', LOWER]], undefined],
  ['nor against the operator’s own', [['a', TRUE], [null, LOWER]], undefined],
  ['two outvote one', [['a', MOVED], ['b', TRUE], ['c', TRUE]], 50.1],
  ['one against one settles nothing', [['a', MOVED], ['b', TRUE]], undefined],
  ['one member’s receivers are one voice', [['a', MOVED], ['a', MOVED], ['a', MOVED], ['b', TRUE], ['c', TRUE]], 50.1],
  ['the operator’s feed outweighs any number', [['a', MOVED], ['b', MOVED], [null, TRUE], ['c', TRUE]], 50.1],
  ['a small shift is not followed either', [['a', report({ lat: 50.11 })], ['b', TRUE], ['c', TRUE]], 50.1],
  ['a privacy flag holds for receivers that know no flags', [['a', report({}, { isPrivate: true })], ['b', TRUE]], undefined],
])('%s', (_, heard, lat) => {
  const { agreed } = agreeOn(heard.map(([voice, each]) => ({ voice, listsAll: true, reports: [structuredClone(each)] })));
  expect(agreed.find(({ hex }) => hex === 'abcdef')?.fix.lat).toBe(lat);
});
