import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { documentedOperations } from '../../testing/operations.ts';
import { valuesOf } from '../../testing/schema-values.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const operations = await documentedOperations(server.url);
const known = { ids: [randomUUID()], words: ['FRA', 'D-ABYT'] };
const then = '2027-02-01T00:00:00Z';

/** The error code that each kind of caller must get, by the declared access. Elsewhere they are let in. */
const CALLERS = {
  stranger: [{}, { moderator: 'forbidden', admin: 'forbidden' }],
  moderator: [{ role: 'mod' }, { admin: 'forbidden' }],
  'suspended admin': [
    { role: 'admin', suspendedAt: then },
    { member: 'suspended', moderator: 'suspended', admin: 'suspended' },
  ],
  'leaving member': [
    { deletionRequestedAt: then },
    { member: 'deletion_pending', moderator: 'deletion_pending', admin: 'deletion_pending' },
  ],
};

async function codeOf({ schema, call }, token) {
  const [values] = await fc.sample(valuesOf(schema, known, false), { numRuns: 1, seed: 1 });
  const response = await call(values, token);
  return response.status < 400 ? undefined : (await response.json()).error.code;
}

test('only these operations are public', () => {
  expect(
    operations
      .filter(({ access }) => access === 'public')
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /commons-photos/{id}/{size}',
    'GET /files/{token}/{name}',
    'GET /health',
    'GET /legal/{page}',
    'GET /originals/{token}',
    'POST /crashes',
    'POST /receivers/push',
    'POST /webhooks/nami',
  ]);
});

test.each(operations.filter(({ access }) => access !== 'public'))(
  '$name admits only: $access',
  async (operation) => {
    expect(await codeOf(operation)).toBe('unauthorized');
    for (const [caller, [traits, refusals]] of Object.entries(CALLERS)) {
      const code = await codeOf(operation, (await server.member(traits)).token);
      if (refusals[operation.access]) expect(code, caller).toBe(refusals[operation.access]);
      else expect(['unauthorized', 'suspended', 'deletion_pending', 'internal'], caller).not.toContain(code);
    }
  },
);
