import { readFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import type { BuildOptions, Plugin } from 'esbuild';
import { projectRoot } from '../../apps/server/src/embedded/project.ts';

/** An ES module has no `require`, and Deno knows Node's modules only by their `node:` names. */
const nodeModules: Plugin = {
  name: 'node-modules',
  setup(build) {
    build.onResolve({ filter: /^[a-z]/ }, ({ path, kind }) => {
      if (!isBuiltin(path)) return undefined;
      const name = path.startsWith('node:') ? path : `node:${path}`;
      return kind === 'require-call' ? { path: name, namespace: 'required' } : { path: name, external: true };
    });
    build.onLoad({ filter: /./, namespace: 'required' }, ({ path }) => ({
      contents: `import builtin from '${path}'; module.exports = builtin;`,
    }));
  },
};

/** file-type hides some of its imports from bundlers, and nothing is installed beside a bundle. */
const hiddenImports: Plugin = {
  name: 'hidden-imports',
  setup(build) {
    build.onLoad({ filter: /node_modules\/file-type\/.*\.js$/ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replaceAll("importAtRuntime('", "import('"),
    }));
  },
};

export const bundling = {
  absWorkingDir: projectRoot,
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node22',
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'eof',
  logLevel: 'error',
  plugins: [nodeModules, hiddenImports],
} satisfies BuildOptions;
