import { setTimeout } from 'node:timers/promises';
import { serveOnLoopback } from '../loopback.ts';

interface Push {
  to: string;
  tag: string;
  data: { count?: number };
}

/** Long enough for some kills to fall between a push's delivery and its record. */
const ANSWER_MS = 300;

/** Expo's push service and the phones behind it, which show a repeat in place of the first. */
export async function startPhones() {
  const shown = new Map<string, Push>();
  const server = await serveOnLoopback(async (request) => {
    const pushes = (await request.json()) as Push[];
    for (const push of pushes) shown.set(`${push.to} ${push.tag}`, push);
    await setTimeout(ANSWER_MS);
    return Response.json({ data: pushes.map(() => ({ status: 'ok' })) });
  });
  const shownOn = (phone: string) =>
    [...shown.values()].flatMap(({ to, data }) => (to === phone ? data : []));
  return { ...server, shownOn };
}
