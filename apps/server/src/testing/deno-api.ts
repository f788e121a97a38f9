// Runs in Deno: the API for `startTestServer`, on the clock that each request names.
import { movableClock } from '../core/clock.ts';
import { createContext } from '../core/context.ts';
import { createApi } from '../core/http/api.ts';
import { readSettings } from '../core/settings/index.ts';
import { routes } from '../routes.ts';

declare const Deno: { serve(handler: (request: Request, peer: object) => unknown): void };

const clock = movableClock(new Date());
const api = createApi(createContext(readSettings(process.env), { clock }), routes);

Deno.serve((request, peer) => {
  clock.set(request.headers.get('x-test-clock') ?? new Date());
  return api.fetch(request, peer);
});
