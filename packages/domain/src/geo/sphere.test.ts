import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { angleBetween, bearing, destination, distanceMetres } from './sphere.ts';

test("measures Frankfurt's centre runway as published: 4,000 m on 069.6°", () => {
  const [west, east] = [
    { lat: 50.0326, lng: 8.53463 },
    { lat: 50.0451, lng: 8.58698 },
  ];
  expect(Math.abs(distanceMetres(west, east) - 4000)).toBeLessThan(15);
  expect(bearing(west, east)).toBeCloseTo(69.6, 1);
});

test('compares directions across north', () => {
  expect([angleBetween(350, 10), angleBetween(10, 350), angleBetween(70, 250)]).toEqual([20, 20, 180]);
});

test('distance and bearing lead back to a destination', async () => {
  const start = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  await fc.assert(
    fc.property(start, fc.nat(359), fc.integer({ min: 10, max: 2_000_000 }), (from, course, metres) => {
      const to = destination(from, course, metres);
      expect(distanceMetres(from, to)).toBeCloseTo(metres, 1);
      expect(angleBetween(bearing(from, to), course)).toBeLessThan(0.001);
    }),
    { seed: 1 },
  );
});
