import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import type { Alert } from '@spotter/domain/alerts/alert';
import { expect } from 'vitest';
import { defineJob, enqueue } from '../../core/queue/job.ts';
import { originalKey } from '../../features/attachments/index.ts';
import { scanJob } from '../../features/sightings/index.ts';
import { fileOf } from '../../services/storage/disk.ts';
import { storage } from '../../services/storage/index.ts';
import { plainImage, putFile, recording } from '../media.ts';
import type { Deployment } from './deployment.ts';
import { newMember, untilAcknowledged, type Member } from './patient-client.ts';

type Workload = (deployment: Deployment) => Promise<{
  /** Does one more piece of work, and ends once that is acknowledged. */
  step(turn: number): Promise<unknown>;
  /** Throws until all that was acknowledged is there, once. */
  check(): Promise<unknown>;
}>;

const ROWS_PER_BATCH = 50;
const photo = await plainImage(900, 600).jpeg().toBuffer();
const clip = await recording('mp4', '-f lavfi -i testsrc=s=720x406:r=10:d=1');

const TWO_PHOTOS = {
  kind: 'image',
  count: 2,
  content: photo,
  renditions: ['screen.jpg', 'full.jpg'],
} as const;
const A_CLIP = {
  kind: 'video',
  count: 1,
  content: clip,
  renditions: ['360-0.ts', '720.ts', '720.m3u8'],
} as const;
type Media = typeof TWO_PHOTOS | typeof A_CLIP;

async function post({ api }: Member, { kind, count, content }: Media) {
  const params = { id: randomUUID() };
  const files = Array.from({ length: count }, () => ({ id: randomUUID(), kind, bytes: content.length }));
  await untilAcknowledged(async () => {
    const started = await api('PUT /posts/:id', { params, body: { files } });
    for (const { upload } of started.files) if (upload) await putFile(upload, content);
    await api('POST /posts/:id/finish', { params });
  });
  return params.id;
}

const uploads =
  (media: Media): Workload =>
  async (deployment) => {
    const { db, use } = deployment.context;
    const author = await newMember(deployment);
    const posted: string[] = [];
    return {
      step: async () => posted.push(await post(author, media)),
      async check() {
        const posts = await db.selectFrom('posts').selectAll().where('authorId', '=', author.id).execute();
        expect(posts.map(({ id, status }) => `${id} ${status}`).sort()).toEqual(
          posted.map((id) => `${id} published`).sort(),
        );
        const files = await db
          .selectFrom('attachments')
          .selectAll()
          .where('ownerId', '=', author.id)
          .execute();
        expect(files.map(({ complete }) => complete)).toEqual(Array(posted.length * media.count).fill(true));
        const names = ['original', 'thumb.jpg', 'feed.jpg', ...media.renditions];
        expect((await use(storage).list(`posts/${author.id}/`)).sort()).toEqual(
          files.flatMap(({ folder }) => names.map((name) => folder + name)).sort(),
        );
        for (const file of files) {
          expect(await use(storage).size(originalKey(file))).toBe(media.content.length);
          for (const name of names) expect(await use(storage).size(file.folder + name)).toBeGreaterThan(0);
          expect(file.rungs).toHaveLength(names.filter((name) => name.endsWith('.ts')).length);
        }
        expect(await author.api('GET /logbook/totals')).toMatchObject({ entries: posted.length });
      },
    };
  };

const imports: Workload = async (deployment) => {
  const { id, api } = await newMember(deployment);
  const params = { id: randomUUID() };
  let imported = 0;
  return {
    async step(turn) {
      const entries = Array.from({ length: ROWS_PER_BATCH }, (_, row) => ({
        registration: `N${row + 1}`,
        day: '2020-01-01',
        note: `batch ${turn}`,
      }));
      const body = { fileName: 'log.csv', entries };
      await untilAcknowledged(() => api('POST /logbook/imports/:id/entries', { params, body }));
      imported += entries.length;
    },
    async check() {
      const lines = deployment.context.db.selectFrom('logEntries').select('id').where('memberId', '=', id);
      expect(await lines.execute()).toHaveLength(imported);
      expect(await api('GET /logbook/totals')).toMatchObject({ entries: imported });
    },
  };
};

const chat: Workload = async (deployment) => {
  const [anna, ben] = [await newMember(deployment), await newMember(deployment)];
  await anna.api('PUT /friends/:id', { params: { id: ben.id } });
  await ben.api('PUT /friends/:id', { params: { id: anna.id } });
  const { id: conversationId } = await anna.api('PUT /members/:id/conversation', { params: { id: ben.id } });
  const sent: { id: string; seq: number }[] = [];
  return {
    async step(turn) {
      const request = { params: { id: randomUUID() }, body: { conversationId, body: `Message ${turn}` } };
      await untilAcknowledged(() => (turn % 2 ? ben : anna).api('PUT /messages/:id', request));
      sent.push({ id: request.params.id, seq: turn + 1 });
    },
    async check() {
      const messages = deployment.context.db.selectFrom('messages').select(['id', 'seq']).orderBy('seq');
      expect(await messages.execute()).toEqual(sent);
    },
  };
};

const scans: Workload = async (deployment) => {
  const { context, flightsFile } = deployment;
  const { id, api } = await newMember(deployment);
  await api('PUT /notifications/settings', {
    body: { ...(await api('GET /notifications/settings')), nightMode: false },
  });
  await api('PUT /alerts/rules/:id', { params: { id: randomUUID() }, body: { kind: 'type', value: 'A388' } });
  const phone = 'ExpoPushToken[alerts]';
  await api('POST /push/devices', { body: { kind: 'expo', address: phone } });
  const scheduledAt = new Date(Date.now() + 3 * 3_600_000).toISOString();
  const flights: { registration: string }[] = [];
  return {
    async step(turn) {
      const flight = {
        airport: 'FRA',
        direction: 'arr',
        scheduledAt,
        type: 'A388',
        flightNo: `LH ${turn + 1}`,
      };
      flights.push({ ...flight, registration: `N${turn + 1}` });
      await writeFile(`${flightsFile}.new`, JSON.stringify(flights));
      await rename(`${flightsFile}.new`, flightsFile);
      await untilAcknowledged(() => enqueue(context.db, scanJob, {}));
    },
    async check() {
      const inbox = await context.db
        .selectFrom('notifications')
        .select('alerts')
        .where('userId', '=', id)
        .execute();
      const told = inbox.flatMap(({ alerts }) => (alerts ?? []) as Alert[]);
      const registrations = (rows: { registration?: string }[]) => rows.map((row) => row.registration).sort();
      expect(registrations(told)).toEqual(registrations(flights));
      const pushed = deployment.shownOn(phone).reduce((sum, { count = 0 }) => sum + count, 0);
      expect(pushed, 'alerts on the phone').toBe(flights.length);
    },
  };
};

const purges: Workload = async (deployment) => {
  const { db, settings } = deployment.context;
  const leavers: string[] = [];

  /** The weeks of grace are skipped for those whose photos are done. The job stands for the hourly run. */
  async function purgeWhoeverIsReady() {
    const unfinished = db.selectFrom('attachments').select('ownerId').where('complete', '=', false);
    await db
      .updateTable('profiles')
      .set({ deletionRequestedAt: '2020-01-01T00:00:00Z' })
      .where('id', 'in', leavers)
      .where('id', 'not in', unfinished)
      .execute();
    await enqueue(db, defineJob('data-rights.purge'), {});
  }

  return {
    async step() {
      const leaver = await newMember(deployment);
      await post(leaver, TWO_PHOTOS);
      await untilAcknowledged(() => leaver.api('PUT /me/deletion'));
      leavers.push(leaver.id);
      await untilAcknowledged(purgeWhoeverIsReady);
    },
    async check() {
      await purgeWhoeverIsReady();
      expect(await db.selectFrom('profiles').select('id').where('id', 'in', leavers).execute()).toEqual([]);
      expect(leavers.filter((id) => existsSync(fileOf(settings, `posts/${id}/`)))).toEqual([]);
    },
  };
};

export const WORKLOADS = {
  photos: uploads(TWO_PHOTOS),
  clips: uploads(A_CLIP),
  imports,
  chat,
  scans,
  purges,
};
