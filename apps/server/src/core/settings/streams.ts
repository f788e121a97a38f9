import { z } from 'zod';

export const streamSettings = {
  YOUTUBE_API_KEY: z
    .string()
    .optional()
    .describe('Lets YouTube set the state of streams. Without it, an admin does.'),
  YOUTUBE_CHANNEL_ID: z
    .string()
    .optional()
    .describe("With the key, adds this channel's streams to the schedule."),
  YOUTUBE_URL: z.url().default('https://youtube.googleapis.com').describe("The YouTube Data API's address."),
};
