import type { Alert } from '@spotter/domain/alerts/alert';
import { HOUR_MS, MINUTE_MS } from '@spotter/domain/time/units';
import { movableClock } from '../../../core/clock.ts';
import { createContext, provide } from '../../../core/context.ts';
import { runDueJobs } from '../../../core/queue/requests.ts';
import { readSettings } from '../../../core/settings/index.ts';
import { withinWindow, type FlightSource } from '../../../services/flights/source.ts';
import { pushSender } from '../../../services/push/index.ts';
import type { PushSender } from '../../../services/push/sender.ts';
import { notificationJobs } from '../../notifications/jobs.ts';
import { aircraftFeed, positionSource } from '../../positions/jobs.ts';
import { flightSources } from '../../sightings/jobs.ts';
import { checkBetweenScans, followBetweenChecks, hourlyScan } from '../jobs.ts';
import { addUser, replaceLiveries } from './cast.ts';
import type { Recording } from './recording.ts';
import { addRoutes, recordedReceiver } from './sky.ts';

export interface ReplayedPush {
  at: Date;
  user: string;
  alerts: Alert[];
}

const CHECK_MS = 5 * MINUTE_MS;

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
  const receiver = recordedReceiver(recording.positions, () => failDuringOutage('flights'));
  const sources = [source];
  const context = createContext(settings, {
    clock,
    services: [
      provide(flightSources, sources),
      provide(aircraftFeed, receiver.feed),
      provide(pushSender, sender),
    ],
  });
  if (recording.positions.length > 0) sources.push(positionSource(context));

  try {
    await replaceLiveries(context.db, recording.liveries);
    await addRoutes(context.db, recording.routes);
    for (const user of recording.users) names.set(await addUser(context.db, user), user.name);

    for (let time = Math.ceil(start / MINUTE_MS) * MINUTE_MS; time <= end; time += MINUTE_MS) {
      const isCheck = time % CHECK_MS === 0;
      if (!isCheck && !receiver.isBusyAt(time)) continue;
      clock.set(new Date(time));
      await (time % HOUR_MS === 0 ? hourlyScan : isCheck ? checkBetweenScans : followBetweenChecks)(context);
      await runDueJobs(context, notificationJobs);
    }
  } finally {
    await context.db.destroy();
  }
}
