import { z } from 'zod';
import { UserError } from '../user-error.ts';
import { flightSettings } from './flights.ts';
import { hostingSettings } from './hosting.ts';
import { chatSettings } from './chat.ts';
import { loungeSettings } from './lounge.ts';
import { liveSettings } from './live.ts';
import { serverSettings } from './server.ts';
import { pushSettings } from './push.ts';
import { storageSettings } from './storage.ts';
import { fieldSettings } from './field.ts';
import { legalSettings } from './legal.ts';
import { phoneSettings } from './phones.ts';
import { billingSettings } from './billing.ts';

// prettier-ignore
export const settingsSchema = z.object({
  ...serverSettings,
  ...pushSettings,
  ...storageSettings,
  ...flightSettings,
  ...hostingSettings,
  ...fieldSettings,
  ...legalSettings,
  ...phoneSettings,
  ...chatSettings,
  ...liveSettings,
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
  return { ...data, PUBLIC_URL: data.PUBLIC_URL ?? `http://localhost:${data.PORT}` };
}
