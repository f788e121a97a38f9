import { z } from 'zod';

// A browser names the address that the server posts to, so only the browser makers' services are accepted.
const PUSH_SERVICE =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|web\.push\.apple\.com|[a-z0-9-]+\.notify\.windows\.com)\/[!-~]+$/;

export const pushDevice = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('web'),
    address: z.string().max(2000).regex(PUSH_SERVICE, 'This is not the address of a known push service.'),
    keys: z.object({
      p256dh: z.string().regex(/^[\w-]{87}=?$/),
      auth: z.string().regex(/^[\w-]{22}={0,2}$/),
    }),
  }),
  z.object({
    kind: z.literal('expo'),
    address: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}]$/),
    platform: z.enum(['ios', 'android']).optional(),
  }),
  // MoEngage keeps the member's phones itself, under the member's id.
  z.object({ kind: z.literal('moengage') }),
]);

export type PushDevice = z.infer<typeof pushDevice>;
