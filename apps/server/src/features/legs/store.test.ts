import type { Leg } from '@spotter/domain/legs/leg';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { selectLegs, storeLegs } from './index.ts';

const { db, stop } = await startTestServer();
afterAll(stop);
beforeEach(() => db.deleteFrom('legs').execute());

const leg = (parts: Partial<Leg> = {}): Leg => ({
  registration: 'D-AIXL',
  typeIcao: 'A359',
  callsign: 'DLH4AB',
  flightNo: null,
  from: 'MUC',
  to: 'FRA',
  takeOff: '2027-02-06T08:00:00.000Z',
  landing: null,
  takeOffRunway: '26L',
  landingRunway: null,
  ...parts,
});
const stored = () => selectLegs(db).orderBy('firstAt').execute();

test('a landing completes its leg, also at another airport than the route named', async () => {
  const landed = leg({ to: 'STR', landing: '2027-02-06T08:50:00.000Z', landingRunway: '25' });
  await storeLegs(db, [leg()]);
  await storeLegs(db, [landed]);
  await storeLegs(db, [leg({ takeOff: '2027-02-06T07:48:00.000Z', flightNo: 'LH99' }), landed]);
  await storeLegs(db, [leg({ takeOff: null, landing: '2027-02-06T08:55:00.000Z', flightNo: 'LH99' })]);
  expect(await stored()).toEqual([{ ...landed, flightNo: 'LH99' }]);
});

test('private aircraft are not kept, but a state’s business jet is', async () => {
  await db
    .insertInto('aircraft')
    .values([
      { registration: 'P4-MES', owner: 'private' },
      { registration: '14+05', owner: 'state' },
    ])
    .execute();
  const kept = await storeLegs(db, [
    leg({ registration: 'P4-MES', typeIcao: 'B763' }),
    leg({ registration: 'D-EABC', typeIcao: 'C172', callsign: 'DEABC' }),
    leg({ registration: 'N123AB', typeIcao: 'B737', callsign: 'N123AB' }),
    leg({ registration: 'CS-GLA', typeIcao: 'GLEX', callsign: 'NJE12A' }),
    leg({ registration: '14+05', typeIcao: 'GLEX', callsign: 'GAF612' }),
  ]);
  expect(kept).toBe(1);
  expect(await stored()).toMatchObject([{ registration: '14+05' }]);
});
