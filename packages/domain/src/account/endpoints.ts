import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, byId, id, instant, optionalText, requiredText } from '../api/schemas.ts';
import { language, memberSummary, role } from './member.ts';

export const profileChange = z
  .object({
    displayName: requiredText(50),
    bio: optionalText(300),
    homeAirport: airportCode.nullable(),
    avatarId: id.nullable(),
    language,
    timeZone: z.string().max(64),
    isPublic: z.boolean(),
  })
  .partial();

export const profile = memberSummary.extend({
  bio: z.string(),
  homeAirport: airportCode.nullable(),
  role,
  createdAt: instant,
});

export const me = profile.extend({
  language,
  timeZone: z.string(),
  /** Anyone can see the member's name, bio and photos, without signing in. */
  isPublic: z.boolean(),
  premium: z.boolean(),
  premiumUntil: instant.nullable(),
  termsAcceptedAt: instant.nullable(),
  suspendedAt: instant.nullable(),
  deletionRequestedAt: instant.nullable(),
});

const signedInDevice = z.object({
  id,
  /** Null for the phone app. */
  browser: z.string().nullable(),
  system: z.string().nullable(),
  signedInAt: instant,
  lastUsedAt: instant,
  current: z.boolean(),
});

export type SignedInDevice = z.infer<typeof signedInDevice>;
export type Profile = z.infer<typeof profile>;
export type Me = z.infer<typeof me>;

export const accountEndpoints = {
  'GET /me': { summary: 'The signed-in member', access: 'account', response: me },
  'PATCH /me': { summary: 'Change the own profile', access: 'member', body: profileChange, response: me },
  'PUT /me/terms': {
    summary: 'Accept the terms and confirm an age of at least 16',
    access: 'account',
    response: me,
  },
  'GET /me/sessions': {
    summary: 'The signed-in devices, the calling one first',
    access: 'account',
    response: z.array(signedInDevice),
  },
  'DELETE /me/sessions/:id': { summary: 'Sign a device out, at once', access: 'account', params: byId },
  'DELETE /me/sessions': { summary: 'Sign all other devices out', access: 'account' },
  'GET /members/:id': { summary: "A member's profile", access: 'member', params: byId, response: profile },
} satisfies Endpoints;
