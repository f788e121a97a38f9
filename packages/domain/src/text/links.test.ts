import { expect, test } from 'vitest';
import { splitAtLinks } from './links.ts';

test.each([
  ['Schau: https://fr.example/D-ABYT?t=1.', ['https://fr.example/D-ABYT?t=1']],
  ['(https://a.example/x) und „http://b.example“!', ['https://a.example/x', 'http://b.example']],
  ['https://de.example/wiki/Condor_(Airline), oder?', ['https://de.example/wiki/Condor_(Airline)']],
  ['javascript:alert(1) spotter://x https:// 25L.Süd', []],
])('%s', (text, links) => {
  const parts = splitAtLinks(text);
  expect(parts.filter((_, index) => index % 2)).toEqual(links);
  expect(parts.join('')).toBe(text);
});
