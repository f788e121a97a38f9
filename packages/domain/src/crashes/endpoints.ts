import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { instant } from '../api/schemas.ts';
import { ERROR_NAME, FRAME, MAX_FRAMES, WORDS } from './describe.ts';

const crashReport = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  build: z.string().regex(/^[\w.-]{1,64}$/),
  /** The route's pattern, such as `post/[id]`. */
  screen: z.string().regex(/^[a-zA-Z/()[\]+-]{0,80}$/),
  /** It has ended the app or taken a screen down. */
  fatal: z.boolean(),
  name: z.string().regex(ERROR_NAME),
  message: z.string().regex(new RegExp(`${WORDS.source}$`)),
  frames: z.array(z.string().regex(FRAME)).max(MAX_FRAMES),
});

const crash = crashReport.extend({ id: z.string(), count: z.number(), firstAt: instant, lastAt: instant });

export const crashEndpoints = {
  'POST /crashes': {
    summary: 'Report an error of the app. Nothing about the sender is kept.',
    access: 'public',
    body: crashReport,
    limit: { count: 30, seconds: 3600 },
  },
  'GET /admin/crashes': {
    summary: 'The errors that apps have reported in the last 30 days, latest first',
    access: 'admin',
    response: z.array(crash),
  },
} satisfies Endpoints;

export type CrashReport = z.infer<typeof crashReport>;
export type Crash = z.infer<typeof crash>;
