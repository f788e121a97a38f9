import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { systemClock, type Clock } from '../clock.ts';
import type { Settings } from '../settings/index.ts';
import { columnNames } from './column-names.ts';
import { connectionOf, type Connection } from './connection.ts';
import type { Statement } from './prepared.ts';
import { sharedConnections } from './shared-connections.ts';
import type { DB } from './tables.generated.ts';

/** The pool or a transaction. */
export type Db = Kysely<DB>;

export interface Database {
  db: Db;
  /** Runs short statements as one transaction that takes one round trip, and gives the rows of each. */
  inOneTrip<Rows extends unknown[]>(
    caller: string,
    ...statements: { [Place in keyof Rows]: Statement<Rows[Place]> }
  ): Promise<{ [Place in keyof Rows]: Rows[Place][] }>;
}

const SHARE_FOR_ONE_TRIPS = 0.4;

const { builtins } = pg.types;
const UTC_INSTANT = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?\+00$/;
const parseInstant = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date | number;

// Rows have the shapes that JSON has, so that they can go out as they are.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => {
  // Several times faster than a trip through `Date`, which a long list of flights would notice.
  const utc = UTC_INSTANT.exec(text);
  if (utc) return `${utc[1]}T${utc[2]}.${(utc[3] ?? '').padEnd(3, '0')}Z`;
  const instant = parseInstant(text);
  return instant instanceof Date ? instant.toISOString() : text;
});
types.setTypeParser(builtins.TIMESTAMP, (text) => text.replace(' ', 'T'));
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function connect(settings: Settings, clock: Clock, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    types,
    pipeline: true,
  });
  // Without listeners, a restart of Postgres would end the process. The running query rejects by itself.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));

  const connections = new WeakMap<pg.PoolClient, Connection>();
  async function reserve() {
    const client = await pool.connect();
    try {
      const connection = connections.get(client) ?? (await connectionOf(client));
      connections.set(client, connection);
      return connection;
    } catch (error) {
      client.release(true);
      throw error;
    }
  }

  const tellTime = () =>
    CompiledQuery.raw("select set_config('app.now', $1, false)", [clock.now().toISOString()]);
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({
      pool: { connect: reserve, end: () => pool.end(), options: pool.options },
      onReserveConnection:
        clock === systemClock
          ? undefined
          : async (connection) => void (await connection.executeQuery(tellTime())),
    }),
    plugins: [columnNames],
  });

  const transact = sharedConnections(reserve, Math.ceil(settings.DATABASE_POOL_SIZE * SHARE_FOR_ONE_TRIPS));
  async function inOneTrip(caller: string, ...statements: Statement<unknown>[]) {
    const queries = statements.map((statement) => statement.compile(db));
    return clock === systemClock
      ? transact(caller, queries)
      : (await transact(caller, [tellTime(), ...queries])).slice(1);
  }
  return { db, inOneTrip } as Database;
}
