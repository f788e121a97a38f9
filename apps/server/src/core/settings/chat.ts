import { z } from 'zod';

const optional = (purpose: string) => z.string().optional().describe(purpose);

export const chatSettings = {
  TWILIO_SERVICE_SID: optional('A Conversations service, which then delivers chat in place of Realtime.'),
  TWILIO_ACCOUNT_SID: optional('Needed with the service.'),
  TWILIO_KEY_SID: optional("Needed with the service: an API key of the service's region."),
  TWILIO_KEY_SECRET: optional("Needed with the service: that key's secret."),
  TWILIO_REGION: z.enum(['us1', 'ie1']).default('ie1').describe('Where the service was made.'),
  TWILIO_URL: z.url().optional().describe("Replaces the region's address."),
  GIPHY_KEY: optional('Turns on the GIF search. Apps call GIPHY with it, so it is public.'),
};
