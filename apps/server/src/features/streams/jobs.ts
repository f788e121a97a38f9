import { daysAfter } from '@spotter/domain/time/days-after';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { defineJob, handle, schedule } from '../../core/queue/job.ts';
import { streamPlatform } from '../../services/streams/index.ts';
import { VIDEOS_PER_CALL } from '../../services/streams/youtube.ts';
import { notify } from '../notifications/index.ts';

/** YouTube's terms allow its data to be stored this long without a refresh. */
const KEPT_DAYS = 30;

async function followKnownStreams({ db, use }: Context) {
  const platform = use(streamPlatform);
  if (!platform) return;
  const open = await db
    .selectFrom('streams')
    .selectAll()
    .where('state', '!=', 'ended')
    .orderBy('startsAt')
    .limit(VIDEOS_PER_CALL)
    .execute();
  const reports = await platform.streams(open.map(({ videoId }) => videoId));
  for (const { id, videoId, reportedState } of open) {
    const report = reports.find((each) => each.videoId === videoId);
    // One that was live and is gone has been made private or deleted.
    const state = report?.state ?? (reportedState === 'live' ? 'ended' : reportedState);
    const change = {
      reportedState: state,
      state: state && state !== reportedState ? state : undefined,
      startsAt: report?.startsAt,
      embeddable: report?.embeddable,
    };
    await db.updateTable('streams').set(change).where('id', '=', id).execute();
  }
}

async function findNewStreams({ db, use, clock }: Context) {
  const platform = use(streamPlatform);
  if (!platform) return;
  for (const { title, startsAt, ...stream } of await platform.streams(await platform.latestVideoIds())) {
    if (stream.state === 'ended') continue;
    await db
      .insertInto('streams')
      .values({
        ...stream,
        title: sql`left(${title}, 120)`,
        startsAt: startsAt ?? clock.now().toISOString(),
        reportedState: stream.state,
      })
      .onConflict((known) => known.doNothing())
      .execute();
  }
}

const forgetOldStreams = ({ db, clock }: Context) =>
  db
    .deleteFrom('streams')
    .where('state', '!=', 'live')
    .where('startsAt', '<', daysAfter(clock.now(), 1 - KEPT_DAYS).toISOString())
    .execute();

async function remind({ db }: Context, { streamId }: { streamId: string }) {
  const waiting = await db
    .selectFrom('streamReminders')
    .innerJoin('streams', 'streams.id', 'streamId')
    .select(['memberId', 'title'])
    .where('streamId', '=', streamId)
    .where('state', '=', 'live')
    .execute();
  const body = waiting[0]?.title;
  if (!body) return;
  await notify(db, {
    to: waiting.map(({ memberId }) => memberId),
    category: 'live',
    link: `/live?stream=${streamId}`,
    key: `stream:${streamId}`,
    text: { de: { title: 'Jetzt live', body }, en: { title: 'Live now', body } },
  });
}

// Together about 2,000 of YouTube's 10,000 daily units. The next run is the retry.
export const streamJobs = [
  schedule('live.follow', '* * * * *', followKnownStreams, { retries: 0 }),
  schedule('live.find', '*/5 * * * *', findNewStreams, { retries: 0 }),
  schedule('live.forget', '41 4 * * *', forgetOldStreams),
  handle(defineJob<{ streamId: string }>('live.remind'), remind),
];
