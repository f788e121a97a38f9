import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { prepared } from './prepared.ts';

// Two of the five are shared.
const server = await startTestServer({ settings: { DATABASE_POOL_SIZE: '5' } });
afterAll(server.stop);
const { inOneTrip } = server.context;

const passGate = prepared(() => sql`select pg_advisory_xact_lock_shared($1), pg_backend_pid() as pid`);

/** Statements that pass this gate wait until it is opened. */
async function closeGate(gate) {
  const keeper = await server.db.startTransaction().execute();
  await sql`select pg_advisory_xact_lock(${gate})`.execute(keeper);
  const waiting = sql`select from pg_locks where locktype = 'advisory' and objid = ${gate} and not granted`;
  return {
    holds: (count) =>
      vi.waitFor(async () => expect((await waiting.execute(keeper)).rows).toHaveLength(count), 30_000),
    open: () => keeper.rollback().execute(),
  };
}

test('statements in one trip are one transaction, at the time of the injected clock', async () => {
  await sql`create table private.trips (value integer)`.execute(server.db);
  const add = prepared(() => sql`insert into private.trips values ($1) returning private.now() as at`);
  await expect(inOneTrip('lena', add(1), add('many'))).rejects.toThrow('invalid input syntax');
  server.clock.advance({ hours: 1 });
  const at = server.clock.now().toISOString();
  expect(await inOneTrip('lena', add(2), add(3))).toEqual([[{ at }], [{ at }]]);
  expect((await sql`select * from private.trips`.execute(server.db)).rows).toEqual([
    { value: 2 },
    { value: 3 },
  ]);
});

test("callers who share a connection get neither each other's identity nor each other's failure", async () => {
  const become = prepared(
    () => sql`select current_user as was, coalesce(current_setting('app.caller', true), '') as after,
      set_config('app.caller', $1, true), set_config('role', 'authenticated', true)`,
  );
  const whoAmI = prepared(() => sql`select current_setting('app.caller') as caller, 1 / $1::integer`);
  const gate = await closeGate(1);
  const first = ['lena', 'jonas'].map((caller) => inOneTrip(caller, passGate(1)));
  await gate.holds(2);

  const callers = Array.from({ length: 30 }, (_, index) => ({
    caller: `member ${index}`,
    fails: index % 3 === 0,
  }));
  const trips = Promise.allSettled(
    callers.map(({ caller, fails }) => inOneTrip(caller, passGate(1), become(caller), whoAmI(fails ? 0 : 1))),
  );
  await gate.open();

  const pid = expect.toBeOneOf((await Promise.all(first)).map(([[{ pid }]]) => pid));
  expect(await trips).toMatchObject(
    callers.map(({ caller, fails }) =>
      fails
        ? { reason: { message: 'division by zero' } }
        : { value: [[{ pid }], [{ was: 'postgres', after: '' }], [{ caller }]] },
    ),
  );
});

test("one caller's slow statements hold up nobody else", async () => {
  const gate = await closeGate(2);
  const slow = [inOneTrip('lena', passGate(2))];
  await gate.holds(1);
  slow.push(inOneTrip('lena', passGate(2)), inOneTrip('lena', passGate(2)));

  for (const caller of ['jonas', 'mia', 'emil']) await inOneTrip(caller, passGate(3));
  await gate.holds(1);
  await gate.open();
  expect(await Promise.all(slow)).toHaveLength(3);
});

test('a shared connection that is lost fails those who wait on it, and no later caller', async () => {
  const gate = await closeGate(4);
  const lost = [inOneTrip('lena', passGate(4)).catch(() => 'failed')];
  await gate.holds(1);
  lost.push(inOneTrip('lena', passGate(4)).catch(() => 'failed'));
  await sql`select pg_terminate_backend(pid) from pg_locks where objid = 4 and not granted`.execute(
    server.db,
  );

  expect(await Promise.all(lost)).toEqual(['failed', 'failed']);
  await gate.open();
  expect(await inOneTrip('lena', passGate(4))).toHaveLength(1);
});
