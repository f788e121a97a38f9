import { randomUUID } from 'node:crypto';
import { evidenceOf } from '@spotter/domain/reading/picture/evidence';
import { identify } from '@spotter/domain/reading/picture/identify';
import { afterAll, expect, test } from 'vitest';
import { enqueue } from '../../core/queue/job.ts';
import { letteredPhoto } from '../../testing/lettered-photo.ts';
import { plainImage } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

async function send(member, bytes: Buffer, id = randomUUID()) {
  await member.api('PUT /readings/:id', { params: { id }, body: { frame: bytes.toString('base64') } });
  return { params: { id } };
}
const framesOf = ({ id }) =>
  server.db
    .selectFrom('readings')
    .select('id')
    .where('memberId', '=', id)
    .where('frame', 'is not', null)
    .execute();

test('a frame is read for its sender alone, and is gone from then on', { timeout: 120_000 }, async () => {
  const [anna, ben] = [await server.member(), await server.member()];
  const frame = await letteredPhoto('HB-JNA').jpeg().toBuffer();
  const reading = await send(anna, frame);
  expect(await anna.api('GET /readings/:id', reading)).toEqual({ status: 'waiting', inscriptions: [] });
  await expect(ben.api('GET /readings/:id', reading)).rejects.toMatchObject({ code: 'not_found' });
  expect(await ben.direct((db) => db.selectFrom('readings').selectAll().execute())).toEqual([]);

  await server.runJobs();
  await send(anna, frame, reading.params.id);
  const { status, inscriptions } = await anna.api('GET /readings/:id', reading);
  expect([status, identify(evidenceOf(inscriptions))[0].registration]).toEqual(['read', 'HB-JNA']);
  expect(await framesOf(anna)).toEqual([]);
});

test(
  'what is no JPEG, is cut off or is too large is unreadable, and is not kept',
  { timeout: 120_000 },
  async () => {
    const anna = await server.member();
    const jpeg = await letteredPhoto('HB-JNA').jpeg().toBuffer();
    const bad = [Buffer.from('text'), jpeg.subarray(0, 2000), await plainImage(2561, 10).jpeg().toBuffer()];
    const readings = await Promise.all(bad.map((bytes) => send(anna, bytes)));
    await server.runJobs();
    for (const reading of readings)
      expect((await anna.api('GET /readings/:id', reading)).status).toBe('unreadable');
    expect(await framesOf(anna)).toEqual([]);
  },
);

test('eight frames may wait, and those that no worker has read are swept away', async () => {
  const anna = await server.member();
  for (let sent = 0; sent < 8; sent++) await send(anna, Buffer.from('frame'));
  await expect(send(anna, Buffer.from('frame'))).rejects.toMatchObject({ code: 'rate_limited' });

  await server.db.deleteFrom('private.jobRequests').where('name', '=', 'reading.frame').execute();
  server.clock.advance({ hours: 1 });
  await enqueue(server.db, { name: 'reading.sweep' }, {});
  await server.runJobs();
  expect(await framesOf(anna)).toEqual([]);
});
