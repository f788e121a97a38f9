import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { startFlightVendor } from '../../../testing/flights.ts';
import { startTestServer } from '../../../testing/server.ts';
import { fakeReceiver, flying } from '../../../testing/sky.ts';

const LIST = '$ICAO,$Registration,$Operator,$Type,$ICAO Type,#CMPG,$Tag 1,$#Tag 2,$#Tag 3,Category,$#Link\n';
const AIRFRAMES =
  '\ufeffICAO,Registration,ModelICAO,Manufacturer,Model,ManufacturerAndModel,IsPrivateOperator,Operator,AirlineCode\n';
const FILES = {
  '/plane-alert-gov.csv': `${LIST}AAAAA1,9K-GBB,Gov of Kuwait,Airbus,A345\nAAAAA2,P4-XYZ,Jane Roe,Boeing,B763`,
  '/plane-alert-mil.csv': `${LIST}AAAAA3,1001,Polish Air Force,Casa,C295\nAAAAA4,1001,USAF,Lockheed,C130`,
  '/data.zip': zipSync({
    'standing-data-main/aircraft/schema-01/3/3C/3C0.csv': strToU8(
      `${AIRFRAMES}3C0001,D-AIZZ,A320,,,,0,Lufthansa,DLH`,
    ),
    'standing-data-main/aircraft/schema-01/3/3D/3D0.csv': strToU8(
      `${AIRFRAMES}3D0001,D-EXYZ,C172,,,,1,Private,`,
    ),
    'standing-data-main/airlines/schema-01/airlines.csv': strToU8('Code,Name'),
  }),
};

test('the airframe and state tables load by themselves, and name what a receiver hears', async () => {
  using vendor = await startFlightVendor(({ pathname }) => new Response(FILES[pathname]));
  const { aircraft, service } = fakeReceiver();
  const settings = { AIRFRAMES_URL: `${vendor.url}/data.zip`, STATE_AIRCRAFT_URL: vendor.url };
  await using server = await startTestServer({ settings, services: [service] });
  await server.runScheduled('alerts.check');
  const listed = await server.db
    .selectFrom('aircraft')
    .select(['registration', 'icao24', 'owner'])
    .where('icao24', 'is not', null)
    .orderBy('icao24')
    .execute();
  expect(listed).toEqual([
    { registration: 'D-AIZZ', icao24: '3c0001', owner: null },
    { registration: 'D-EXYZ', icao24: '3d0001', owner: 'private' },
    { registration: '9K-GBB', icao24: 'aaaaa1', owner: 'state' },
  ]);

  aircraft.push(flying({ hex: 'aaaaa4' }, 'MAD', 'RMS', '11:09'));
  server.clock.advance({ minutes: 1 });
  await server.runScheduled('alerts.check');
  expect(await server.db.selectFrom('sightings').selectAll().execute()).toMatchObject([
    { registration: '1001', typeIcao: 'C130', airport: 'RMS', certainty: 'likely' },
  ]);
  expect(vendor.requests).toHaveLength(3);
});
