import { z } from 'zod';

const address = (url: string, purpose: string) => z.url().default(url).describe(purpose);

export const placeSettings = {
  OVERPASS_URL: address(
    'https://overpass-api.de/api/interpreter',
    "Answers queries for OpenStreetMap's places.",
  ),
  E_CONTROL_URL: address('https://api.e-control.at', 'Serves Austrian fuel prices.'),
  TANKERKOENIG_KEY: z.string().optional().describe('Turns on German fuel prices.'),
  TANKERKOENIG_URL: address('https://creativecommons.tankerkoenig.de', 'Serves German fuel prices.'),
  GOOGLE_PLACES_KEY: z
    .string()
    .optional()
    .describe("Adds Google's places on phones. Its terms forbid this with a billing address in the EEA."),
  GOOGLE_PLACES_URL: address('https://places.googleapis.com', 'Serves the Places API.'),
};
