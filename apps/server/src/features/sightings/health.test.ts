import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { claimTurn, recordHealth } from './health.ts';

test('a pause that a source got while the clock was ahead ends when the clock is put back', async () => {
  await using server = await startTestServer();
  const [now, tomorrow] = [new Date('2027-02-06T11:00:00Z'), new Date('2027-02-07T11:00:00Z')];
  const reading = { source: { name: 'test', kind: 'live' }, rows: [], problems: [], succeeded: true };
  await recordHealth(server.db, { ...reading, pausedUntil: tomorrow }, now);
  expect(await claimTurn(server.db, 'test', now)).toBe(false);
  await recordHealth(server.db, { ...reading, pausedUntil: tomorrow }, tomorrow);
  expect(await claimTurn(server.db, 'test', now)).toBe(true);
});
