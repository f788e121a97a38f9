import { z } from 'zod';

export const weatherSettings = {
  WEATHER_URL: z.url().default('https://aviationweather.gov').describe('Serves METAR and TAF reports.'),
};
