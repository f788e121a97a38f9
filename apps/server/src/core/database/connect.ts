import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { systemClock, type Clock } from '../clock.ts';
import type { Settings } from '../settings/index.ts';
import type { DB } from './tables.generated.ts';

/** The pool or a transaction. */
export type Db = Kysely<DB>;

const { builtins } = pg.types;
const parseInstant = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date | number;

// Rows have the shapes that JSON has, so that they can go out as they are.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => {
  const instant = parseInstant(text);
  return instant instanceof Date ? instant.toISOString() : text;
});
types.setTypeParser(builtins.TIMESTAMP, (text) => text.replace(' ', 'T'));
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function connect(settings: Settings, clock: Clock, log: Logger): Db {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    types,
  });
  // Without listeners, a restart of Postgres would end the process. The running query rejects by itself.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));

  const tellTime = () =>
    CompiledQuery.raw("select set_config('app.now', $1, false)", [clock.now().toISOString()]);
  return new Kysely<DB>({
    dialect: new PostgresDialect({
      pool,
      onReserveConnection:
        clock === systemClock
          ? undefined
          : async (connection) => void (await connection.executeQuery(tellTime())),
    }),
    plugins: [new CamelCasePlugin()],
  });
}
