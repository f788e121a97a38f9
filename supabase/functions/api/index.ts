import { createEdgeApi } from '../../../apps/server/src/edge.ts';

Deno.serve(createEdgeApi(Deno.env.toObject()).fetch);
