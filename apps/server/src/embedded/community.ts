import { existsSync } from 'node:fs';
import { mkdir, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createContext, type Context } from '../core/context.ts';
import { readSettings, type Environment } from '../core/settings/index.ts';
import { UserError } from '../core/user-error.ts';
import { kindOfDatabase, markAsDemo } from './database/demo-mark.ts';
import { migrate } from './database/migrate.ts';
import { sharePostgres } from './database/shared-postgres.ts';
import { newSecrets, secretsOf } from './secrets.ts';

export type Kind = 'community' | 'demo';

export interface Community {
  context: Context;
  /** The migrations that opening it applied. */
  migrated: string[];
  close(): Promise<void>;
}

/** Checks the settings before anything is started or written, with stand-ins for those that we generate. */
export const previewSettings = (environment: Environment) =>
  readSettings({ DATABASE_URL: 'postgres://localhost', ...newSecrets(), ...given(environment) });

const given = (environment: Environment) =>
  Object.fromEntries(Object.entries(environment).filter(([, value]) => value));

export const folderOf = (kind: Kind, environment: Environment) =>
  resolve(previewSettings(environment).DATA_DIR, kind);

const WRONG_KIND = {
  demo: 'DATABASE_URL holds a real community, so the demo stays out of it. Use "serve", or unset DATABASE_URL.',
  community: 'DATABASE_URL holds the demo. A real community needs a database of its own.',
};

const missing = (kind: Kind, place: string) =>
  new UserError(
    kind === 'demo'
      ? 'There is no demo yet. "start" sets it up.'
      : `There is no community in ${place}. Run this where its .env is, or set DATA_DIR. "serve" makes a new one.`,
  );

async function prepareDatabase(url: string, kind: Kind, place: string, mayCreate: boolean) {
  const found = await kindOfDatabase(url).catch((error: NodeJS.ErrnoException) => {
    throw new UserError(`The database at DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });
  if (found !== 'empty' && found !== kind) throw new UserError(WRONG_KIND[kind]);
  if (found === 'empty' && !mayCreate) throw missing(kind, place);
  const migrated = await migrate(url);
  if (found === 'empty' && kind === 'community') console.error(`Made a new, empty community in ${place}.`);
  return migrated;
}

/** PostgreSQL's files, and any media that a command writes, must stay with the user who runs the server. */
async function checkOwner(folder: string) {
  const { uid } = await stat(folder);
  if (uid !== process.getuid?.())
    throw new UserError(`${folder} belongs to another user. Run this as that user: sudo -u '#${uid}' …`);
}

/** A context on the community's data, with the database up and migrated, whether or not a server runs on it. */
export async function openCommunity(
  kind: Kind,
  environment: Environment,
  { mayCreate = true } = {},
): Promise<Community> {
  const folder = folderOf(kind, environment);
  const place = environment.DATABASE_URL ? 'the database at DATABASE_URL' : folder;
  if (!mayCreate && !environment.DATABASE_URL && !existsSync(folder)) throw missing(kind, place);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if (!environment.DATABASE_URL) await checkOwner(folder);
  const { JWT_SECRET, SIGNING_SECRET } = await secretsOf(folder);
  const database = environment.DATABASE_URL
    ? { url: previewSettings(environment).DATABASE_URL, release: async () => {} }
    : await sharePostgres(resolve(folder, 'postgres'));

  try {
    const migrated = await prepareDatabase(database.url, kind, place, mayCreate);
    const context = createContext(
      readSettings({
        SIGNING_SECRET,
        ...(!environment.SUPABASE_URL && { JWT_SECRET }),
        ...given(environment),
        DATA_DIR: folder,
        DATABASE_URL: database.url,
        DEMO: String(kind === 'demo'),
      }),
    );
    if (kind === 'demo') await markAsDemo(context.db);
    return { context, migrated, close: () => context.db.destroy().finally(database.release) };
  } catch (error) {
    await database.release();
    throw error;
  }
}
