import { z } from 'zod';

export const pushSettings = {
  EXPO_PUSH_URL: z.url().default('https://exp.host').describe("Expo's push service."),
  EXPO_ACCESS_TOKEN: z.string().optional().describe('Needed if the Expo project has enhanced push security.'),
  MOENGAGE_WORKSPACE_ID: z.string().optional().describe('Turns MoEngage on, together with its two keys.'),
  MOENGAGE_PUSH_KEY: z.string().optional().describe("The key of MoEngage's Push API."),
  MOENGAGE_DATA_KEY: z.string().optional().describe("The key of MoEngage's Data API, for erasing members."),
  MOENGAGE_PUSH_URL: z
    .url()
    .default('https://pushapi-02.moengage.com')
    .describe("The Push API in the workspace's data centre."),
  MOENGAGE_API_URL: z
    .url()
    .default('https://api-02.moengage.com')
    .describe("The Data API in the workspace's data centre."),
};
