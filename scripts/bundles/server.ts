import { globSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { projectRoot } from '../../apps/server/src/embedded/project.ts';
import { bundling } from './common.ts';

/** The file of a thread or child process, `*-thread.ts` or `*-child.ts`, is an entry of its own and found by its built name. */
const threads: Plugin = {
  name: 'threads',
  setup(build) {
    build.onLoad({ filter: /apps\/server\/src\/.*\.ts$/ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replaceAll(
        /(-thread|-child)\.ts(?=', import\.meta\.url)/g,
        '$1.js',
      ),
      loader: 'ts',
    }));
  },
};

/** Node strips no types below `node_modules`, so the package ships built code. Only sharp and bcrypt, being native, stay outside. */
export async function bundleServer() {
  const outdir = join(projectRoot, 'dist/server');
  const entries = globSync(['apps/server/src/cli/main.ts', 'apps/server/src/**/*-{thread,child}.ts'], {
    cwd: projectRoot,
  });
  await rm(outdir, { recursive: true, force: true });
  await build({
    ...bundling,
    entryPoints: entries.map((file) => ({ in: file, out: basename(file, '.ts') })),
    outdir,
    splitting: true,
    external: ['sharp', 'bcrypt', 'exiftool-vendored.pl'],
    // Packages that were written as CommonJS look for their own folder.
    define: { __dirname: 'import.meta.dirname', __filename: 'import.meta.filename' },
    plugins: [...bundling.plugins, threads],
  });
}
