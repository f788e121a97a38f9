import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { fillEveryFeature } from '../../testing/every-feature.ts';
import { documentedOperations } from '../../testing/operations.ts';
import { valuesOf } from '../../testing/schema-values.ts';
import { startTestServer } from '../../testing/server.ts';

const RUNS = Number(process.env.FUZZ_RUNS ?? 12);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

const server = await startTestServer({ settings: { DEMO: '1' } });
afterAll(server.stop);

const owner = await server.member({ role: 'admin' });
const { secrets } = await fillEveryFeature(server, owner);

/** A few ids from every table that has them, most of them the owner's. */
async function existingIds() {
  const { rows: tables } = await sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'id' and data_type = 'uuid' order by 1`.execute(
    server.db,
  );
  const ids = [];
  for (const { tableName } of tables) {
    const { rows } = await sql`select id from ${sql.table(tableName)} order by ctid limit 2`.execute(
      server.db,
    );
    ids.push(...rows.map(({ id }) => id));
  }
  return ids;
}

const known = {
  ids: await existingIds(),
  words: ['FRA', 'MUC', 'D-ABYT', 'A388', 'DLH', 'LH400', '07:00', 'Ozelot'],
};
const operations = await documentedOperations(server.url);
const isForStaff = ({ access }) => access === 'moderator' || access === 'admin';

async function faultsOf({ call }, token, requests) {
  const faults = [];
  for (const values of requests) {
    // So that the limits, which have a test of their own, let every request reach its handler.
    await server.db.deleteFrom('private.rateCounters').execute();
    const response = await call(values, token);
    const answer = await response.text();
    const leaked = secrets.filter((secret) => answer.includes(secret));
    if (response.status === 500 || leaked.length > 0)
      faults.push({ status: response.status, leaked, values });
  }
  return faults.slice(0, 2);
}

const sample = ({ schema }, spoil) =>
  fc.sample(valuesOf(schema, known, spoil), { numRuns: RUNS, seed: SEED });

/** Each id in the path, whatever its table. */
const withEveryId = (values) =>
  'id' in values.path ? known.ids.map((id) => ({ ...values, path: { ...values.path, id } })) : [];

// The staff's operations come last, as they may remove what the others are tried on.
test.each(operations.toSorted((a, b) => isForStaff(a) - isForStaff(b)))(
  "$name neither fails nor leaks on edge values, wrong types or another member's ids",
  async (operation) => {
    const { token } = await server.member({ role: isForStaff(operation) ? 'admin' : 'user' });
    const [allowed, spoiled] = [await sample(operation, false), await sample(operation, true)];
    const foreign = isForStaff(operation) ? [] : withEveryId(allowed[0]);
    expect(await faultsOf(operation, token, [...foreign, ...allowed, ...spoiled])).toEqual([]);
  },
);
