import { z } from 'zod';
import { id } from '../api/schemas.ts';

export const role = z.enum(['user', 'mod', 'admin']);
export const language = z.enum(['de', 'en']);

/** How a member appears beside what they wrote. */
export const memberSummary = z.object({ id, displayName: z.string(), avatarUrl: z.string().nullable() });

export type Role = z.infer<typeof role>;
export type Language = z.infer<typeof language>;
export type MemberSummary = z.infer<typeof memberSummary>;

export const canModerate = (given: Role) => given !== 'user';
