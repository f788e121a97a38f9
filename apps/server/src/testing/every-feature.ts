import { plainImage } from './media.ts';
import type { TestMember, TestServer } from './server.ts';
import { account, billing, moderation, notifications } from './uses/account.ts';
import { logbook, portfolio, posts, reading } from './uses/collect.ts';
import { alerts, liveries, tips, trips } from './uses/plan.ts';
import type { Scene } from './uses/scene.ts';
import { receivers, spots } from './uses/spot.ts';
import { chat, events, forum, lounge, polls, streams } from './uses/talk.ts';

/** In this order, since some need what an earlier one has left. */
const USES = [
  account,
  notifications,
  alerts,
  posts,
  portfolio,
  spots,
  liveries,
  logbook,
  reading,
  forum,
  polls,
  chat,
  events,
  streams,
  lounge,
  billing,
  trips,
  tips,
  receivers,
  moderation,
];

/** Uses every feature once as `member`, who must be an admin, on a server with the demo's flights. */
export async function fillEveryFeature(server: TestServer, member: TestMember) {
  const [friend, stranger] = await Promise.all([server.member(), server.member()]);
  const photo = await plainImage(90, 60).jpeg().toBuffer();
  const words: string[] = [];
  const secrets: string[] = [];
  const scene: Scene = {
    server,
    member,
    friend,
    stranger,
    photo,
    write(text) {
      words.push(`Ozelot ${text}`);
      return `Ozelot ${text}`;
    },
    secret(value) {
      secrets.push(String(value));
      return value;
    },
  };

  const checks: unknown[] = [];
  for (const use of USES) checks.push(await use(scene));
  await server.runJobs();

  async function othersStillWork() {
    for (const check of checks) if (typeof check === 'function') await check();
  }
  return { words, secrets, photo, othersStillWork };
}
