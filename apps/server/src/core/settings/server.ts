import { z } from 'zod';

const secret = z.string().min(32);

export const serverSettings = {
  PORT: z.coerce.number().int().min(0).max(65535).default(3000).describe('The port to listen on.'),
  HOST: z.string().default('127.0.0.1').describe('The address to listen on.'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional()
    .describe('Where members reach the web app. Without it, `http://localhost:PORT`.'),
  CONTACT: z
    .string()
    .regex(/^[!-'*-~]{3,200}$/, 'Give a mail or web address')
    .optional()
    .describe('A mail or web address, named to free services in the user agent. Without it, `PUBLIC_URL`.'),
  TRUSTED_PROXIES: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('How many proxies in front of the server append to `X-Forwarded-For`.'),
  DATA_DIR: z
    .string()
    .default('.data')
    .describe('Holds the database, media and generated secrets, in `community/` and `demo/`.'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .describe(
      'PostgreSQL 15 or later, over TLS unless it is on loopback. Without it, the server starts its own in `DATA_DIR`.',
    ),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10).describe('Connections per process.'),
  SUPABASE_URL: z.url().optional().describe('A hosted Supabase project, for Auth and Realtime.'),
  SUPABASE_PUBLISHABLE_KEY: z.string().optional().describe("That project's publishable key."),
  JWT_SECRET: secret.optional().describe('Signs the tokens of the embedded Auth. Generated at first start.'),
  SIGNING_SECRET: secret.describe('Signs media links. Generated at first start.'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('How much is logged.'),
  OFFLINE: z.stringbool().default(false).describe('Turns off map tiles and keyless outside sources.'),
  DEMO: z.stringbool().default(false).describe('Set by `npm start`: demo accounts and simulated flights.'),
};
