import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

export const FILE_TIME_ZONES = ['UTC', 'Europe/Berlin'] as const;

export const flightSettings = {
  SCAN_AIRPORTS: z
    .string()
    .transform((codes) =>
      codes
        .toUpperCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.string().regex(/^[A-Z]{3}$/, 'Give IATA codes, such as FRA,MUC')))
    .optional()
    .describe(
      'IATA codes to scan, to save on a paid source. Without it, every airport with scheduled service.',
    ),
  AERODATABOX_KEY: z.string().optional().describe('Turns the AeroDataBox timetable on.'),
  AERODATABOX_CHANNEL: z
    .enum(['rapidapi', 'apimarket', 'direct'])
    .default('rapidapi')
    .describe('Where that key was bought.'),
  AERODATABOX_URL: address.optional().describe("Replaces the channel's address."),
  AERODATABOX_CALLS_PER_SECOND: z.coerce.number().positive().default(1).describe("The plan's rate limit."),
  LUFTHANSA_CLIENT_ID: z
    .string()
    .optional()
    .describe("With its secret, turns Lufthansa's Open API on as a timetable."),
  LUFTHANSA_CLIENT_SECRET: z.string().optional().describe('The secret of that client.'),
  LUFTHANSA_URL: address.optional().describe('Replaces `https://api.lufthansa.com/v1`.'),
  LUFTHANSA_CALLS_PER_SECOND: z.coerce
    .number()
    .positive()
    .default(5)
    .describe("Just below the key's rate limit."),
  FLIGHTS_FILE: z
    .string()
    .optional()
    .describe('A JSON, JSON Lines or CSV file of flights, read at each scan.'),
  FLIGHTS_FILE_TIME_ZONE: z
    .enum(FILE_TIME_ZONES)
    .optional()
    .describe('For times in that file that have no offset.'),
  ADSB: z.stringbool().default(true).describe('Infers arrivals from live positions. `0` turns it off.'),
  ADSB_RECEIVER_URL: address.optional().describe("An own receiver's `aircraft.json`, in place of adsb.lol."),
  ADSB_LOL_URL: address.optional().describe('Replaces `https://api.adsb.lol`.'),
  ADSB_LOL_KEY: z.string().optional().describe('Raises the quota of adsb.lol.'),
  ADSB_LOL_CALLS_PER_DAY: z.coerce
    .number()
    .int()
    .min(100)
    .optional()
    .describe('That quota. Without it, 500, or 1,000 with a key.'),
  AIRFRAMES_URL: address.optional().describe("Replaces GitHub's zip file of `vradarserver/standing-data`."),
  STATE_AIRCRAFT_URL: address
    .optional()
    .describe('Replaces the folder with `plane-alert-gov.csv` and `plane-alert-mil.csv`.'),
  ROUTES_URL: address.optional().describe('Replaces `https://vrs-standing-data.adsb.lol/routes.csv`.'),
};
