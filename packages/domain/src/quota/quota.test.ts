import { expect, test } from 'vitest';
import { typedGigabytes, typedQuota } from './quota.ts';

test('a quota is typed in gigabytes with a comma or a point, and comes back as typed', () => {
  expect(['20', ' 0,5 ', '1.25', '0'].map((text) => typedGigabytes(typedQuota.parse(text)))).toEqual([
    '20',
    '0.5',
    '1.25',
    '0',
  ]);
  expect(typedQuota.parse('2')).toBe(2 ** 31);
});

test.each(['', '1.000', '-1', '5 GB', '1e3'])('"%s" is no quota', (text) => {
  expect(typedQuota.safeParse(text).success).toBe(false);
});
