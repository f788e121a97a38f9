import type { Point } from '../api/schemas.ts';

/** The box that the three countries fill, with room for the pins' labels. */
export const CHART = { width: 390, height: 430 };

export const chartPoint = ({ lat, lng }: Point) => ({
  x: Math.round((lng - 4.4) * 28),
  y: Math.round((55.2 - lat) * 44),
});
