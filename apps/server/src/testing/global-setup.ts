import type { TestProject } from 'vitest/node';
import { migrate } from '../embedded/database/migrate.ts';
import { startThrowawayPostgres } from '../embedded/database/postgres.ts';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated database that each test server copies. */
    templateUrl: string;
  }
}

export default async function startTemplateDatabase(project: TestProject) {
  const postgres = await startThrowawayPostgres();
  await migrate(postgres.url);
  project.provide('templateUrl', postgres.url);
  return postgres.stop;
}
