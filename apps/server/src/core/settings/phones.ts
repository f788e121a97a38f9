import { z } from 'zod';

export const phoneSettings = {
  APP_ID: z
    .string()
    .default('community.spotter.app')
    .describe('The bundle and package id of the phone apps.'),
  APPLE_TEAM_ID: z.string().optional().describe('Lets shared links open the iOS app.'),
  ANDROID_CERT_SHA256: z
    .string()
    .optional()
    .describe("Lets shared links open the Android app: its signing keys' fingerprints, separated by commas."),
};
