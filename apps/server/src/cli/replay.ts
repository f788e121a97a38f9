import { readFile } from 'node:fs/promises';
import { aircraftNameOf } from '@spotter/domain/alerts/alert';
import { alertSentence } from '@spotter/domain/alerts/alert-text';
import type { Command } from 'commander';
import { z } from 'zod';
import { UserError } from '../core/user-error.ts';
import { migrate } from '../embedded/database/migrate.ts';
import { startThrowawayPostgres } from '../embedded/database/postgres.ts';
import { recording } from '../features/alerts/replay/recording.ts';
import { replay, type ReplayedPush } from '../features/alerts/replay/replay.ts';

const utc = (time: Date | string) => new Date(time).toISOString().replace('.000Z', 'Z');

function asJson({ at, user, alerts }: ReplayedPush) {
  const items = alerts.map(({ change, registration = null, flightNo = null, airport, scheduledAt }) => ({
    change,
    registration,
    flightNo,
    airport,
    scheduledAt: utc(scheduledAt),
  }));
  return JSON.stringify({ at: utc(at), user, type: 'alert_bundle', count: items.length, items });
}

function asText({ at, user, alerts }: ReplayedPush) {
  const lines = alerts.map((alert) => `  ${aircraftNameOf(alert)}: ${alertSentence(alert, 'en', at)}`);
  return [`${utc(at)} to ${user}`, ...lines].join('\n');
}

async function readRecording(file: string) {
  const text = new TextDecoder().decode(await readFile(file));
  try {
    return recording.parse(JSON.parse(text));
  } catch (error) {
    const faults =
      error instanceof z.ZodError ? z.prettifyError({ issues: error.issues.slice(0, 10) }) : String(error);
    throw new UserError(`${file} is not a recording:\n${faults}`);
  }
}

export default (command: Command) =>
  command
    .argument('<file>', 'a recording, as docs/alerts.md describes it')
    .option('--json', 'print each push as one line of JSON')
    .action(async (file: string, { json }: { json?: boolean }) => {
      const [recorded, postgres] = [await readRecording(file), await startThrowawayPostgres()];
      try {
        await migrate(postgres.url);
        await replay(recorded, postgres.url, (push) => console.log(json ? asJson(push) : asText(push)));
      } finally {
        await postgres.stop();
      }
    });
