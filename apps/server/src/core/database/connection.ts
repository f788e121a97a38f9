import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { statementNames } from './prepared.ts';

/** A pooler gives its clients a made-up process id, and may run each transaction on another connection. */
async function isDirect(client: pg.PoolClient & { processID?: number }) {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  return rows[0]?.pid === client.processID;
}

/** What Kysely sends its statements to. It saves a round trip in each transaction, and planning where that is safe. */
export async function connectionOf(client: pg.PoolClient) {
  const keepsPlans = await isDirect(client);
  const { stream } = (client as unknown as pg.Client).connection;
  let mustBegin = false;

  async function query(text: string, values: unknown[]) {
    if (text === 'begin') {
      mustBegin = true;
      return { command: 'BEGIN', rows: [] };
    }
    // Corked, `begin` leaves in one packet with the statement that follows it.
    stream.cork();
    const begun = mustBegin && client.query('begin');
    const result = client.query({ text, values, name: keepsPlans ? statementNames.get(text) : undefined });
    stream.uncork();
    mustBegin = false;
    return (await Promise.all([begun, result]))[1];
  }
  return { query, release: (discard?: boolean) => client.release(discard) } as unknown as PostgresPoolClient;
}
