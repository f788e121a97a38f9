import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readWords } from './read-words.ts';

const read = (path: string, words: string[] = [], takenAt: string | null = null) =>
  readWords({ path, words, takenAt }, '2027-01-05');

test.each([
  ['D-ABYT FRA 2024-05-17.jpg', 'D-ABYT', 'FRA', '2024-05-17'],
  ['20240517_EDDF_DABYT_0042.JPG', 'D-ABYT', 'FRA', '2024-05-17'],
  ['swiss-a343-hb-jmb-lszh-17.5.24.jpg', 'HB-JMB', 'ZRH', '2024-05-17'],
  ['OE_LPA Wien 3. März 2019.jpg', 'OE-LPA', 'VIE', '2019-03-03'],
  ['54+01 Wunstorf 09JUN18.jpg', '54+01', null, '2018-06-09'],
  ['Delta N801NW at Schiphol, May 3rd, 2022.jpg', 'N801NW', 'AMS', '2022-05-03'],
  ['G-XLEA01022020LHR.jpg', 'G-XLEA', 'LHR', '2020-02-01'],
  ['2015/08/30/München/9V-SWA/IMG_0001.jpg', '9V-SWA', 'MUC', '2015-08-30'],
  ['2019-06-01 EDDB/DSC_4711.jpg', null, 'SXF', '2019-06-01'],
  ['IMG-20260714-WA0007.jpg', null, null, '2026-07-14'],
  ['D-AIMB "München" FRA-JFK.jpg', 'D-AIMB', 'FRA', null],
  ['Air Berlin D-ABXA „Hamburg“.jpg', 'D-ABXA', null, null],
  ['KLM ANA SAS 737 MAX HDR.jpg', null, null, null],
  ['DANKE DELTA PHOTO EC-135 A7III LH400 EK-045.jpg', null, null, null],
  ['IMG_120524.jpg', null, null, null],
  ['Urlaub 06-2019/140523.jpg', null, null, null],
  ['D-AIXP 2072-05-17.jpg', 'D-AIXP', null, null],
  ['D-ABYT und D-AIMA/IMG_1.jpg', null, null, null],
])('%s shows %s at %s on %s', (path, registration, airport, day) =>
  expect(read(path)).toMatchObject({ registrations: registration ? [registration] : [], airport, day }),
);

test('the name counts before the tags, and the tags before the folders', () => {
  expect(read('MUC/D-AIXA/D-ABYT.jpg', ['Lufthansa, D-AIMA, D-ABYT, Frankfurt'])).toMatchObject({
    registrations: ['D-ABYT', 'D-AIMA'],
    airport: 'FRA',
  });
});

test("the camera's time counts, unless the photo is a scan of an older one", () => {
  const takenAt = '2024-05-18T09:30:00';
  expect(read('2024-05-17.jpg', [], takenAt)).toMatchObject({ day: '2024-05-18', time: '09:30:00' });
  expect(read('D-ABYN 14.07.1985.jpg', [], takenAt)).toMatchObject({ day: '1985-07-14', time: null });
  expect(read('2024-05-17_17-11-18.jpg')).toMatchObject({ day: '2024-05-17', time: '17:11:18' });
});

test("a camera's own file names say nothing", async () => {
  const names = fc.stringMatching(
    /^(IMG_|DSC_?|DSCF|_MG_|_DSC|P10|DJI_|GOPR)\d{4,5}(-\d|-Edit| \(2\))?\.JPG$/,
  );
  await fc.assert(
    fc.property(names, (name) => {
      expect(read(`DCIM/100CANON/${name}`)).toEqual({
        registrations: [],
        airport: null,
        day: null,
        time: null,
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
