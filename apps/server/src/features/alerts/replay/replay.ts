import type { Alert } from '@spotter/domain/alerts/alert';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { movableClock } from '../../../core/clock.ts';
import { createContext, provide } from '../../../core/context.ts';
import { runDueJobs } from '../../../core/queue/requests.ts';
import { readSettings } from '../../../core/settings/index.ts';
import { withinWindow, type FlightSource } from '../../../services/flights/source.ts';
import { pushSender } from '../../../services/push/index.ts';
import type { PushSender } from '../../../services/push/sender.ts';
import { notificationJobs } from '../../notifications/jobs.ts';
import { flightSources } from '../../sightings/jobs.ts';
import { checkBetweenScans, hourlyScan } from '../jobs.ts';
import { addUser, replaceLiveries } from './cast.ts';
import type { Recording } from './recording.ts';

export interface ReplayedPush {
  at: Date;
  user: string;
  alerts: Alert[];
}

const STEP_MS = 5 * MINUTE_MS;

/** Runs a recording through the jobs of production, on a freshly migrated database that it may change. */
export async function replay(
  recording: Recording,
  databaseUrl: string,
  onPush: (push: ReplayedPush) => void,
) {
  const { start, end, outages } = recording;
  const clock = movableClock(new Date(start));
  const boards = recording.boards.toSorted((a, b) => a.at - b.at);
  const names = new Map<string, string>();

  function failDuringOutage(name: 'push' | 'flights') {
    const now = clock.now().getTime();
    if (outages.some(({ service, from, to }) => service === name && from <= now && now < to))
      throw new Error(`The ${name} service is down in this recording.`);
  }

  const source: FlightSource = {
    name: 'replay',
    kind: 'timetable',
    async read(request) {
      failDuringOutage('flights');
      const board = boards.findLast(({ at }) => at <= request.now.getTime());
      return { flights: withinWindow(board?.flights ?? [], request) };
    },
  };
  const sender: PushSender = {
    async send({ address }, { alerts }) {
      failDuringOutage('push');
      onPush({ at: clock.now(), user: names.get(address) ?? address, alerts });
      return { state: 'accepted' };
    },
  };

  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    SIGNING_SECRET: 'a replay signs nothing with this secret',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    OFFLINE: '1',
  });
  const context = createContext(settings, {
    clock,
    services: [provide(flightSources, [source]), provide(pushSender, sender)],
  });

  try {
    await replaceLiveries(context.db, recording.liveries);
    for (const user of recording.users) names.set(await addUser(context.db, user), user.name);

    for (let time = Math.ceil(start / STEP_MS) * STEP_MS; time <= end; time += STEP_MS) {
      clock.set(new Date(time));
      await (clock.now().getUTCMinutes() === 0 ? hourlyScan : checkBetweenScans)(context);
      await runDueJobs(context, notificationJobs);
    }
  } finally {
    await context.db.destroy();
  }
}
