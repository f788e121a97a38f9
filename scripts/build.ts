import { ensureWebBuild } from '../apps/server/src/embedded/web/build.ts';
import { bundleEdgeFunction } from './bundles/edge-function.ts';
import { bundleServer } from './bundles/server.ts';

await Promise.all([ensureWebBuild(), bundleServer(), bundleEdgeFunction()]);
console.error('Built dist/web, dist/server and supabase/functions/api/dist.');
