import { build } from 'esbuild';
import { bundling } from './common.ts';

/** One file with every package at the version that the tests ran, so that a deploy resolves nothing. */
export async function bundleEdgeFunction(outfile = 'supabase/functions/api/dist/index.js') {
  await build({
    ...bundling,
    entryPoints: ['supabase/functions/api/index.ts'],
    outfile,
    // Supabase's runtime has Node's globals only on import.
    banner: {
      js: `import { Buffer as _Buffer } from 'node:buffer'; import _process from 'node:process';
import { setImmediate as _setImmediate, clearImmediate as _clearImmediate } from 'node:timers';
globalThis.Buffer ??= _Buffer; globalThis.process ??= _process; globalThis.global ??= globalThis;
globalThis.setImmediate ??= _setImmediate; globalThis.clearImmediate ??= _clearImmediate;`,
    },
  });
}
