import { randomUUID } from 'node:crypto';
import type { RuleInput } from '@spotter/domain/alerts/rule';
import type { FlightRecord } from '@spotter/domain/sightings/flight-record';
import { sql } from 'kysely';
import { fakeTimetable } from './flights.ts';
import { pushRecorder } from './push-recorder.ts';
import { startTestServer, type TestMember } from './server.ts';

/** D-ABCD landing in Frankfurt. `time` is a day of February 2027 and a time in UTC, such as "06T14:00". */
export const visit = (time: string, more: Partial<FlightRecord> = {}): FlightRecord => ({
  registration: 'D-ABCD',
  airlineIcao: 'DLH',
  type: 'A320',
  airport: 'FRA',
  direction: 'arr',
  scheduledAt: `2027-02-${time}:00Z`,
  ...more,
});

/** A rule for D-ABCD, unless told otherwise. */
export const save = (member: TestMember, more: Partial<RuleInput> = {}, id: string = randomUUID()) =>
  member.api('PUT /alerts/rules/:id', {
    params: { id },
    body: { kind: 'registration', value: 'dabcd', ...more },
  });

/** The newest bundle first. */
export const historyOf = async (member: TestMember) =>
  (await member.api('GET /alerts/history')).items.flatMap(({ alerts }) => alerts);

/** A server whose timetable a test writes and whose pushes it reads. `reset` starts afresh on the 6th at 11:00 UTC. */
export async function startWatching() {
  const timetable = fakeTimetable();
  const pushes = pushRecorder();
  const accept = pushes.answer;
  const server = await startTestServer({ services: [pushes.service, ...timetable.services] });

  async function scan(board?: Parameters<typeof timetable.show>[0]) {
    if (board) timetable.show(board);
    await server.runScheduled('sightings.scan');
  }

  return {
    server,
    pushes,
    scan,
    async scanAt(time: string, board?: Parameters<typeof scan>[0]) {
      server.clock.set(`2027-02-${time}:00Z`);
      await scan(board);
    },
    async reset() {
      await sql`
        delete from profiles; delete from sightings; delete from legs; delete from flight_source_health;
        update scan_state set highlights_chosen_at = null
      `.execute(server.db);
      server.clock.set('2027-02-06T11:00:00Z');
      pushes.answer = accept;
      pushes.take();
    },
  };
}
