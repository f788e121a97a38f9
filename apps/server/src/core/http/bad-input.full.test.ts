import { endpoints } from '@spotter/domain/api/catalog';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { jobs } from '../../jobs.ts';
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
  words: ['FRA', 'MUC', 'D-ABYT', 'A388', 'DLH', 'LH400', '07:00', '22:00', 'Ozelot'],
};
const operations = await documentedOperations(server.url);
const isForStaff = ({ access }) => access === 'moderator' || access === 'admin';

async function send({ call }, token, requests) {
  const answers = [];
  for (const values of requests) {
    // So that the limits, which have a test of their own, let every request reach its handler.
    await server.db.deleteFrom('private.rateCounters').execute();
    const response = await call(values, token);
    const text = await response.text();
    answers.push({
      status: response.status,
      leaked: secrets.filter((secret) => text.includes(secret)),
      values,
    });
  }
  return answers;
}

const spoiled = ({ schema }) => fc.sample(valuesOf(schema, known, true), { numRuns: RUNS, seed: SEED });

/** Values that also meet the rules which a JSON schema cannot state, and so get as far as the handler. */
async function accepted(operation, count) {
  const { params, query, body } = endpoints[operation.name.replace(/{(\w+)}/g, ':$1')];
  const asText = (values) =>
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value)]));
  const passes = (schema, value) => !schema || schema.safeParse(value).success;
  const isAccepted = (values) =>
    passes(params, asText(values.path)) && passes(query, asText(values.query)) && passes(body, values.body);
  const values = valuesOf(operation.schema, known, false);
  const found = [];
  for (let round = 0; round < 200 && found.length < count; round++)
    found.push(...(await fc.sample(values, { numRuns: 20, seed: SEED + round })).filter(isAccepted));
  expect(found.length, 'values that reach the handler').toBeGreaterThan(0);
  return found.slice(0, count);
}

/** Each id in the path, whatever its table. */
const withEveryId = (values) =>
  'id' in values.path ? known.ids.map((id) => ({ ...values, path: { ...values.path, id } })) : [];

const failures = (answers) => answers.filter(({ status }) => status === 500).slice(0, 2);

// The staff's operations come last, as they may remove what the others are tried on.
test.each(operations.toSorted((a, b) => isForStaff(a) - isForStaff(b)))(
  "$name neither fails nor leaks on edge values, wrong types or another member's ids",
  async (operation) => {
    const { token } = await server.member({ role: isForStaff(operation) ? 'admin' : 'user' });
    const valid = await accepted(operation, RUNS);
    const foreign = isForStaff(operation) ? [] : withEveryId(valid[0]);
    const answers = await send(operation, token, [...foreign, ...valid, ...(await spoiled(operation))]);
    expect(failures(answers)).toEqual([]);
    expect(answers.filter(({ leaked }) => leaked.length > 0).slice(0, 2)).toEqual([]);
  },
);

test('what those requests have stored breaks no job and no list', async () => {
  await server.runJobs();
  for (const { name, cron } of jobs) if (cron) await server.runScheduled(name);
  for (const operation of operations.filter(({ method }) => method === 'GET'))
    expect(
      failures(await send(operation, owner.token, await accepted(operation, 3))),
      operation.name,
    ).toEqual([]);
});
