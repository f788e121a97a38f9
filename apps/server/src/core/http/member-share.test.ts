import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

test("one member's slow requests leave connections for the others", async () => {
  await using server = await startTestServer();
  const [lena, jonas] = await server.members(2);
  const blocker = await server.db.startTransaction().execute();
  await sql`lock table log_totals`.execute(blocker);
  const slow = Promise.allSettled(Array.from({ length: 30 }, () => lena.api('GET /logbook/totals')));
  const waiting = sql`select from pg_locks where relation = 'log_totals'::regclass and not granted`;
  await vi.waitFor(async () => expect((await waiting.execute(blocker)).rows.length).toBeGreaterThan(2), 5000);

  const answer = await jonas.api('GET /me').catch((error) => error);
  await blocker.rollback().execute();
  expect(answer).toMatchObject({ id: jonas.id });
  expect(new Set((await slow).map(({ status }) => status))).toEqual(new Set(['fulfilled']));
});
