import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { connectionOf } from './connection.ts';
import { prepared } from './prepared.ts';

const server = await startTestServer();
afterAll(server.stop);

test('a transaction holds its first statement, and leaves the next user of the connection outside it', async () => {
  await sql`create table private.numbers (value integer)`.execute(server.db);
  await server.db.connection().execute(async (db) => {
    const failing = db.transaction().execute(async (tx) => {
      await sql`insert into private.numbers values (1)`.execute(tx);
      throw new Error('Undo it');
    });
    await expect(failing).rejects.toThrow('Undo it');
    await db.transaction().execute(async () => {});
    await sql`insert into private.numbers values (2)`.execute(db);
    expect((await sql`select * from private.numbers`.execute(server.db)).rows).toEqual([{ value: 2 }]);
  });
});

test('a prepared statement is kept on a direct connection, and survives a refused value', async () => {
  const double = prepared(() => sql`select $1::integer * 2 as twice_as_much`);
  await server.db.connection().execute(async (db) => {
    await expect(double('many').execute(db)).rejects.toThrow('invalid input syntax');
    expect([await double(2).execute(db), await double(3).execute(db)]).toEqual([
      [{ twiceAsMuch: 4 }],
      [{ twiceAsMuch: 6 }],
    ]);
    const kept = await sql`select from pg_prepared_statements where statement like '%twice_as_much'`.execute(
      db,
    );
    expect(kept.rows).toHaveLength(1);
  });
});

test.each(['UTC', 'Europe/Berlin'])('instants come as ISO strings from a session in %s', async (zone) => {
  const instants = ['2027-02-06T11:00:00Z', '2027-07-06T23:59:59.5Z', '2027-02-06T11:00:00.012999Z'];
  const { rows } = await server.db.transaction().execute(async (tx) => {
    await sql`select set_config('timezone', ${zone}, true)`.execute(tx);
    return sql`select unnest(${instants}::timestamptz[]) as at`.execute(tx);
  });
  expect(rows).toEqual(instants.map((instant) => ({ at: new Date(instant).toISOString() })));
});

test('through a pooler, each statement waits for the answer to the one before', async () => {
  const client = new pg.Client({ connectionString: server.context.settings.DATABASE_URL, pipeline: true });
  await client.connect();
  onTestFinished(() => client.end());
  // As a pooler does.
  client.processID = -1;
  const send = client.query.bind(client);
  let [open, most] = [0, 0];
  client.query = (...query) => {
    most = Math.max(most, ++open);
    return send(...query);
  };
  client.connection.prependListener('commandComplete', () => open--);
  client.connection.prependListener('errorMessage', () => open--);
  const connection = await connectionOf(Object.assign(client, { release() {} }));
  const db = new Kysely({ dialect: new PostgresDialect({ pool: { connect: async () => connection } }) });
  const number = prepared(() => sql`select $1::integer as value`);
  const transact = (...values) => connection.transact(values.map((value) => number(value).compile(db)));

  await db.transaction().execute((tx) => number(1).execute(tx));
  await expect(transact(1, 'many')).rejects.toThrow('invalid input syntax');
  expect(await transact(2, 3)).toEqual([[{ value: 2 }], [{ value: 3 }]]);
  expect(most).toBe(1);
});
