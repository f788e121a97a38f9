import { CompiledQuery, type Kysely, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { columnNames } from './column-names.ts';
import { statementNames, type Statement } from './prepared.ts';
import type { DB } from './tables.generated.ts';

type Query = Pick<CompiledQuery, 'sql' | 'parameters'>;

const BEGIN: Query = { sql: 'begin', parameters: [] };
const COMMIT: Query = { sql: 'commit', parameters: [] };
/** Kysely waits for each answer before it sends on, so a whole transaction passes through it as one query's values. */
const WHOLE_TRANSACTION = 'whole transaction';

/** Runs the statements as one transaction that takes one round trip, and gives the rows of each. */
export async function inOneTrip<Rows extends unknown[]>(
  db: Kysely<DB>,
  ...statements: { [Place in keyof Rows]: Statement<Rows[Place]> }
) {
  const queries = statements.map((statement) => statement.compile(db));
  const { rows } = await db.executeQuery(CompiledQuery.raw(WHOLE_TRANSACTION, queries));
  return rows as { [Place in keyof Rows]: Rows[Place][] };
}

/** A pooler gives its clients a made-up process id, and may run each transaction on another connection. */
async function isDirect(client: pg.Client & { processID?: number }) {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  return rows[0]?.pid === client.processID;
}

/** What Kysely sends its statements to. On a direct connection it saves round trips and planning. */
export async function connectionOf(pooled: pg.PoolClient) {
  const client = pooled as unknown as pg.Client;
  const direct = await isDirect(client);
  columnNames.renameOn(client);
  let mustBegin = false;

  /** In one packet, because a write to the socket costs more than a small statement does. */
  function sendAtOnce(queries: Query[]) {
    client.connection.stream.cork();
    const results = queries.map(({ sql: text, parameters }) => {
      const [name, values] = [statementNames.get(text), parameters as unknown[]];
      return name ? client.query({ name, text, values }) : client.query(text, values);
    });
    client.connection.stream.uncork();
    return Promise.all(results);
  }

  /** Supavisor cannot be trusted with pipelined statements: github.com/supabase/supavisor/issues/1061 */
  async function sendInTurn(queries: Query[]) {
    const results = [];
    try {
      for (const { sql, parameters } of queries)
        results.push(await client.query(sql, parameters as unknown[]));
    } catch (error) {
      if (queries.at(-1) === COMMIT) await client.query('rollback');
      throw error;
    }
    return results;
  }

  const send = direct ? sendAtOnce : sendInTurn;

  async function query(sql: string, parameters: unknown[]) {
    if (sql === WHOLE_TRANSACTION) {
      const results = await send([BEGIN, ...(parameters as Query[]), COMMIT]);
      return { rows: results.slice(1, -1).map(({ rows }) => rows) };
    }
    const queries = mustBegin ? [BEGIN, { sql, parameters }] : [{ sql, parameters }];
    mustBegin = sql === BEGIN.sql;
    return mustBegin ? { rows: [] } : (await send(queries)).at(-1);
  }
  return { query, release: (discard?: boolean) => pooled.release(discard) } as unknown as PostgresPoolClient;
}
