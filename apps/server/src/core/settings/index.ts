import { z } from 'zod';
import { UserError } from '../user-error.ts';
import { backupSettings } from './backups.ts';
import { billingSettings } from './billing.ts';
import { chatSettings } from './chat.ts';
import { withTls } from './database-url.ts';
import { flightSettings } from './flights.ts';
import { hostingSettings } from './hosting.ts';
import { legalSettings } from './legal.ts';
import { loungeSettings } from './lounge.ts';
import { phoneSettings } from './phones.ts';
import { pictureSettings } from './pictures.ts';
import { placeSettings } from './places.ts';
import { pushSettings } from './push.ts';
import { serverSettings } from './server.ts';
import { storageSettings } from './storage.ts';
import { streamSettings } from './streams.ts';
import { weatherSettings } from './weather.ts';

// The manual lists the settings in this order.
export const settingsSchema = z.object({
  ...serverSettings,
  ...pushSettings,
  ...storageSettings,
  ...backupSettings,
  ...flightSettings,
  ...hostingSettings,
  ...weatherSettings,
  ...placeSettings,
  ...pictureSettings,
  ...legalSettings,
  ...phoneSettings,
  ...chatSettings,
  ...streamSettings,
  ...loungeSettings,
  ...billingSettings,
});

export type Environment = Record<string, string | undefined>;
export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (error) {
    const faults = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new UserError(['These settings are not valid:', ...faults].join('\n'));
  }
  const DATABASE_URL = environment.PGSSLMODE ? data.DATABASE_URL : withTls(data.DATABASE_URL);
  return { ...data, DATABASE_URL, PUBLIC_URL: data.PUBLIC_URL ?? `http://localhost:${data.PORT}` };
}
