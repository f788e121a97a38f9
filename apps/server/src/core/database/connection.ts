import { promisify } from 'node:util';
import type { CompiledQuery, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { columnNames } from './column-names.ts';
import { statementNames } from './prepared.ts';

export type Query = Pick<CompiledQuery, 'sql' | 'parameters'>;

export interface Connection extends PostgresPoolClient {
  /** Only then may a transaction be sent while another is under way. */
  isDirect: boolean;
  /** Runs a whole transaction, and gives the rows of each statement. */
  transact(queries: Query[]): Promise<unknown[][]>;
}

const BEGIN: Query = { sql: 'begin', parameters: [] };
const COMMIT: Query = { sql: 'commit', parameters: [] };

/** A pooler gives its clients a made-up process id, and may run each transaction on another connection. */
async function reachesPostgresItself(client: pg.Client & { processID?: number }) {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  return rows[0]?.pid === client.processID;
}

/** What Kysely sends its statements to. On a direct connection it saves round trips and planning. */
export async function connectionOf(pooled: pg.PoolClient) {
  const client = pooled as unknown as pg.Client;
  const isDirect = await reachesPostgresItself(client);
  columnNames.renameOn(client);
  let mustBegin = false;

  // V8 makes the callback of the driver's own promise in the old heap, from where it keeps each result alive.
  const ask: (query: pg.QueryConfig) => Promise<pg.QueryResult> = promisify(client.query.bind(client));
  const run = ({ sql: text, parameters }: Query) =>
    ask({ text, values: parameters as unknown[], name: isDirect ? statementNames.get(text) : undefined });

  /** In one packet, because a write to the socket costs more than a small statement does. */
  function sendAtOnce(queries: Query[]) {
    client.connection.stream.cork();
    const results = queries.map(run);
    client.connection.stream.uncork();
    return Promise.all(results);
  }

  /** Supavisor cannot be trusted with pipelined statements: github.com/supabase/supavisor/issues/1061 */
  async function sendInTurn(queries: Query[]) {
    const results = [];
    try {
      for (const query of queries) results.push(await run(query));
    } catch (error) {
      if (queries.at(-1) === COMMIT) await client.query('rollback');
      throw error;
    }
    return results;
  }

  const send = isDirect ? sendAtOnce : sendInTurn;

  async function query(sql: string, parameters: unknown[]) {
    const queries = mustBegin ? [BEGIN, { sql, parameters }] : [{ sql, parameters }];
    mustBegin = sql === BEGIN.sql;
    return mustBegin ? { rows: [] } : (await send(queries)).at(-1);
  }

  const transact = async (queries: Query[]) =>
    (await send([BEGIN, ...queries, COMMIT])).slice(1, -1).map(({ rows }) => rows);
  const release = (discard?: boolean) => pooled.release(discard);
  return { isDirect, query, transact, release } as unknown as Connection;
}
