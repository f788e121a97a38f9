import { pino, type Logger } from 'pino';
import { systemClock, type Clock } from './clock.ts';
import { connect, type Database } from './database/connect.ts';
import type { Settings } from './settings/index.ts';

/** What one process shares. Its `db` has the server's own rights, so row security does not apply. */
export interface Context extends Database {
  settings: Settings;
  clock: Clock;
  log: Logger;
  use<T>(service: Service<T>): T;
}

export interface Service<T> {
  create(context: Context): T;
}

export type Provided = readonly [Service<unknown>, unknown];

/** Made on first use, once per context. */
export const defineService = <T>(create: (context: Context) => T): Service<T> => ({ create });

export const provide = <T>(service: Service<T>, implementation: T): Provided => [service, implementation];

export function createContext(
  settings: Settings,
  { clock = systemClock, services = [] }: { clock?: Clock; services?: Provided[] } = {},
): Context {
  const instances = new Map(services);
  // Standard output is kept for what commands print.
  const log = pino(
    {
      level: settings.LOG_LEVEL,
      // Postgres quotes the offending values here, which can be a member's words or position.
      redact: { paths: ['err.detail', 'err.where', 'err.internalQuery', 'err.client'], remove: true },
    },
    { write: (line) => console.error(line.trimEnd()) },
  );
  const context: Context = {
    settings,
    clock,
    log,
    ...connect(settings, clock, log),
    use<T>(service: Service<T>) {
      if (!instances.has(service)) instances.set(service, service.create(context));
      return instances.get(service) as T;
    },
  };
  return context;
}
