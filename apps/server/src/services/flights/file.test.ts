import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scanWindow } from '@spotter/domain/sightings/day';
import { expect, onTestFinished, test } from 'vitest';
import { flight } from '../../testing/flights.ts';
import { flightFile } from './file.ts';

test('a file is read as far ahead as a day plan reaches', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'flights-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'flights.json');
  await writeFile(
    path,
    JSON.stringify([flight('LH1', '2027-02-13T20:00:00Z'), flight('LH2', '2027-02-20T12:00:00Z')]),
  );
  const now = new Date('2027-02-06T06:00:00Z');
  const { flights } = await flightFile(path).read({ airports: ['FRA'], now, ...scanWindow(now) });
  expect(flights).toMatchObject([{ flightNo: 'LH1' }]);
});
