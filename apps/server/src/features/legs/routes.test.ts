import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { storeLegs } from './index.ts';

const server = await startTestServer();
afterAll(server.stop);

const at = (clock: string) => `2026-06-13T${clock}:00.000Z`;
const leg = (registration: string, route: string, takeOff: string, landing: string) => ({
  registration,
  typeIcao: 'A320',
  callsign: 'DLH4AB',
  flightNo: null,
  from: route.slice(0, 3),
  to: route.slice(4),
  takeOff: at(takeOff),
  landing: at(landing),
  takeOffRunway: null,
  landingRunway: '25L',
});

test("an airport's observed landings and take-offs are paged by time, also months later", async () => {
  await server.db.insertInto('aircraft').values({ registration: 'D-AXAA', airline: 'DLH' }).execute();
  await storeLegs(server.db, [
    leg('D-AXAA', 'MUC-FRA', '07:30', '08:20'),
    leg('D-AXAB', 'FRA-FRA', '08:10', '09:30'),
    leg('D-AXAC', 'FRA-MUC', '07:50', '08:40'),
    leg('D-AXAD', 'MUC-HAM', '08:30', '09:30'),
  ]);
  const request = { params: { airport: 'FRA' }, query: { from: at('08:00'), to: at('10:00'), limit: 2 } };
  const { api } = await server.member();
  const first = await api('GET /airports/:airport/observed', request);
  const rest = await api('GET /airports/:airport/observed', {
    ...request,
    query: { ...request.query, cursor: first.nextCursor },
  });
  expect([...first.items, ...rest.items]).toMatchObject([
    { registration: 'D-AXAB', direction: 'dep', at: at('08:10'), runway: null },
    { registration: 'D-AXAA', direction: 'arr', at: at('08:20'), runway: '25L', airlineIcao: 'DLH' },
    { registration: 'D-AXAB', direction: 'arr', at: at('09:30') },
  ]);
  await expect(server.signedOut.api('GET /airports/:airport/observed', request)).rejects.toMatchObject({
    code: 'unauthorized',
  });
});
