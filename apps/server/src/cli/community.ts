import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Context } from '../core/context.ts';
import type { Environment } from '../core/settings/index.ts';
import { UserError } from '../core/user-error.ts';
import { folderOf, openCommunity, previewSettings, type Kind } from '../embedded/community.ts';

/** `.env` belongs to the real community, so that the demo never reaches its database or services. */
export function environmentOf(kind: Kind): Environment {
  const file = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  if (kind === 'community') return { ...file, ...process.env };
  return { DATA_DIR: file.DATA_DIR, ...process.env, SUPABASE_URL: undefined, SMTP_URL: undefined };
}

export const wantsDemo = () => previewSettings(process.env).DEMO;

const has = (kind: Kind) =>
  existsSync(folderOf(kind, environmentOf(kind))) ||
  (kind === 'community' && environmentOf(kind).DATABASE_URL);

function chooseKind(): Kind {
  if (wantsDemo()) {
    if (!has('demo')) throw new UserError('There is no demo yet. "start" sets it up.');
    return 'demo';
  }
  if (has('community') || !has('demo')) return 'community';
  console.error('Working on the demo, since there is no real community yet. "serve" or "migrate" makes one.');
  return 'demo';
}

/** For a command whose result would look right on a community that it has only just made. */
export function existingKind() {
  const kind = chooseKind();
  if (has(kind)) return kind;
  const folder = folderOf(kind, environmentOf(kind));
  throw new UserError(`There is no community in ${folder}. Run this where its .env is, or set DATA_DIR.`);
}

/** Gives a command a context on the community, whether its server is running or not. */
export async function withCommunity<Result>(
  work: (context: Context) => Promise<Result>,
  kind = chooseKind(),
) {
  const { context, close } = await openCommunity(kind, environmentOf(kind));
  return work(context).finally(close);
}
