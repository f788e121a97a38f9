import releases from '../../supabase/releases.json' with { type: 'json' };

export { releases };

/** The SHA-256 of each migration that a release has shipped, by file name. */
export const releasedMigrations = new Map<string, string>(
  releases.flatMap(({ migrations }) => Object.entries(migrations)),
);
