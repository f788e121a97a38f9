import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { instant } from '../api/schemas.ts';
import { direction } from '../sightings/flight-record.ts';

const forecastScore = z.object({
  madeAt: instant.nullable(),
  /** Why the last forecast failed. */
  problems: z.array(z.string()),
  bands: z.array(
    z.object({
      direction,
      leadHours: z.number(),
      told: z.number(),
      cameTrue: z.number(),
      /** The least chance that is told now, from 0 to 1. */
      threshold: z.number(),
    }),
  ),
});

export type ForecastScore = z.infer<typeof forecastScore>;

export const forecastEndpoints = {
  'GET /admin/forecast': {
    summary: "How many of last week's forecasts came true, by how far ahead they were",
    access: 'admin',
    response: forecastScore,
  },
} satisfies Endpoints;
