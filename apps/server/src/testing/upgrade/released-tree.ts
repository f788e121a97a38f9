import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { projectRoot } from '../../embedded/project.ts';

const SERVER_PACKAGES =
  '--omit=dev --ignore-scripts --include-workspace-root -w apps/server -w packages/domain';

const run = (cwd: string, program: string, ...args: string[]) => promisify(execFile)(program, args, { cwd });

/** A release's sources, with the server's packages as its lock file names them. It needs the git history. */
export async function releasedTree(commit: string) {
  const folder = join(projectRoot, '.tools/releases', commit);
  const mark = join(folder, '.complete');
  if (!existsSync(mark)) {
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder, { recursive: true });
    await run(projectRoot, 'git', 'archive', `--output=${join(folder, 'sources.tar')}`, commit);
    await run(folder, 'tar', '-xf', 'sources.tar');
    await run(folder, 'npm', 'ci', '--no-audit', '--prefer-offline', ...SERVER_PACKAGES.split(' '));
    await writeFile(mark, '');
  }
  return {
    /** For `runCli` and `startServerProcess`. */
    cli: { program: [process.execPath, join(folder, 'apps/server/src/cli/main.ts')], quiet: true },
    load: (path: string) => import(join(folder, path)),
  };
}

export type ReleasedTree = Awaited<ReturnType<typeof releasedTree>>;
