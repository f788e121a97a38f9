import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { projectRoot } from '../apps/server/src/embedded/project.ts';
import { ensureWebBuild } from '../apps/server/src/embedded/web/build.ts';

const args = process.argv.slice(2);
if (!args.includes('--list')) await ensureWebBuild();

const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
const { status } = spawnSync(process.execPath, [playwright, 'test', ...args], {
  cwd: projectRoot,
  stdio: 'inherit',
  env: { ...process.env, WITH_REAL_FILES: args.some((arg) => arg.includes('.real.')) ? '1' : '' },
});
process.exit(status ?? 1);
