import { sql } from 'kysely';

/** Policies still show such a row to its author and to moderators. Lists leave it out, and pages mark it. */
export const isWithheld = sql<boolean>`(moderation in ('hidden', 'removed'))`;
