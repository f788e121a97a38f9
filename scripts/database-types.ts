import { join } from 'node:path';
import { generate, PostgresDialect } from 'kysely-codegen';
import { migrate } from '../apps/server/src/embedded/database/migrate.ts';
import { startThrowawayPostgres } from '../apps/server/src/embedded/database/postgres.ts';

const postgres = await startThrowawayPostgres();
await migrate(postgres.url);

const dialect = new PostgresDialect();
const db = await dialect.introspector.connect({ connectionString: postgres.url, dialect });
await generate({
  db,
  dialect,
  camelCase: true,
  includePattern: '{public,private}.*',
  outFile: join(import.meta.dirname, '../apps/server/src/core/database/tables.generated.ts'),
  // As the parsers in connect.ts return them.
  typeMapping: {
    timestamptz: 'string',
    timestamp: 'string',
    date: 'string',
    int8: 'number',
    numeric: 'number',
  },
  verify: process.argv.includes('--verify'),
});
await db.destroy();
await postgres.stop();
