import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const pathFolders = () => (process.env.PATH ?? '').split(delimiter).filter(Boolean);
const foldersIn = (parent) =>
  existsSync(parent) ? readdirSync(parent).map((name) => join(parent, name)) : [];
const holding = (files, folders) =>
  folders.find((folder) => files.every((file) => existsSync(join(folder, file))));

export const isOnPath = (file) => holding([file], pathFolders()) !== undefined;

const outputOf = (program, ...args) => spawnSync(program, args, { encoding: 'utf8' }).stdout?.trim() ?? '';

/** Homebrew keeps versioned formulas, such as `node@24`, off the PATH. */
const homebrewFolders = (formula) =>
  ['/opt/homebrew/opt', '/usr/local/opt']
    .flatMap(foldersIn)
    .filter((folder) => folder.includes(`/${formula}@`))
    .map((folder) => join(folder, 'bin'));

export function runsTypeScript(version) {
  const [major, minor] = version.replace('v', '').split('.').map(Number);
  return major >= 24 || (major === 22 && minor >= 18);
}

function findNode() {
  if (runsTypeScript(process.version)) return dirname(process.execPath);
  return homebrewFolders('node').find((folder) =>
    runsTypeScript(outputOf(join(folder, 'node'), '--version')),
  );
}

function findPostgres() {
  const debianFolders = foldersIn('/usr/lib/postgresql').map((folder) => join(folder, 'bin'));
  const candidates = [
    outputOf('pg_config', '--bindir'),
    ...debianFolders.reverse(),
    ...homebrewFolders('postgresql').reverse(),
    ...pathFolders(),
  ];
  const majorOf = (folder) => Number(/\d+/.exec(outputOf(join(folder, 'pg_ctl'), '--version')));
  return candidates.find((folder) => holding(['initdb', 'postgres'], [folder]) && majorOf(folder) >= 15);
}

function findChromium() {
  const names = ['chromium', 'google-chrome', 'chromium-browser'];
  const onPath = names.flatMap((name) => pathFolders().map((folder) => join(folder, name)));
  const macApps = ['Google Chrome', 'Chromium'].map(
    (app) => `/Applications/${app}.app/Contents/MacOS/${app}`,
  );
  return [process.env.CHROMIUM_PATH ?? '', ...onPath, ...macApps].find(existsSync);
}

/**
 * `find` gives the folder to put on the PATH or, with `variable`, the file to name in that variable.
 * The other fields are the program's name at each package manager that has it.
 */
export const programs = {
  node: {
    title: 'Node.js 22.18 or newer',
    find: findNode,
    conda: 'nodejs=24',
    brew: 'node@24',
    npx: 'node@24',
  },
  postgres: {
    title: 'PostgreSQL 15 or newer',
    find: findPostgres,
    conda: 'postgresql>=15,<19',
    apt: 'postgresql',
    brew: 'postgresql@17',
  },
  ffmpeg: {
    title: 'ffmpeg',
    find: () => holding(['ffmpeg', 'ffprobe'], pathFolders()),
    conda: 'ffmpeg=*=gpl*',
    apt: 'ffmpeg',
    brew: 'ffmpeg',
  },
  chromium: {
    title: 'Chromium',
    find: findChromium,
    variable: 'CHROMIUM_PATH',
    apt: 'chromium',
    brew: '--cask google-chrome',
  },
  pgbouncer: {
    title: 'PgBouncer',
    find: () => holding(['pgbouncer'], [...pathFolders(), '/usr/sbin']),
    apt: 'pgbouncer',
    brew: 'pgbouncer',
  },
};
