import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { UserError } from '../../core/user-error.ts';
import { fingerprintOf } from '../fingerprint.ts';
import { withLock } from '../lock.ts';
import { isCheckout, projectRoot } from '../project.ts';

const app = join(projectRoot, 'apps/mobile');
export const webFolder = join(projectRoot, 'dist/web');
const fingerprintFile = (folder: string) => join(folder, '.fingerprint');

const SOURCES = [
  'package-lock.json',
  'apps/mobile/*.*',
  'apps/mobile/{src,assets,public}/**',
  'packages/domain/src/**',
  'apps/server/src/embedded/web/finish-build.ts',
];

export function spawnExpo(args: string[], options: SpawnOptions) {
  const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [expo, ...args], {
    cwd: app,
    ...options,
    env: { ...process.env, ...options.env },
  });
}

async function exportWebApp(folder: string, signal?: AbortSignal) {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', folder], {
    env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', process.stderr],
    signal,
  });
  // Expo ends with a long list of every file that it wrote.
  let listing = false;
  expo.stdout?.on('data', (chunk: Buffer) => {
    const [progress = '', list] = String(chunk).split('›', 2);
    if (!listing) process.stderr.write(progress);
    listing ||= list !== undefined;
  });
  const [code] = await once(expo, 'close');
  if (code !== 0) throw new UserError('The web app could not be built. The cause is printed above.');
}

async function buildIfStale(signal?: AbortSignal) {
  const fingerprint = fingerprintOf(SOURCES);
  const built = fingerprintFile(webFolder);
  if (existsSync(built) && readFileSync(built, 'utf8') === fingerprint) return;

  console.error('Building the web app. The first time, this takes a minute or two …');
  // Expo only writes below the app's folder.
  await mkdir(join(app, 'dist'), { recursive: true });
  const draft = await mkdtemp(join(app, 'dist/web-'));
  try {
    await exportWebApp(draft, signal);
    const { finishBuild } = await import('./finish-build.ts');
    await finishBuild(draft, fingerprint);
    await writeFile(fingerprintFile(draft), fingerprint);
    await rm(webFolder, { recursive: true, force: true });
    await mkdir(dirname(webFolder), { recursive: true });
    await rename(draft, webFolder);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** Builds the web app, unless the last build was made from the same sources. */
export async function ensureWebBuild(signal?: AbortSignal) {
  if (isCheckout) await withLock(projectRoot, 'web', () => buildIfStale(signal));
}
