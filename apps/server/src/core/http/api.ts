import {
  API_PATH,
  CHANGE_ID_HEADER,
  DEFAULT_MAX_BODY_BYTES,
  DEFAULT_WRITE_LIMIT,
  splitKey,
} from '@spotter/domain/api/endpoint';
import { ApiError } from '@spotter/domain/api/errors';
import { GENERATION_HEADER, OLDEST_GENERATION } from '@spotter/domain/api/generation';
import { Hono, type Context as HonoContext } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import type { Context } from '../context.ts';
import { asMember, readAsMember } from './caller.ts';
import { clientAddress } from './client-address.ts';
import { answerError } from './errors.ts';
import { AfterCommit, type Route, type RunHandler, type Scope } from './implement.ts';
import { parseInput } from './input.ts';
import { refuseRepeat } from './made-once.ts';
import { memberShare } from './member-share.ts';
import { spend } from './rate-limit.ts';
import { isStaffAction, logStaffAction } from './staff-log.ts';
import { Streamed } from './streamed.ts';
import { tokenVerifier, type Claims } from './token.ts';

async function signedIn(context: Context, http: HonoContext) {
  const token = http.req.header('authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized', 'Send an access token as "Authorization: Bearer …".');
  return context.use(tokenVerifier)(token);
}

function limitBody(maxSize: number) {
  return bodyLimit({
    maxSize,
    onError() {
      throw new ApiError('too_large', `The body is larger than ${maxSize} bytes.`);
    },
  });
}

async function runForMember(
  context: Context,
  { key, endpoint, handler }: Route,
  claims: Claims,
  readInput: () => ReturnType<typeof parseInput>,
  changeId?: string,
) {
  const inShare = context.use(memberShare);
  const asCaller = <Result>(work: (scope: Scope) => Result | Promise<Result>) =>
    asMember(context, claims, endpoint.access, work);
  if (typeof handler === 'function') {
    const handle = async (scope: Scope) => {
      const input = readInput();
      if (changeId && !key.startsWith('GET')) await refuseRepeat(scope.db, changeId);
      if (isStaffAction(key, endpoint)) await logStaffAction(scope.db, key, input);
      return handler({ ...scope, ...input });
    };
    const outcome = await inShare(claims.sub, () => asCaller(handle));
    return outcome instanceof Streamed
      ? outcome.respond(context, (work) => asCaller(({ db }) => work(db)))
      : outcome;
  }
  try {
    const input = { use: context.use, ...readInput() };
    const read = () => readAsMember(context, claims, endpoint.access, handler.read(input));
    return handler.answer(input, await inShare(claims.sub, read));
  } catch (error) {
    // As on every route, whoever may not call it hears that first.
    const isBadInput = error instanceof ApiError && error.code === 'invalid_input';
    if (isBadInput) await inShare(claims.sub, () => asCaller(() => {}));
    throw error;
  }
}

function serve(context: Context, route: Route) {
  const { key, endpoint } = route;
  const limit = endpoint.limit ?? (key.startsWith('GET') ? undefined : DEFAULT_WRITE_LIMIT);
  const guardBody = limitBody(endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);

  return async (http: HonoContext) => {
    const claims = endpoint.access === 'public' ? undefined : await signedIn(context, http);
    if (limit) {
      await spend(
        context.db,
        key,
        claims?.sub ?? clientAddress(http, context.settings.TRUSTED_PROXIES),
        limit,
      );
    }
    // Read before the transaction opens, so that a slow sender holds no connection.
    if (!key.startsWith('GET')) await guardBody(http, async () => {});
    const bodyText = endpoint.body ? await http.req.text() : '';
    const readInput = () => parseInput(endpoint, http.req, bodyText);

    const outcome = await (claims
      ? runForMember(context, route, claims, readInput, http.req.header(CHANGE_ID_HEADER))
      : (route.handler as RunHandler)({ context, request: http.req.raw, ...readInput() }));
    const result: unknown = outcome instanceof AfterCommit ? await outcome.run(context) : outcome;

    if (endpoint.produces) return result as Response;
    http.header('cache-control', 'no-store');
    return endpoint.response ? http.json(result) : http.body(null, 204);
  };
}

/** A fixed segment wins over a parameter, whichever feature declares it. */
const parameterCount = ({ key }: Route) => key.split(':').length;

export function createApi(context: Context, routes: Route[], basePath = API_PATH) {
  const api = new Hono().basePath(basePath);
  // Callers bring a token, never a cookie, so any origin may call.
  api.options('*', cors({ maxAge: 7200 }));
  // Hono's middleware sets these first, which makes it copy each body through a stream.
  api.use(async (http, next) => {
    await next();
    http.res.headers.set('access-control-allow-origin', '*');
    http.res.headers.set('access-control-expose-headers', 'retry-after,content-disposition');
  });
  api.use((http, next) => {
    if (Number(http.req.header(GENERATION_HEADER)) < OLDEST_GENERATION)
      throw new ApiError('update_required', 'This app is too old for the server. Update it.');
    return next();
  });
  api.get('/openapi.json', async (http) => http.json((await import('./openapi.ts')).openApiDocument(routes)));
  for (const route of routes.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const { method, path } = splitKey(route.key);
    api.on(method, path, serve(context, route));
  }
  api.all('*', () => {
    throw new ApiError('not_found', 'There is no such endpoint.');
  });
  return api.onError(answerError(context.log));
}
