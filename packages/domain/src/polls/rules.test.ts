import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { percentages } from './rules.ts';

test.each([
  [
    [0, 0],
    [0, 0],
  ],
  [
    [124, 90],
    [58, 42],
  ],
  [
    [1, 1, 1],
    [33, 33, 33],
  ],
  [
    [1, 2, 4],
    [14, 29, 57],
  ],
])('%j is shown as %j', (counts, shown) => {
  expect(percentages(counts)).toEqual(shown);
});

test('shares are within one of the exact value and never add up to more than 100', async () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 2, maxLength: 6 }),
    (counts) => {
      const sum = (numbers) => numbers.reduce((a, b) => a + b);
      const shares = percentages(counts);
      expect(sum(shares)).toBeLessThanOrEqual(100);
      shares.forEach((share, index) =>
        expect(Math.abs(share - (counts[index] * 100) / sum(counts))).toBeLessThan(1),
      );
    },
  );
  await fc.assert(property, { seed: 1 });
});
