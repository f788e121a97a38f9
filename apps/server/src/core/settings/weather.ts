import { z } from 'zod';

export const weatherSettings = {
  WEATHER_URL: z.url().default('https://aviationweather.gov').describe('Serves METAR and TAF reports.'),
  OUTLOOK_URL: z.url().default('https://api.met.no').describe("Serves the week's weather."),
};
