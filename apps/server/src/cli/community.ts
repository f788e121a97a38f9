import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Context } from '../core/context.ts';
import type { Environment } from '../core/settings/index.ts';
import { folderOf, openCommunity, previewSettings, type Kind } from '../embedded/community.ts';

/** `.env` belongs to the real community, so that the demo never reaches its database or services. */
export function environmentOf(kind: Kind): Environment {
  const file = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  if (kind === 'community') return { ...file, ...process.env };
  return { DATA_DIR: file.DATA_DIR, ...process.env, SUPABASE_URL: undefined, SMTP_URL: undefined };
}

export const wantsDemo = () => previewSettings(process.env).DEMO;

const has = (kind: Kind) => existsSync(folderOf(kind, environmentOf(kind)));

/** In the wrong folder no setting says where the data goes, and a new community there would pass for the real one. */
export const isPlaceGiven = ({ DATA_DIR, DATABASE_URL }: Environment) => Boolean(DATA_DIR || DATABASE_URL);

function chooseKind(): Kind {
  if (wantsDemo()) return 'demo';
  if (environmentOf('community').DATABASE_URL || has('community') || !has('demo')) return 'community';
  console.error('Working on the demo, since there is no real community yet. "serve" or "migrate" makes one.');
  return 'demo';
}

interface Choice {
  kind?: Kind;
  /** By default a community is made where the settings name its place. A copy of an empty one is never wanted. */
  mayCreate?: boolean;
}

/** Gives a command a context on the community, whether its server is running or not. */
export async function withCommunity<Result>(
  work: (context: Context) => Promise<Result>,
  { kind = chooseKind(), mayCreate = kind === 'community' && isPlaceGiven(environmentOf(kind)) }: Choice = {},
) {
  const { context, close } = await openCommunity(kind, environmentOf(kind), { mayCreate });
  return work(context).finally(close);
}
